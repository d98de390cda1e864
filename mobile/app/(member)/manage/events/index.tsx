import { Screen } from '@/components/layout/Screen';

export default function ManageEventsScreen() {
  return <Screen title="Events" />;
}
