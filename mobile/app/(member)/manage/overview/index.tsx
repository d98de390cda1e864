import { Screen } from '@/components/layout/Screen';

export default function OverviewScreen() {
  return <Screen title="Overview" />;
}
