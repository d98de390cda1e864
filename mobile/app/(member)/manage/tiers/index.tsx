import { Screen } from '@/components/layout/Screen';

export default function ManageTiersScreen() {
  return <Screen title="Tiers and perks" />;
}
