import { Screen } from '@/components/layout/Screen';

export default function ClaimsDeskScreen() {
  return <Screen title="Claims" />;
}
