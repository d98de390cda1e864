import { Screen } from '@/components/layout/Screen';

export default function RewardsScreen() {
  return <Screen title="Rewards" />;
}
