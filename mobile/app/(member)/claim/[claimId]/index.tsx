import { Screen } from '@/components/layout/Screen';

export default function ClaimScreen() {
  return <Screen title="Receipt" />;
}
