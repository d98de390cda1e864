import { router } from 'expo-router';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/shared/Notice';
import { Button } from '@/components/ui/button';

export default function NotFoundScreen() {
  return (
    <Screen title="Page not found" back={false}>
      <Notice message="This link leads nowhere in the app." />
      <Button label="Go to Home" onPress={() => router.replace('/')} />
    </Screen>
  );
}
