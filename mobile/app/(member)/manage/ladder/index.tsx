import { Screen } from '@/components/layout/Screen';

export default function ManageLadderScreen() {
  return <Screen title="Reward ladder" />;
}
