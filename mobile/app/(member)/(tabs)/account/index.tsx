import { router } from 'expo-router';
import { CardRow } from '@/components/layout/CardRow';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/button';
import { useHasRole, useSignOut } from '@/hooks/useSession';

export default function AccountScreen() {
  const isManager = useHasRole('manager');
  const signOut = useSignOut();
  return (
    <Screen title="Account">
      <CardRow icon="history" title="Points history" onPress={() => router.push('/history')} />
      {isManager && <CardRow icon="tune" title="Manage" onPress={() => router.push('/manage')} />}
      <Button label="Sign out" variant="outline" onPress={signOut} />
    </Screen>
  );
}
