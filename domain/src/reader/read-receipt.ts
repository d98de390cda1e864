import { findCheckNumbers } from './check-number';
import { findDate } from './date';
import { rebuildRows } from './rows';
import { findTotals } from './total';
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
