import { Screen } from '@/components/layout/Screen';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { CheckLabelRow } from '@/components/register/CheckLabelRow';
import { ImportSection } from '@/components/register/ImportSection';
import { RegisterStatus } from '@/components/register/RegisterStatus';

export default function RegisterScreen() {
  return (
    <Screen title="Register" subtitle="Receipts are checked against its sales">
      <RegisterStatus />
      <ImportSection />
      <SectionTitle title="Receipts" />
      <CheckLabelRow />
    </Screen>
  );
}
