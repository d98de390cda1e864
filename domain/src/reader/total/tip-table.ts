// Finds the rows that suggest tips: their amounts, and their "totals", were never charged.
import { amountsIn } from '../amounts';
import type { Row } from '../layout/rows';
import { garbled, pattern, spelled } from '../spelling';

const HEADING = pattern(
  garbled('suggested'),
  spelled('tip guide, gratuity guide, quick guide, convenience, tip calc, add a tip, recommended'),
);
/** A heading speaks for this many rows below it. */
const HEADING_REACH = 7;
const TIP_RATE = /(?<![\d.])[123]\d(?:\.\d{1,2})? ?%/;
const NOT_A_TIP = pattern(spelled('tax, disc, off'));

export function findTipTableRows(rows: readonly Row[]): Set<Row> {
  const hasRate = rows.map(({ text }) => TIP_RATE.test(text) && !NOT_A_TIP.test(text));
  let headedUntil = -1;
  return new Set(
    rows.filter(({ text }, index) => {
      if (HEADING.test(text)) headedUntil = index + HEADING_REACH;
      const isHeaded = index <= headedUntil;
      // Some tables run sideways: the rates in one row, the amounts under them.
      if (!hasRate[index]) return isHeaded && amountsIn(text).length > 2;
      const isAmongRates = hasRate[index - 1] || hasRate[index + 1];
      return isHeaded || isAmongRates || amountsIn(text).length > 1;
    }),
  );
}
