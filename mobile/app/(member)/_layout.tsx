import { Stack } from 'expo-router';
import { PhotoUploads } from '@/components/claim/PhotoUploads';
import { NotificationEffects } from '@/components/notification/NotificationEffects';
import { Spinner } from '@/components/ui/spinner';
import { useAppSelector } from '@/hooks/useStore';
import { useVenueQuery } from '@/services/venue';

export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout() {
  const venue = useVenueQuery();
  const knowsVenueTime = useAppSelector((state) => state.clock.venueOffsetMs !== null);

  // Screens start from the venue's date. Only a device's very first launch waits for it.
  if (!knowsVenueTime && !venue.error) return <Spinner className="flex-1" />;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <NotificationEffects />
      <PhotoUploads />
    </>
  );
}
