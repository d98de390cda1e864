// Ranks amounts as the check's total: with tax and service charge, without a voluntary tip.
import { MAX_TOTAL_CENTS } from '../matching';
import type { Role } from './amount-roles';
import { findCashPayments, findSums, impliedTotal, type Sum } from './arithmetic';
import { listEntries, type Entry } from './entries';
import { rank } from './ranking';
import type { Row } from './rows';
import type { Found } from './types';

const ROLE_SCORES: Record<Role, number> = {
  due: 6.5,
  total: 6,
  payment: 4,
  'order type': 2,
  subtotal: 1.5,
  cash: 1,
  other: 0,
  part: 0,
  tax: -1,
  charge: -1,
  tip: -1,
  discount: -1,
  change: -2,
  suggestion: -6,
};

const EVIDENCE = {
  endsASum: 5,
  isAddedTo: -5,
  isAnExtra: -4,
  includesTip: -8,
  isCashLessChange: 4,
  isLargest: 2,
  isFarBelowLargest: -3,
  isRepeated: 1,
};
const IMPLIED_TOTAL_SCORE = 5;

const addsOnlyTip = ({ extras }: Sum) =>
  extras.every(({ role, cents }) => role === 'tip' || cents === 0);

const centsOf = (entries: readonly { cents: number }[]) => new Set(entries.map((e) => e.cents));

/** Scores a value by what the rest of the receipt says about it, wherever it is printed. */
function weighEvidence(entries: readonly Entry[]): (cents: number) => number {
  const sums = findSums(entries);
  const tipped = centsOf(sums.filter(addsOnlyTip).map(({ result }) => result));
  const billed = sums.filter(({ result }) => !tipped.has(result.cents));
  const results = centsOf(billed.map(({ result }) => result));
  const bases = centsOf(billed.map(({ base }) => base));
  const extras = centsOf(billed.flatMap((sum) => sum.extras));
  const paidInCash = centsOf(findCashPayments(entries));
  const largest = entries
    .filter(({ role, cents }) => role !== 'cash' && role !== 'change' && !tipped.has(cents))
    .reduce((most, { cents }) => Math.max(most, cents), 0);

  return (cents) =>
    (results.has(cents) ? EVIDENCE.endsASum : 0) +
    (bases.has(cents) ? EVIDENCE.isAddedTo : 0) +
    (extras.has(cents) ? EVIDENCE.isAnExtra : 0) +
    (tipped.has(cents) ? EVIDENCE.includesTip : 0) +
    (paidInCash.has(cents) ? EVIDENCE.isCashLessChange : 0) +
    (cents === largest ? EVIDENCE.isLargest : 0) +
    (cents < largest / 4 ? EVIDENCE.isFarBelowLargest : 0);
}

export function findTotals(rows: readonly Row[]): Found<number>[] {
  const entries = listEntries(rows).filter(
    ({ cents, role }) => role !== 'suggestion' && cents <= MAX_TOTAL_CENTS,
  );
  const evidenceFor = weighEvidence(entries);
  const candidates = entries.map(({ cents, role, line }) => ({
    value: cents,
    line,
    score: ROLE_SCORES[role] + evidenceFor(cents),
  }));
  const implied = impliedTotal(entries);
  if (implied)
    candidates.push({ value: implied.cents, line: implied.line, score: IMPLIED_TOTAL_SCORE });
  return rank(
    candidates.filter(({ value }) => value > 0 && value <= MAX_TOTAL_CENTS),
    EVIDENCE.isRepeated,
  );
}
