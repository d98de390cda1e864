import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCents } from '../src/money';
import { parseTypedCents } from '../src/typed-money';

test.each([
  ['48', 4800],
  ['48.', 4800],
  ['48.2', 4820],
  ['48,20', 4820],
  ['48,2', 4820],
  ['.05', 5],
  ['0', 0],
  ['1,048', 104_800],
  ['$1,048.20', 104_820],
  [' $ 19.99 ', 1999],
])('reads %j as %i cents', (text, cents) => {
  expect(parseTypedCents(text)).toBe(cents);
});

test.each(['', '$', '.', 'abc', '-5', '1e3', '48.205', '0,480', '1,04,8', '4 8', '9'.repeat(20)])(
  'refuses %j rather than guess',
  (text) => {
    expect(parseTypedCents(text)).toBeUndefined();
  },
);

test('reads back every amount that the app prints', () => {
  fc.assert(fc.property(fc.nat(), (cents) => parseTypedCents(formatCents(cents)) === cents));
});
