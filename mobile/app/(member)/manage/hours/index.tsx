import { Screen } from '@/components/layout/Screen';

export default function ManageHoursScreen() {
  return <Screen title="Opening hours" />;
}
