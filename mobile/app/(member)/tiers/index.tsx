import { Screen } from '@/components/layout/Screen';

export default function TiersScreen() {
  return <Screen title="Tiers" />;
}
