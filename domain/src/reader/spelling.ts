// Patterns that forgive what text recognition does to thermal print.

export interface Span {
  start: number;
  end: number;
}

/** Twice the widest receipt. The cut bounds the work that any pattern can do. */
const MAX_LINE_LENGTH = 160;

export const tidy = (text: string): string =>
  text
    .slice(0, MAX_LINE_LENGTH)
    .replace(/[‘’`´′"“”]/g, "'")
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/[·。]/g, '.')
    .replace(/[\s_]+/g, ' ')
    .trim();

const LETTER_LOOKALIKES: Record<string, string> = {
  b: '[b8]',
  g: '[gq9]',
  i: '[il1!|]',
  l: '[l1i!|]',
  m: '(?:[mnh]|rn)',
  o: '[o0]',
  s: '[s5$]',
  u: '[uv]',
  v: '[vu]',
  y: '[yv]',
};

/** Shorter words turn into other words when one letter changes. */
const MIN_GARBLED_LENGTH = 5;

const lettersOf = (phrase: string): string[] =>
  [...phrase.toLowerCase().replace(/[^\p{L}\d]/gu, '')].map((c) => LETTER_LOOKALIKES[c] ?? c);

const anyOf = (patterns: string[]) => `(?:${patterns.join('|')})`;

/** The source of a pattern for any of the comma-separated phrases, with lookalikes and any spacing. */
export const spelled = (phrases: string): string =>
  anyOf(phrases.split(',').map((phrase) => lettersOf(phrase).join("[ ./()'&-]{0,2}")));

/** A digit in the last place is left alone: it begins the value that follows. */
const withOneWrong = (letters: string[], wrong: number) =>
  letters
    .map((letter, at) => (at !== wrong ? letter : at < letters.length - 1 ? '\\w?' : '[a-z]?'))
    .join(' ?');

/** As `spelled`, and one letter of a longer phrase may be wrong or missing. */
export const garbled = (phrases: string): string =>
  anyOf([
    spelled(phrases),
    ...phrases
      .split(',')
      .map(lettersOf)
      .filter((letters) => letters.length >= MIN_GARBLED_LENGTH)
      .flatMap((letters) => letters.map((_, wrong) => withOneWrong(letters, wrong))),
  ]);

export const startsWord = (source: string): string => `(?<![a-z])(?:${source})`;

/** As `spelled`, but not inside a longer word. */
export const word = (phrases: string): string => `${startsWord(spelled(phrases))}(?![a-z])`;

/** A pattern that matches any of the sources, in either case. */
export const pattern = (...sources: string[]): RegExp => new RegExp(sources.join('|'), 'i');

const DIGIT_LOOKALIKES: Record<string, string> = {
  O: '0',
  o: '0',
  D: '0',
  Q: '0',
  I: '1',
  l: '1',
  i: '1',
  Z: '2',
  S: '5',
  G: '6',
  B: '8',
};

export const asDigits = (text: string): string =>
  text.replace(/[a-z]/gi, (c) => DIGIT_LOOKALIKES[c] ?? DIGIT_LOOKALIKES[c.toUpperCase()] ?? c);

export const countDigits = (text: string): number => text.replace(/\D/g, '').length;

/** Covers what has been read already, and keeps every other character in its place. */
export const cover = (text: string, { start, end }: Span): string =>
  text.slice(0, start) + '~'.repeat(end - start) + text.slice(end);

/** Most rows match nothing, and `search` finds that out without copying the pattern. */
export const matchesOf = (text: string, expression: RegExp): RegExpExecArray[] =>
  text.search(expression) < 0 ? [] : [...text.matchAll(expression)];

export const spansOf = (text: string, expression: RegExp): Span[] =>
  matchesOf(text, expression).map(({ 0: found, index }) => ({
    start: index,
    end: index + found.length,
  }));
