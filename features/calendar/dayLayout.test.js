import { describeSite } from '@/features/setup/site';
import { lanesOf } from './dayLayout';

const item = (id, active = true) => ({ id, name: id, active });
const site = describeSite({ gates: [item('A'), item('Old', false)], equipment: [item('Crane')], features: [] });
const span = (gate_id, ...equipment_ids) => ({ request: { gate_id, equipment_ids } });
const namesOf = (spans, chosen) => lanesOf({ spans, closed: [] }, site, chosen).map((lane) => lane.name);

test('a retired gate, and bookings with neither gate nor equipment, get a lane only when they need one', () => {
  expect(namesOf([])).toEqual(['A', 'Crane']);
  expect(namesOf([span('Old'), span(null)])).toEqual(['A', 'Old (retired)', 'Crane', 'No gate or equipment']);
});

test('a booking at a gate that the device has not heard of is still drawn', () => {
  expect(namesOf([span('New')])).toContain('No gate or equipment');
});

test('a gate filter leaves its own lane, and those that its bookings use', () => {
  expect(namesOf([], ['A'])).toEqual(['A']);
  expect(namesOf([span('A', 'Crane')], ['A'])).toEqual(['A', 'Crane']);
});

test("the site's closure lies on every lane, and a crane's on its own", () => {
  const closed = [
    { closure: { gate_id: null, equipment_id: null } },
    { closure: { gate_id: null, equipment_id: 'Crane' } },
  ];
  expect(lanesOf({ spans: [], closed }, site).map((lane) => lane.closed.length)).toEqual([1, 2]);
});
