import { router, useFocusEffect } from 'expo-router';
import * as Speech from 'expo-speech';
import { useCallback, useState } from 'react';
import { IconTile } from '@/components/layout/CardRow';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useIsSignedIn } from '@/hooks/useSession';
import { readSummary } from '@/widgets/storage';

async function say(sentence: string) {
  // Speech queues, and a second tap should start over.
  await Speech.stop();
  Speech.speak(sentence, { language: 'en-US' });
}

/** Where Android's voice and launcher shortcuts lead. */
export default function SpokenBalanceScreen() {
  const isSignedIn = useIsSignedIn();
  const [sentence, setSentence] = useState<string>();

  useFocusEffect(
    useCallback(() => {
      void readSummary().then((summary) => {
        setSentence(summary.sentence);
        return say(summary.sentence);
      });
      return () => void Speech.stop();
    }, []),
  );

  return (
    <Screen title="Your balance" back={false}>
      {sentence && (
        <Card className="items-center py-8">
          <IconTile icon="volume-up" />
          <Text size="2xl" bold className="text-center">
            {sentence}
          </Text>
          <Button label="Say it again" variant="link" onPress={() => say(sentence)} />
        </Card>
      )}
      <Button
        label={isSignedIn ? 'Go to Home' : 'Sign in'}
        onPress={() => router.dismissTo(isSignedIn ? '/' : '/sign-in')}
      />
    </Screen>
  );
}
