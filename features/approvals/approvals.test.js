import fc from 'fast-check';
import { HOUR, MINUTE, isoOf, toSite } from '#rules/time';
import { offeredActuals, resolveActuals, typedActuals } from './gate/actuals';
import { marksOf } from './marks';
import { toggleReason } from './reasons';
import { timelineOf } from './review/timeline';

const START = Date.UTC(2027, 5, 15, 13);
const spanOf = (start, minutes) => ({ starts_at: isoOf(start), ends_at: isoOf(start + minutes * MINUTE) });
const approved = { status: 'approved', ...spanOf(START, 60) };
const anyZone = fc.constantFrom('America/New_York', 'Asia/Kolkata', 'Pacific/Auckland');

test('an approved booking is late from 15 minutes past its start, until it arrives', () => {
  const labelsAt = (ms, more) => marksOf({ ...approved, ...more }, START + ms).map(({ label }) => label);
  expect(labelsAt(15 * MINUTE - 1)).toEqual([]);
  expect(labelsAt(15 * MINUTE)).toEqual(['Late']);
  expect(labelsAt(HOUR, { actual_start: isoOf(START) })).toEqual(['Arrived']);
  expect(labelsAt(HOUR, { status: 'pending' })).toEqual([]);
});

test('Complete keeps the very instants of the two taps, across midnight too, and with no stamp offers no start', () => {
  fc.assert(
    fc.property(anyZone, fc.nat(24 * HOUR), fc.integer({ min: 1, max: 11 * HOUR }), (zone, delay, length) => {
      const [stamp, now] = [START + delay, START + delay + length];
      function untouched(request) {
        const offered = offeredActuals(request, now);
        return resolveActuals(typedActuals(offered, request, zone), offered, zone);
      }
      expect(untouched({ ...approved, actual_start: isoOf(stamp) })).toEqual({
        starts_at: isoOf(stamp),
        ends_at: isoOf(now),
      });
      expect(untouched(approved).field).toBe('start');
    }),
  );
});

test('the timeline starts on the hour and leaves a booking room, however long its conflict', () => {
  fc.assert(
    fc.property(
      anyZone,
      fc.nat(1440),
      fc.integer({ min: 30, max: 720 }),
      fc.nat(20_000),
      (zone, minute, length, around) => {
        const start = START + minute * MINUTE;
        const request = spanOf(start, length);
        const { ticks, shareOf } = timelineOf([request], [spanOf(start - around * MINUTE, 2 * around + 1)], zone);
        expect(ticks.length).toBeLessThanOrEqual(4);
        expect(toSite(ticks[0], zone).minutes % 60).toBe(0);
        expect(shareOf(request.ends_at) - shareOf(request.starts_at)).toBeGreaterThan(0.08);
      },
    ),
  );
});

test('tapping a reason on and off keeps what was typed', () => {
  expect(toggleReason('Try Friday', 'Weather')).toBe('Try Friday. Weather.');
  expect(toggleReason('Weather. Try Friday', 'Weather')).toBe('Try Friday');
});
