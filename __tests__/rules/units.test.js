import fc from 'fast-check';
import { UNIT_SYSTEMS, parseAmount, shownAmount, toMetric } from '#rules/units';

test('any weight or volume reads back as it was typed', () => {
  const typed = fc.integer({ min: 1, max: 5e9 }).map((thousandths) => thousandths / 1000);
  fc.assert(
    fc.property(typed, fc.constantFrom('weight', 'volume'), fc.constantFrom(...UNIT_SYSTEMS), (amount, ...unit) => {
      expect(shownAmount(toMetric(amount, ...unit), ...unit)).toBe(amount);
    }),
  );
});

test('an amount typed in the other units shows with two decimals', () => {
  expect(shownAmount(1000, 'weight', 'imperial')).toBe(2204.62);
});

test.each([
  ['4500', '.', 4500],
  ['4,500', '.', 4500],
  ['4,500', ',', 4.5],
  ['4 500', '.', 4500],
  ['7,5', '.', 7.5],
  ['1.234,5', '.', 1234.5],
  ['1,234,567.25', ',', 1234567.25],
  ['heavy', '.', NaN],
  ['-4', '.', NaN],
  ['1e3', '.', NaN],
])('%p, where the decimal mark is %p, reads as %p', (text, mark, amount) => {
  expect(parseAmount(text, mark)).toBe(amount);
});
