import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import type { Photo } from '@/constants/photo';
import { COLORS } from '@/constants/theme';

export function PhotoBeingRead({ photo }: { photo?: Photo }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-black" style={{ paddingBottom: bottom }}>
      <View className="flex-1">
        {photo && (
          <Image
            aria-label="Your receipt"
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={{ flex: 1, opacity: 0.7 }}
          />
        )}
      </View>
      <View role="status" className="h-32 flex-row items-center justify-center gap-3 px-4">
        <Spinner aria-hidden color={COLORS.primary[300]} />
        <Text bold tone="inverse" className="shrink">
          Reading your receipt…
        </Text>
      </View>
    </View>
  );
}
