// Dates and times within a line of text, also where the spaces around them are lost.
import { MONTH_NAMES, type Day } from '../calendar';
import { asDigits, countDigits, pattern, spelled } from './spelling';

export interface PrintedDate {
  day: Day;
  start: number;
  end: number;
}

const ZERO = '[0OD]';
const ONE = '[1Il]';
const DIGIT = '[\\dOIlSBZ]';
const MONTH = `(${ZERO}${DIGIT}|${ONE}[012OIl]|[1-9B])`;
const DAY = `([012OIl]${DIGIT}|3[01OIl]|[1-9B])`;
const PADDED_DAY = `([0-3O]${DIGIT})`;
const LONG_YEAR = `2[0O][0-5OIl]${DIGIT}`;
/** In "01/06/2011:45" the year is 20, and the time follows. */
const YEAR = `(${LONG_YEAR}(?!:\\d)|[0-5Il]${DIGIT}(?=\\D|$|\\d{1,2}[:.]\\d\\d))`;
const TIME = '(?:[01]?\\d|2[0-3]) ?: ?[0-5]\\d(?::[0-5]\\d)?';

const MONTH_PATTERNS = MONTH_NAMES.map(
  (name) => `${spelled(name.slice(0, 3))}(?:${spelled(`${name.slice(3)}, t`)})?`,
);
const MONTH_NAME = `(${MONTH_PATTERNS.join('|')})`;
const MONTH_MATCHERS = MONTH_PATTERNS.map((source) => pattern(`^${source}$`));
const GAP = "[ .,'/-]{0,3}";
const ORDINAL = '(?:st|nd|rd|th)?';
const SLASH = ' ?/ ?';

/** Likeliest first. `order` names the three groups. */
const FORMATS = [
  { order: 'ymd', source: `(?<!\\d)(${LONG_YEAR})[/.-]${MONTH}[/.-]${DAY}` },
  { order: 'dmy', source: `(?<![\\d/])(1[3-9]|2\\d|3[01])[/.-]${MONTH}[/.-]${YEAR}` },
  { order: 'mdy', source: `${MONTH}${SLASH}${DAY}${SLASH}${YEAR}` },
  { order: 'mdy', source: `(?<![\\d-])${MONTH} ?- ?${DAY} ?- ?${YEAR}(?!-\\d)` },
  { order: 'mdy', source: `(?<![\\d.])${MONTH}\\.${DAY}\\.${YEAR}` },
  { order: 'dmy', source: `${DAY}-${MONTH_NAME}[ -]?${YEAR}` },
  { order: 'mdy', source: `${MONTH_NAME}${GAP}${DAY} {0,2}${TIME}[a-z ]{0,9}(${LONG_YEAR})` },
  { order: 'mdy', source: `${MONTH_NAME}${GAP}${DAY}${ORDINAL}(?!\\d)${GAP}${YEAR}(?!:)` },
  { order: 'dmy', source: `${DAY}${ORDINAL}${GAP}${MONTH_NAME}${GAP}${YEAR}(?!:)` },
  { order: 'mdy', source: `${MONTH_NAME}${GAP}${PADDED_DAY}${YEAR}` },
  // A slash read as 1 or 7, or lost.
  { order: 'mdy', source: `(?<!\\d)${MONTH}[17 .,]?${PADDED_DAY}/(${LONG_YEAR})` },
  { order: 'mdy', source: `(?<!\\d)${MONTH}/${DAY}[17 .,]?(${LONG_YEAR})` },
].map(({ order, source }) => ({ order, expression: new RegExp(source, 'gi') }));

const TIMES = new RegExp(`${TIME}(?: ?[ap][mhn]?(?![a-z]))?|\\d{3,4} ?[ap]m(?![a-z])`, 'gi');
const MIN_TRUE_DIGITS = 3;

function toDay(order: string, parts: string[]): Day | undefined {
  const part = (name: string) => parts[order.indexOf(name)] ?? '';
  const month =
    MONTH_MATCHERS.findIndex((name) => name.test(part('m'))) + 1 || Number(asDigits(part('m')));
  const year = 2000 + Number(asDigits(part('y')).slice(-2));
  const date = new Date(Date.UTC(year, month - 1, Number(asDigits(part('d')))));
  return date.getUTCMonth() === month - 1 ? date.toISOString().slice(0, 10) : undefined;
}

export const blankOut = (text: string, start: number, end: number): string =>
  text.slice(0, start) + ' '.repeat(end - start) + text.slice(end);

export function datesIn(text: string): PrintedDate[] {
  if (countDigits(text) < MIN_TRUE_DIGITS) return [];
  const dates: PrintedDate[] = [];
  let unread = text;
  for (const { order, expression } of FORMATS) {
    for (const match of unread.matchAll(expression)) {
      const day = countDigits(match[0]) >= MIN_TRUE_DIGITS && toDay(order, match.slice(1));
      if (!day) continue;
      const [start, end] = [match.index, match.index + match[0].length];
      dates.push({ day, start, end });
      unread = blankOut(unread, start, end);
    }
  }
  return dates;
}

export const hasTime = (text: string): boolean => text.search(TIMES) >= 0;

export const withoutTimes = (text: string): string =>
  text.replace(TIMES, (time) => ' '.repeat(time.length));
