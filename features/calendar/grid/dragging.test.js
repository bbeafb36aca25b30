import fc from 'fast-check';
import { addDays, fromSite, minutesBetween, timeOf, toSite } from '#rules/time';
import { edgeSpeed, landingOf, mayEnter } from './dragging';

const ZONE = 'America/New_York';
const dayOf = (date) => ({ id: date, kind: 'day', date });
const laneOf = (id, kind) => ({ id, kind, date: '2027-06-15' });

function spanOf(date, time, minutes, fields) {
  const starts_at = fromSite(date, time, ZONE);
  const ends_at = new Date(Date.parse(starts_at) + minutes * 60_000).toISOString();
  return { start: toSite(starts_at, ZONE), request: { starts_at, ends_at, equipment_ids: [], ...fields } };
}
const drag = (span, from, to, minutes) => landingOf(span, dayOf(from), dayOf(to), minutes, ZONE);

test('07:00 moved a week on, across the change of clocks, is still 07:00', () => {
  const { slot } = drag(spanOf('2027-03-08', '07:00', 60), '2027-03-08', '2027-03-15', 0);
  expect(slot).toEqual({ starts_at: '2027-03-15T11:00:00.000Z', ends_at: '2027-03-15T12:00:00.000Z' });
});

test('a time that the clocks skip has no slot, and one that they repeat is the first of the two', () => {
  expect(drag(spanOf('2027-03-14', '04:30', 30), '2027-03-14', '2027-03-14', -120).slot).toBeNull();
  const { slot } = drag(spanOf('2027-11-07', '04:30', 30), '2027-11-07', '2027-11-07', -180);
  expect(slot.starts_at).toBe('2027-11-07T05:30:00.000Z');
});

test('the morning half of a night pour moves the whole pour', () => {
  const { slot } = drag(spanOf('2027-06-15', '22:00', 360), '2027-06-16', '2027-06-16', 60);
  expect(slot).toEqual({ starts_at: '2027-06-16T03:00:00.000Z', ends_at: '2027-06-16T09:00:00.000Z' });
});

test('a drag lands on a quarter hour of the day under it, and keeps the length', () => {
  const anyDrag = [fc.nat(1439), fc.integer({ min: 1, max: 720 }), fc.nat(365), fc.integer({ min: -1500, max: 1500 })];
  fc.assert(
    fc.property(...anyDrag, (start, length, days, dragged) => {
      const date = addDays('2027-01-04', days);
      const { slot } = drag(spanOf('2027-01-04', timeOf(start), length), '2027-01-04', date, dragged);
      fc.pre(slot !== null && Math.abs(dragged) > 7);
      const landed = toSite(slot.starts_at, ZONE);
      expect([landed.date, landed.minutes % 15, minutesBetween(slot.starts_at, slot.ends_at)]).toEqual([
        date,
        0,
        length,
      ]);
    }),
  );
});

test('a change of lane swaps that one resource, and leaves an odd start as it is', () => {
  const span = spanOf('2027-06-15', '09:10', 60, { gate_id: 'A', equipment_ids: ['crane', 'hoist'] });
  const [crane, pump] = [laneOf('crane', 'equipment'), laneOf('pump', 'equipment')];
  const { starts_at, ends_at } = span.request;
  expect(landingOf(span, crane, pump, 3, ZONE).slot).toEqual({ starts_at, ends_at, equipment_ids: ['pump', 'hoist'] });
  expect(landingOf(span, crane, crane, 3, ZONE).moved).toBe(false);

  const lanes = [crane, pump, laneOf('hoist', 'equipment'), laneOf('B', 'gate')];
  expect(lanes.map((lane) => mayEnter(span.request, crane, lane))).toEqual([true, true, false, false]);
});

test('the grid scrolls only for a pointer that was dragged towards an edge', () => {
  const speeds = [edgeSpeed(490, 200, 500), edgeSpeed(5, 200, 500), edgeSpeed(300, 200, 500), edgeSpeed(490, 488, 500)];
  expect(speeds.map(Math.sign)).toEqual([1, -1, 0, 0]);
});
