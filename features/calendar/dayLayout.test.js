import fc from 'fast-check';
import { minutesOn, sideBySide } from './dayLayout';

test('no two spans that overlap share a column, and none is lost', () => {
  const anySpan = fc
    .tuple(fc.nat(40), fc.integer({ min: 1, max: 12 }))
    .map(([from, length]) => ({ from, to: from + length }));
  fc.assert(
    fc.property(fc.array(anySpan, { maxLength: 25 }), (spans) => {
      const placed = sideBySide(spans);
      const clashes = (one, other) =>
        one !== other &&
        one.from < other.to &&
        other.from < one.to &&
        (one.column === other.column || one.columns !== other.columns);
      expect(placed).toHaveLength(spans.length);
      expect(placed.filter((one) => placed.some((other) => clashes(one, other)))).toEqual([]);
    }),
  );
});

test('a night pour is drawn on both of its days', () => {
  const pour = { starts_at: '2027-06-16T02:00:00Z', ends_at: '2027-06-16T08:00:00Z' };
  expect(minutesOn(pour, '2027-06-15', 'America/New_York')).toEqual({ from: 22 * 60, to: 24 * 60 });
  expect(minutesOn(pour, '2027-06-16', 'America/New_York')).toEqual({ from: 0, to: 4 * 60 });
});
