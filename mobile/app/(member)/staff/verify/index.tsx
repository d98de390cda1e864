import { Screen } from '@/components/layout/Screen';

export default function VerifyCodeScreen() {
  return <Screen title="Verify code" />;
}
