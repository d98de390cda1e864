import { Screen } from '@/components/layout/Screen';

export default function ScanScreen() {
  return <Screen title="Scan receipt" />;
}
