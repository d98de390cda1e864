import type { Rewards } from '@loyalty/domain/api/reward';
import { sharesClimbed } from '@loyalty/domain/ladder';
import { View } from 'react-native';

const LOWEST_PERCENT = 18;

/** The ladder in small: a bar for each step, filled as far as the balance goes. */
export function Staircase({ rewards, className }: { rewards: Rewards; className: string }) {
  const costs = rewards.steps.map(({ cost }) => cost);
  return (
    <View aria-hidden className={`flex-row items-end ${className}`}>
      {sharesClimbed(costs, rewards.balance).map((share, index) => (
        <View
          key={index}
          className="flex-1 justify-end overflow-hidden rounded-sm bg-background-200"
          style={{
            height: `${LOWEST_PERCENT + ((100 - LOWEST_PERCENT) * index) / (costs.length - 1 || 1)}%`,
          }}
        >
          <View
            className={share === 1 ? 'bg-primary-600' : 'bg-primary-300'}
            style={{ height: `${share * 100}%` }}
          />
        </View>
      ))}
    </View>
  );
}
