import fc from 'fast-check';
import { addDays } from '#rules/time';
import { formatBrief, formatPercent, percentOf, ranked, sumOf, topAndRest } from './figures';
import { PERIODS } from './periods';
import { spansOf } from './production';
import { csvFileOf } from './tables';

test.each([
  [0, 0, '–'],
  [0, 4, '0%'],
  [1, 5000, '1%'],
  [2, 3, '67%'],
  [4999, 5000, '99%'],
  [4, 4, '100%'],
])('%i out of %i shows as %s', (part, whole, shown) => {
  expect(formatPercent(percentOf(part, whole))).toBe(shown);
});

test('a figure over a narrow column is brief', () => {
  expect([0, 7.25, 950, 1240, 48_300, 2_500_000].map(formatBrief)).toEqual(['0', '7.3', '950', '1.2k', '48k', '2.5M']);
});

test('the top ten and the rest lose nothing, and no group in the rest outranks a bar', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(500), { minLength: 1, maxLength: 40, size: 'max' }), (counts) => {
      const groups = counts.map((count, index) => ({ key: `k${index}`, name: `Trade ${index}`, count }));
      const bars = topAndRest(ranked(groups, (group) => group.count));
      expect(bars).toHaveLength(Math.min(counts.length, 11));
      expect(sumOf(bars)).toEqual(sumOf(groups));
      expect(bars.slice(0, 10).map((bar) => bar.count)).toEqual([...counts].sort((a, b) => b - a).slice(0, 10));
    }),
  );
});

test('the production columns hold each day once, and keep inside the period', () => {
  const range = { first: '2027-01-20', last: addDays('2027-01-20', 400) };
  const offsets = fc.constantFrom(30, 400).chain((most) => fc.uniqueArray(fc.nat(most), { minLength: 1 }));
  fc.assert(
    fc.property(offsets, (list) => {
      const days = [...list]
        .sort((a, b) => a - b)
        .map((offset) => ({ day: addDays(range.first, offset), crane: offset + 1 }));
      const spans = spansOf(days, range);
      expect(sumOf(spans.map((span) => span.sums))).toEqual(sumOf(days));
      expect(spans.slice(1).map((span) => span.first)).toEqual(spans.slice(0, -1).map((span) => addDays(span.last, 1)));
      expect(spans.filter((span) => span.first < range.first || span.last > range.last)).toEqual([]);
    }),
  );
});

test.each([
  ['week', '2028-03-02', '2028-02-25', '2028-03-02'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-31', '2026-12-01', '2026-12-31'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
])('the preset %s on %s runs from %s to %s', (preset, today, first, last) => {
  expect(PERIODS[preset].rangeOn(today)).toEqual({ first, last });
});

test("a table's file has a safe name, plain numbers, and text that stays text", () => {
  const columns = [
    { label: 'Company', value: (row) => row.name },
    { label: 'Share', unit: '%', value: (row) => row.share, format: formatPercent },
  ];
  const range = { first: '2027-03-01', last: '2027-03-31' };
  expect(csvFileOf('../Grúa #1', range, columns, [{ name: '=1+1', share: 100 / 3 }])).toMatchObject({
    name: 'grua-1-2027-03-01-to-2027-03-31.csv',
    content: `\ufeff"Company","Share (%)"\r\n"'=1+1",33.33\r\n`,
  });
});
