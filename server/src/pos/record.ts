import type { Check } from '@loyalty/domain/api/check';

/** A check with its instants as epoch milliseconds. */
export type CheckRecord = Omit<Check, 'openedAt' | 'closedAt' | 'updatedAt'> & {
  openedAt: number;
  closedAt?: number;
  /** A file seldom says, and then it is the closing. */
  updatedAt?: number;
};

export const recordOf = (check: Check): CheckRecord => ({
  ...check,
  openedAt: Date.parse(check.openedAt),
  closedAt: check.closedAt ? Date.parse(check.closedAt) : undefined,
  updatedAt: Date.parse(check.updatedAt),
});
