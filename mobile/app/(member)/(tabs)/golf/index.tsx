import { Screen } from '@/components/layout/Screen';

export default function GolfScreen() {
  return <Screen title="Golf" />;
}
