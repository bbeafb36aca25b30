import fc from 'fast-check';
import { DAY_MINUTES } from '#rules/time';
import { blockAt } from './frames';
import { READABLE_WIDTH, placeColumns, yOf } from './gridLayout';

const anySpans = fc
  .array(fc.tuple(fc.nat(DAY_MINUTES - 1), fc.integer({ min: 1, max: 300 })), { maxLength: 60, size: 'max' })
  .map((pairs) => pairs.map(([from, length], id) => ({ id, from, to: Math.min(from + length, DAY_MINUTES) })));
const anyWidth = fc.integer({ min: 114, max: 900 });

const place = (spans, width) => placeColumns([{ spans }], { room: width, narrowest: width, widest: width })[0];
const forAnyColumn = (check) =>
  fc.assert(fc.property(anySpans, anyWidth, (spans, width) => check(place(spans, width))));

const cover = (a, b) =>
  a.left < b.left + b.width && b.left < a.left + a.width && a.top < b.top + b.height && b.top < a.top + a.height;

test('every span is drawn or folded, exactly once', () => {
  forAnyColumn(({ spans, blocks, folds }) => {
    const placed = [...blocks.map((block) => block.span), ...folds.flatMap((fold) => fold.spans)];
    expect(placed.map((span) => span.id).sort((a, b) => a - b)).toEqual(spans.map((span) => span.id));
  });
});

test('nothing covers anything else, leaves its column or is too small for a thumb', () => {
  forAnyColumn(({ width, blocks, folds }) => {
    const frames = [...blocks, ...folds].map((placed) => placed.frame);
    const isWrong = (frame) =>
      Math.round(Math.min(frame.width, frame.height)) < 48 ||
      frame.left + frame.width > width ||
      frame.top + frame.height > yOf(DAY_MINUTES) ||
      frames.some((other) => other !== frame && cover(frame, other));
    expect(frames.filter(isWrong)).toEqual([]);
  });
});

test('a span is folded only where the readable places are all taken', () => {
  forAnyColumn(({ width, blocks, folds }) => {
    for (const span of folds.flatMap((fold) => fold.spans)) {
      const beside = blocks.filter((block) => block.span.from <= span.from && span.from < block.span.to);
      expect((beside.length + 2) * READABLE_WIDTH).toBeGreaterThan(width);
    }
  });
});

test('the middle of each block finds that block', () => {
  forAnyColumn((column) => {
    const middleOf = ({ frame }) => ({ x: frame.left + frame.width / 2, y: frame.top + frame.height / 2 });
    expect(column.blocks.filter((block) => blockAt(column, middleOf(block)) !== block)).toEqual([]);
  });
});

test('a lane widens for its overlaps before it folds any', () => {
  const atNine = (count) => ({ spans: Array.from({ length: count }, (_, id) => ({ id, from: 540, to: 600 })) });
  const lanes = placeColumns([1, 3, 7].map(atNine), { room: 342, narrowest: 104, widest: 282 });
  expect(lanes.map((lane) => [lane.width, lane.blocks.length, lane.folds[0]?.spans.length])).toEqual([
    [104, 1, undefined],
    [228, 3, undefined],
    [282, 4, 3],
  ]);
});
