// Money as exports and spreadsheets spell it: 1149.0, "$1,149.00 ", ($33.62), 1.149,00.
export type DecimalMark = '.' | ',';

const CURRENCY_AND_SPACE = /USD?|[$€£'’\s]/gi;
const SIGNED = /^\((.*)\)$|^[-−–](.*)$|^(.*)-$/;
const SCIENTIFIC = /^-?\d(?:[.,]\d+)?E[+-]\d\d$/i;
const NUMBER = {
  '.': /^\+?(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d*))?$/,
  ',': /^\+?(\d{1,3}(?:\.\d{3})+|\d*)(?:,(\d*))?$/,
};

/** "1,234" and "1.234" are each a thousand or so in one country and about a dollar in another. */
export const needsDecimalMark = (cell: string): boolean =>
  /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/.test(cell);

/** The decimal mark that a cell shows by itself. */
export function decimalMarkOf(cell: string): DecimalMark | undefined {
  if (needsDecimalMark(cell)) return /^\(?-?\$.*,/.test(cell) ? '.' : undefined;
  return /([.,])\d+\D*$/.exec(cell)?.[1] as DecimalMark | undefined;
}

/** `fileMark` decides only what the cell leaves open. */
export function readCents(cell: string, fileMark: DecimalMark): number | undefined {
  const bare = cell.replace(CURRENCY_AND_SPACE, '');
  // The accounting format's zero.
  if (bare === '-') return 0;
  if (SCIENTIFIC.test(bare)) return Math.round(Number(bare.replace(',', '.')) * 100);
  const negative = SIGNED.exec(bare)?.slice(1).join('');
  const [, whole = '', fraction = ''] =
    NUMBER[decimalMarkOf(cell) ?? fileMark].exec(negative ?? bare) ?? [];
  if (!whole && !fraction) return undefined;
  const tenthsOfCents = Number(whole.replace(/\D/g, '') + fraction.padEnd(3, '0').slice(0, 3));
  const cents = Math.round(tenthsOfCents / 10);
  return negative ? 0 - cents : cents;
}
