import { Screen } from '@/components/layout/Screen';

export default function RegisterScreen() {
  return <Screen title="Register" />;
}
