// The receipt's amounts from top to bottom, each with what its label says it is.
import { roleOf, type Role } from './amount-roles';
import { amountsIn, amountWithoutPoint } from './amounts';
import { cellAt, type Row } from './rows';
import { garbled, pattern, spelled } from './spelling';
import type { RecognisedLine } from './types';

export interface Entry {
  cents: number;
  isNegative: boolean;
  role: Role;
  line: RecognisedLine;
}

const TIP_TABLE_HEADING = pattern(
  garbled('suggested'),
  spelled('tip guide, gratuity guide, quick guide, convenience, tip calc, add a tip, recommended'),
);
const VOLUNTARY = pattern(spelled('voluntary, optional'));
const RATE = /(?<![\d.])[123]\d(?:\.\d{1,2})? ?%/;
/** A tip table's heading speaks for this many rows below it. */
const TIP_TABLE_ROWS = 7;

function entriesOf(row: Row, isUnderTipHeading: boolean): Entry[] {
  const amounts = row.cells.flatMap(({ text, start }) =>
    amountsIn(text).map((a) => ({ ...a, start: a.start + start, end: a.end + start })),
  );
  const damaged = amounts.length === 0 && amountWithoutPoint(row.text);
  if (
    damaged &&
    ['total', 'due'].includes(roleOf(row.text.slice(0, damaged.start))) &&
    !/item|count|qty/i.test(row.text)
  ) {
    amounts.push(damaged);
  }
  const isTipTableRow = RATE.test(row.text) && (isUnderTipHeading || amounts.length > 1);
  return amounts.map(({ cents, isNegative, start }, index) => {
    const label = row.text.slice(amounts[index - 1]?.end ?? 0, start);
    const role = isTipTableRow ? 'suggestion' : VOLUNTARY.test(label) ? 'tip' : roleOf(label);
    return { cents, isNegative, role, line: cellAt(row, start).line };
  });
}

export function listEntries(rows: readonly Row[]): Entry[] {
  let tipTableEnd = -1;
  return rows.flatMap((row, index) => {
    if (TIP_TABLE_HEADING.test(row.text)) tipTableEnd = index + TIP_TABLE_ROWS;
    return entriesOf(row, index <= tipTableEnd);
  });
}
