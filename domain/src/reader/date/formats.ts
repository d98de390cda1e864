// Dates and times within a line of text, also where the spaces around them are lost.
import type { Day } from '../../calendar';
import { asDigits, countDigits, cover, matchesOf, spansOf, type Span } from '../spelling';
import { MONTH_NAME, monthNamed } from './months';

export interface PrintedDate extends Span {
  day: Day;
}

const DIGIT = '[\\dOIlSBZ]';
const MONTH = `([0OD]${DIGIT}|[1Il][012OIl]|[1-9B])`;
const DAY = `([012OIl]${DIGIT}|3[01OIl]|[1-9B])`;
const PADDED_DAY = `([0-3OIl]${DIGIT})`;
const LONG_YEAR = `[2Z][0O][0-5OIl]${DIGIT}`;
/** In "01/06/2011:45" the year is 20, and the time follows. */
const YEAR = `(${LONG_YEAR}(?!:\\d)|[0-5Il]${DIGIT}(?=[^\\d:]|$|:\\D|\\d{1,2}[:.]\\d\\d|\\d{3,4} ?[ap]))`;
const TIME = '(?:[01]?\\d|2[0-3]) ?: ?[0-5]\\d(?::[0-5]\\d)?';

const NAME = `(${MONTH_NAME})`;
const ANY_NAME = '([a-z][a-z\\d]{2})';
const GAP = "[ .,'/-]{0,3}";
/** "Del Mar 12.00" is a dish and its price. */
const NOT_CENTS = '(?!\\.\\d\\d(?!\\d| {1,2}\\d\\d?:))';
const ORDINAL = '(?:st|nd|rd|th)?';
const SLASH = ' {0,2}/ {0,2}';
/** A slash or an apostrophe read as something else, or lost. */
const SMUDGE = '[17Il| .,*]?';

/** Likeliest first, and each takes its text away from the rest. `order` names the three groups. */
const FORMATS = [
  ['ymd', `(?<!\\d)(${LONG_YEAR})[/.-]${MONTH}[/.-]${DAY}`], // 2027-01-06
  ['dmy', `(?<![\\d/])(1[3-9]|2\\d|3[01])/${MONTH}/${YEAR}`], // 26/01/27
  ['mdy', `${MONTH}${SLASH}${DAY}${SLASH}'?${YEAR}`], // 1/6/27
  ['mdy', `(?<![\\d-])${MONTH} ?- ?${DAY} ?- ?${YEAR}(?!-\\d)`], // 01-06-27
  ['mdy', `(?<![\\d.])${MONTH}\\.${DAY}\\.${YEAR}`], // 01.06.2027
  ['dmy', `(?<![\\d-])${PADDED_DAY}[.-]${MONTH}[.-](${LONG_YEAR})`], // 26.01.2027
  ['dmy', `${DAY}-${ANY_NAME}[ -]?${YEAR}`], // 06-Jan-2027
  ['mdy', `${NAME}${GAP}${DAY} {0,2}${TIME}[a-z ]{0,9}(${LONG_YEAR})`], // Jan 6 19:30:05 2027
  ['mdy', `${NAME}${GAP}${DAY}${ORDINAL}(?!\\d)${NOT_CENTS}${GAP}${YEAR}`], // Jan 6, 2027
  ['dmy', `${DAY}${ORDINAL}${GAP}${NAME}${GAP}${YEAR}${NOT_CENTS}`], // 06JAN'27
  ['mdy', `${NAME}${GAP}${PADDED_DAY}${YEAR}`], // Jan0627
  ['mdy', `${NAME}${GAP}${DAY}(${LONG_YEAR})`], // Jan62027
  ['mdy', `${NAME}${PADDED_DAY}[17*]${YEAR}`], // Jan06127
  ['mdy', `${ANY_NAME} ?${PADDED_DAY} ?' ?${YEAR}`], // Uan06'27
  ['mdy', `(?<!\\d)${MONTH}${SMUDGE}${PADDED_DAY}/(${LONG_YEAR})`], // 01706/2027
  ['mdy', `(?<!\\d)${MONTH}/${DAY}${SMUDGE}(${LONG_YEAR})`], // 01/0612027
  ['mdy', `(?<!\\d)${MONTH}/${PADDED_DAY}[17]${YEAR}(?= {0,2}${TIME})`], // 01/06127 8:14
].map(([order = '', source = '']) => ({ order, expression: new RegExp(source, 'gi') }));

const TIMES = new RegExp(
  `${TIME}(?!\\d)(?: ?[ap][mhn]?(?![a-z]))?|\\d{3,4} ?[ap][mn](?![a-z])`,
  'gi',
);
/** Fewer, and it is a word that happens to be made of lookalikes. */
const MIN_TRUE_DIGITS = 3;

function toDay(order: string, parts: string[]): Day | undefined {
  const part = (name: string) => parts[order.indexOf(name)] ?? '';
  const month = part('m').length > 2 ? monthNamed(part('m')) : Number(asDigits(part('m')));
  const year = 2000 + Number(asDigits(part('y')).slice(-2));
  const date = new Date(Date.UTC(year, month - 1, Number(asDigits(part('d')))));
  return date.getUTCMonth() === month - 1 ? date.toISOString().slice(0, 10) : undefined;
}

export function datesIn(text: string): PrintedDate[] {
  if (countDigits(text) < MIN_TRUE_DIGITS) return [];
  const dates: PrintedDate[] = [];
  let unread = text;
  for (const { order, expression } of FORMATS) {
    for (const match of matchesOf(unread, expression)) {
      const day = countDigits(match[0]) >= MIN_TRUE_DIGITS && toDay(order, match.slice(1));
      if (!day) continue;
      const date = { day, start: match.index, end: match.index + match[0].length };
      dates.push(date);
      unread = cover(unread, date);
    }
  }
  return dates;
}

export const timesIn = (text: string): Span[] => spansOf(text, TIMES);

export const hasTime = (text: string): boolean => text.search(TIMES) >= 0;
