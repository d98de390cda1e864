import { Screen } from '@/components/layout/Screen';

export default function EventsScreen() {
  return <Screen title="Events" />;
}
