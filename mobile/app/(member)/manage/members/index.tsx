import { Screen } from '@/components/layout/Screen';

export default function MembersScreen() {
  return <Screen title="Members" />;
}
