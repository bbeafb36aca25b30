import fc from 'fast-check';
import { DAY_MINUTES, datesFrom, timeOf } from '#rules/time';
import { CLEAR_OF_BOOK_BUTTON, blockAt, contentOf, foldAt, onGrid, windowOf } from '../grid/frames';
import { BY_DAY, MOST_CARDS, placeRows, rowOpening } from './rowLayout';

const anyStarts = fc.array(fc.nat(DAY_MINUTES - 1), { maxLength: 2 * MOST_CARDS, size: 'max' });
const anyWeek = fc.array(anyStarts, { minLength: 7, maxLength: 7 }).map((week) =>
  datesFrom('2027-06-13', 7).map((date, day) => ({
    date,
    closed: [],
    spans: week[day].map((from, id) => ({ id, from, start: { time: timeOf(from) } })),
  })),
);
const anySize = fc.record({ width: fc.integer({ min: 320, max: 767 }), height: fc.integer({ min: 200, max: 1000 }) });
const forAnyRows = (check) => fc.assert(fc.property(anyWeek, anySize, (days, size) => check(placeRows(days, size))));

test('each row has every booking of its day once, in the order of their times', () => {
  forAnyRows((rows) => {
    for (const { spans, blocks, folds } of rows) {
      const placed = [...blocks.map((block) => block.span), ...folds.flatMap((fold) => fold.spans)];
      expect(placed).toEqual(spans.toSorted((a, b) => a.from - b.from));
    }
  });
});

test('every card and fold is large enough for a thumb, can be scrolled to, and is what a tap on it finds', () => {
  forAnyRows((rows) => {
    const faulty = rows.flatMap((row) =>
      [...row.blocks, ...row.folds].filter((item) => {
        const { left, top, width, height } = onGrid(row, item.frame);
        const middle = { x: left + width / 2, y: top + height / 2 };
        const under = BY_DAY.columnAt(rows, middle);
        const found = blockAt(under, middle) ?? foldAt(under, middle);
        return found !== item || Math.min(width, height) < 48 || left + width > contentOf(rows).width;
      }),
    );
    expect(faulty).toEqual([]);
  });
});

test('the chosen day opens whole and clear of the floating buttons', () => {
  fc.assert(
    fc.property(anyWeek, anySize, fc.nat(6), (days, size, chosen) => {
      const rows = placeRows(days, size);
      const { top, height } = rows[chosen];
      const y = Math.max(0, rowOpening({ day: days[chosen], at: '09:00' }, rows, windowOf(size)).y);
      expect(top).toBeGreaterThanOrEqual(y);
      expect(top + height - y).toBeLessThanOrEqual(size.height - CLEAR_OF_BOOK_BUTTON);
    }),
  );
});

test('all seven days fit on a common phone', () => {
  const days = datesFrom('2027-06-13', 7).map((date) => ({ date, spans: [], closed: [] }));
  const saturday = placeRows(days, { width: 390, height: 470 }).at(-1);
  expect(saturday.top + saturday.height).toBeLessThanOrEqual(470);
});
