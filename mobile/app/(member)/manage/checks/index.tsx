import { Screen } from '@/components/layout/Screen';

export default function ChecksScreen() {
  return <Screen title="Checks" />;
}
