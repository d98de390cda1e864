import { useLocalSearchParams } from 'expo-router';
import { EventDetails } from '@/components/event/EventDetails';
import { RsvpButton } from '@/components/event/RsvpButton';
import { Screen } from '@/components/layout/Screen';
import { QueryState } from '@/components/shared/QueryState';
import { useUpcomingEvents } from '@/hooks/useUpcomingEvents';

export default function EventScreen() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  // Read from the list, so that every event opens at once, and offline.
  const { query, events, now } = useUpcomingEvents();
  const event = events.find(({ id }) => id === eventId);

  return (
    <Screen title="Event" footer={event && <RsvpButton event={event} />}>
      <QueryState query={query} empty="This event has ended or was removed." isEmpty={() => !event}>
        {() => event && <EventDetails event={event} now={now} />}
      </QueryState>
    </Screen>
  );
}
