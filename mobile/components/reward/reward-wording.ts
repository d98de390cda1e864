import type { Rewards, RewardStep } from '@loyalty/domain/api/reward';
import { shortfallFor } from '@loyalty/domain/ladder';
import { formatCount, formatPrice } from '@loyalty/domain/money';

export const formatPoints = (points: number): string =>
  `${formatCount(points)} ${points === 1 ? 'point' : 'points'}`;

/** "550 to go" and "spend about $50", at the member's own multiplier. */
export function shortfallWords(step: RewardStep, { balance, rule }: Rewards) {
  const { points, spendCents } = shortfallFor(step, { balance, multiplier: rule.multiplier });
  return { toGo: `${formatCount(points)} to go`, spend: `spend about ${formatPrice(spendCents)}` };
}
