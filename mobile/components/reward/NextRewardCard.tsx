import { positionOn } from '@loyalty/domain/ladder';
import { router } from 'expo-router';
import { CardRow } from '@/components/layout/CardRow';
import { Text } from '@/components/ui/text';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useRewardsQuery } from '@/services/reward';
import { formatPoints, shortfallWords } from './reward-wording';
import { Staircase } from './Staircase';

/** The best reward that the balance pays for, and the one after it. */
export function NextRewardCard() {
  const rewards = useScreenQuery(useRewardsQuery()).data;
  if (!rewards) return null;

  const { best, next } = positionOn(rewards.steps, rewards.balance);
  const shortfall = next && shortfallWords(next, rewards);
  const row = {
    testID: 'next-reward',
    leading: <Staircase rewards={rewards} className="h-8 w-10 gap-px" />,
    onPress: () => router.navigate('/rewards'),
  };

  if (best) {
    return (
      <CardRow {...row} title={best.title}>
        <Text size="sm" bold tone="primary">{`Yours now for ${formatPoints(best.cost)}`}</Text>
        {shortfall && (
          <Text size="sm" tone="muted">{`Next: ${next.title}, ${shortfall.toGo}`}</Text>
        )}
      </CardRow>
    );
  }
  if (!shortfall) return null;
  return (
    <CardRow
      {...row}
      title={`Next: ${next.title}`}
      subtitle={`${shortfall.toGo} · ${shortfall.spend}`}
    />
  );
}
