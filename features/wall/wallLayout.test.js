import fc from 'fast-check';
import { DAY_MINUTES } from '#rules/time';
import { pagesOf, windowsOf } from './wallLayout';

const anyTimes = fc.array(fc.tuple(fc.nat(DAY_MINUTES - 1), fc.integer({ min: 1, max: 400 })), {
  maxLength: 25,
  size: 'max',
});
const anyLanes = fc.array(anyTimes, { minLength: 1, maxLength: 12 }).map((lanes) =>
  lanes.map((times, id) => ({
    id,
    closed: [],
    spans: times.map(([from, length], index) => ({
      id: `${id}.${index}`,
      from,
      to: Math.min(from + length, DAY_MINUTES),
    })),
  })),
);

test('whatever is not over yet is on some page, and every page fits the screen', () => {
  const anyScreen = [fc.nat(DAY_MINUTES - 1), fc.integer({ min: 2, max: 12 }), fc.integer({ min: 150, max: 900 })];
  fc.assert(
    fc.property(anyLanes, ...anyScreen, (lanes, minutes, hours, height) => {
      const spans = lanes.flatMap((lane) => lane.spans);
      const pages = pagesOf(lanes, windowsOf(spans, { minutes, hours, workStart: 360 }), height);
      const drawn = new Set(pages.flatMap((page) => page.rows.flatMap((row) => row.blocks.map((block) => block.id))));
      expect(spans.filter((span) => span.to > minutes && !drawn.has(span.id))).toEqual([]);
      for (const { rows } of pages) expect(rows.reduce((sum, row) => sum + row.height, 0)).toBeLessThan(height + 0.01);
    }),
  );
});

test('a day that fits stays still, and a longer one follows the clock', () => {
  const hoursAt = (hour, lastEnd) => {
    const spans = [360, lastEnd * 60 - 60].map((from) => ({ from, to: from + 60 }));
    return windowsOf(spans, { minutes: hour * 60, hours: 8, workStart: 360 }).map(({ from }) => from / 60);
  };
  expect([hoursAt(3, 14), hoursAt(12, 14), hoursAt(7, 17), hoursAt(13, 17)]).toEqual([[6], [6], [6, 16], [9]]);
});
