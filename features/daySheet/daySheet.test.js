import { resolveSpan } from '#rules/span';
import { describeSite } from '@/features/setup/site';
import { daySheetOf } from './daySheet';

const project = { name: 'Riverside Tower', time_zone: 'America/New_York', units: 'metric' };
const site = describeSite({ gates: [{ id: 'A', name: 'Gate A', active: true }] });
const atGateA = (id, date, start, end, more) => ({
  id,
  title: id,
  type: 'concrete',
  status: 'approved',
  gate_id: 'A',
  equipment_ids: [],
  ...resolveSpan({ date, start, end }, project.time_zone),
  ...more,
});
const pour = atGateA('Deck pour', '2027-06-15', '22:00', '04:00', { notes: '<b>Pump</b> on 5th', escort_id: 'luis' });
const sheet = (more) =>
  daySheetOf({
    project,
    site,
    first: '2027-06-14',
    last: '2027-06-20',
    requests: [pour],
    unfiltered: [pour],
    closures: [],
    escortNames: { luis: 'Luis Romero' },
    ...more,
  }).page.replace(/\s+/g, ' ');

test('a pour through midnight is on both of its days and counted once, and typed text stays text', () => {
  const page = sheet();
  expect(page.match(/Deck pour/g)).toHaveLength(2);
  expect(page.match(/Nothing booked/g)).toHaveLength(5);
  for (const text of ['<p>1 booking</p>', 'Until 4:00 AM', 'Luis Romero', '&#60;b&#62;Pump'])
    expect(page).toContain(text);
  expect(page).not.toContain('Conflict');
});

test('a filtered sheet says so, and still marks a conflict with a booking that the filter hides', () => {
  const hidden = atGateA('Rebar', '2027-06-16', '03:00', '05:00');
  const page = sheet({ filterWords: 'Concrete', unfiltered: [pour, hidden] });
  expect(page).toContain('Filtered: Concrete');
  expect(page).toContain('Conflict');
  expect(page).not.toContain('Rebar');
});
