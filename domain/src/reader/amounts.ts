// Sums of money within a line of text.
import { asDigits, countDigits, matchesOf, type Span } from './spelling';

export interface Amount extends Span {
  cents: number;
  isNegative: boolean;
}

const DIGIT = '[\\dOoIlSB]';
/** A leading S is a dollar sign, and other leading letters end the label, unless they stand apart. */
const FIRST_DIGIT = '(?:\\d|(?<![A-Za-z])[OoIlB])';
const DOLLARS = `\\d{1,2}[,.] ?\\d{3}|${FIRST_DIGIT}${DIGIT}{0,4}`;
const POINT = ' ?[.,] ?';
const NOT_A_RATE_OR_LONGER_NUMBER = '(?!\\d| ?%|[./-]\\d|[a-z]{2})';
const AMOUNT = new RegExp(
  `(?<!\\d|\\d[./])(?:(${DOLLARS})${POINT}|(?<![A-Za-z.])\\.)(${DIGIT}{2})${NOT_A_RATE_OR_LONGER_NUMBER}`,
  'g',
);

export function amountsIn(text: string): Amount[] {
  return matchesOf(text, AMOUNT)
    .filter(([printed]) => countDigits(printed) >= 2)
    .map(({ 0: printed, 1: dollars = '', 2: cents = '', index: start }) => {
      const end = start + printed.length;
      return {
        cents: Number(asDigits(dollars + cents).replace(/\D/g, '')),
        isNegative: /[-(] ?[$S]?$/.test(text.slice(0, start).slice(-3)) || text[end] === '-',
        start,
        end,
      };
    });
}

export function isBareAmount(text: string): boolean {
  const [amount] = amountsIn(text);
  return amount !== undefined && text.length - (amount.end - amount.start) <= 3;
}

/** "48 53", "48-53" or "4853" at the end of a row: an amount only where a label promises one. */
export function amountWithoutPoint(text: string): Amount | undefined {
  const match = /(?<![\d.,/#]|\d[:A-Z-]|# )(\d{1,4})[.,:;'-]? {0,2}(\d\d)$/.exec(text);
  if (!match) return undefined;
  const cents = Number(`${match[1]}${match[2]}`);
  return { cents, isNegative: false, start: match.index, end: text.length };
}
