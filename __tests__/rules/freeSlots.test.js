import fc from 'fast-check';
import { conflictsOf } from '#rules/conflicts';
import { freeSlots } from '#rules/freeSlots';
import { isInWorkHours, resolveSpan, typedSpan } from '#rules/span';
import { DAY, MINUTE, isoOf, msOf } from '#rules/time';

const zone = 'America/New_York';
const days = { time_zone: zone, work_start: '06:00', work_end: '18:00' };
const nights = { ...days, work_start: '20:00', work_end: '05:00' };

const at = (start, end, date = '2027-06-15') => resolveSpan({ date, start, end }, zone);
const pick = (span, more) => ({
  id: 'own',
  status: 'pending',
  gate_id: null,
  equipment_ids: ['crane'],
  ...span,
  ...more,
});
const other = (span, more) => pick(span, { id: 'other', ...more });

function offered(request, given) {
  return freeSlots(request, { project: days, from: request.starts_at, ...given }).map(({ starts_at, ends_at }) => {
    const { date, start } = typedSpan(starts_at, ends_at, zone);
    return `${date.slice(5)} ${start}`;
  });
}

test.each([
  [days, '06:00', '18:00', true],
  [days, '05:45', '07:00', false],
  [days, '17:30', '18:15', false],
  [days, '18:00', '06:00', false],
  [nights, '22:00', '04:00', true],
  [nights, '04:00', '05:15', false],
  [nights, '12:00', '13:00', false],
])('in %j, %s to %s is in work hours: %p', (project, start, end, expected) => {
  expect(isInWorkHours(at(start, end), project)).toBe(expected);
});

test('a free slot has the gate and all the equipment free, and goes on to the next morning', () => {
  const request = pick(at('10:30', '11:30'), { gate_id: 'A' });
  const others = [
    request,
    other(at('10:00', '10:50')),
    other(at('12:00', '15:30'), { gate_id: 'A', equipment_ids: [] }),
    other(at('15:30', '16:30'), { status: 'void' }),
    other(at('16:30', '17:15')),
  ];
  expect(offered(request, { others })).toEqual(['06-15 11:00', '06-15 15:30', '06-16 06:00']);
});

test('night work is offered night slots, but none in the hour that the clocks repeat', () => {
  const request = pick(at('00:30', '01:00', '2027-11-07'));
  const others = [other(at('00:00', '01:45', '2027-11-07'))];
  expect(offered(request, { others })).toEqual(['11-07 02:00', '11-07 02:30', '11-07 03:00']);
});

test('a closure of a year is stepped over, and a length that no quarter hour fits finds nothing', () => {
  const closures = [
    { reason: 'Service', equipment_id: 'crane', starts_at: '2027-06-01T04:00Z', ends_at: '2028-06-01T04:00Z' },
  ];
  expect(offered(pick(at('09:00', '10:00')), { closures, count: 1 })).toEqual(['06-01 06:00']);
  const project = { ...days, work_start: '06:10', work_end: '14:10' };
  expect(offered(pick(at('06:10', '14:10')), { project })).toEqual([]);
});

describe('on any site', () => {
  const BASE = Date.UTC(2027, 2, 13);
  const anySpan = (longest) =>
    fc.tuple(fc.nat(600), fc.integer({ min: 1, max: longest / 5 })).map(([start, length]) => ({
      starts_at: isoOf(BASE + start * 5 * MINUTE),
      ends_at: isoOf(BASE + (start + length) * 5 * MINUTE),
    }));
  const merged = (...parts) => fc.tuple(...parts).map((values) => Object.assign({}, ...values));
  const anyRequest = merged(
    anySpan(720),
    fc.record({
      id: fc.uuid(),
      status: fc.constantFrom('pending', 'approved', 'completed', 'void', 'rejected'),
      gate_id: fc.constantFrom(null, 'A', 'B'),
      equipment_ids: fc.subarray(['crane', 'hoist']),
    }),
  );
  const anyClosure = merged(
    anySpan(1800),
    fc.constant({ reason: 'Wind' }),
    fc.constantFrom({}, { gate_id: 'A' }, { equipment_id: 'crane' }),
  );
  const anyProject = fc.constantFrom(days, nights, { ...days, time_zone: 'Asia/Kathmandu' });

  test('two requests conflict exactly when some minute of some resource is in both', () => {
    function claimsOf({ starts_at, ends_at, gate_id, equipment_ids }) {
      const claims = [];
      for (let ms = msOf(starts_at); ms < msOf(ends_at); ms += 5 * MINUTE) {
        claims.push(...[gate_id, ...equipment_ids].filter(Boolean).map((id) => `${id} ${ms}`));
      }
      return claims;
    }
    fc.assert(
      fc.property(anyRequest, fc.array(anyRequest), (request, others) => {
        const claimed = new Set(claimsOf(request));
        const clashes = (one) =>
          !['void', 'rejected'].includes(one.status) && claimsOf(one).some((claim) => claimed.has(claim));
        expect(conflictsOf(request, [request, ...others])).toEqual(others.filter(clashes));
      }),
    );
  });

  test('the slots are those that trying every quarter hour in turn would find', () => {
    const anyObstacles = fc.record({
      others: fc.array(anyRequest, { maxLength: 25, size: 'max' }),
      closures: fc.array(anyClosure, { maxLength: 2 }),
    });
    fc.assert(
      fc.property(anyRequest, anyObstacles, anyProject, (request, { others, closures }, project) => {
        const length = msOf(request.ends_at) - msOf(request.starts_at);
        const until = BASE + 4 * DAY;
        const expected = [];
        for (let start = BASE; start + length <= until && expected.length < 3; start += 15 * MINUTE) {
          const slot = { starts_at: isoOf(start), ends_at: isoOf(start + length) };
          if (slot.starts_at < (expected.at(-1)?.ends_at ?? request.starts_at)) continue;
          if (isInWorkHours(request, project) && !isInWorkHours(slot, project)) continue;
          if (conflictsOf({ ...request, ...slot }, others, closures).length === 0) expected.push(slot);
        }
        expect(freeSlots(request, { others, closures, project, from: request.starts_at, until })).toEqual(expected);
      }),
    );
  });
});
