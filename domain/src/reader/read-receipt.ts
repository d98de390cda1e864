import { findCheckNumbers } from './number/find-check-numbers';
import { findDate } from './date/find-date';
import { rebuildRows } from './layout/rows';
import { findTotals } from './total/find-totals';
import type { Reading, ReadOptions, RecognisedLine } from './types';

/** Reads the check number, the total and the date from a photo's recognised lines, in any order. */
export function readReceipt(lines: readonly RecognisedLine[], options: ReadOptions = {}): Reading {
  const rows = rebuildRows(lines);
  return {
    checkNumbers: findCheckNumbers(rows, options.checkLabel ?? ''),
    totalsCents: findTotals(rows),
    date: findDate(rows),
  };
}
