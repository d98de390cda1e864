import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCents } from '../src/money';
import { parseTypedAmount, typedAmountOf } from '../src/typed-amount';

test.each([
  ['48', 4800],
  ['48.', 4800],
  ['48.2', 4820],
  ['48,2', 4820],
  ['48,20', 4820],
  ['.5', 50],
  [' $ 48.20 ', 4820],
  ['48.20$', 4820],
  ['$1,048.20', 104_820],
  ['1,048', 104_800],
  ['1.048,20', 104_820],
  ['４８．２０', 4820],
])('%s is %i cents', (typed, cents) => expect(parseTypedAmount(typed)).toBe(cents));

test.each(['', '$', '.', 'abc', '-5', '48.205', '1.048', '4,8,20', '48.2.0', '1e3', '48 20'])(
  '"%s" is not an amount',
  (typed) => expect(parseTypedAmount(typed)).toBeUndefined(),
);

test('every amount that the app shows can be typed back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1_000_000_000 }), (cents) => {
      expect(parseTypedAmount(formatCents(cents))).toBe(cents);
      expect(parseTypedAmount(typedAmountOf(cents))).toBe(cents);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
