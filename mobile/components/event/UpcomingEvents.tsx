import { router } from 'expo-router';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { QueryState } from '@/components/shared/QueryState';
import { useUpcomingEvents } from '@/hooks/useUpcomingEvents';
import { EventRow } from './EventRow';

export const NO_EVENTS = 'No events are planned yet. Check back soon.';

export function UpcomingEvents() {
  const { query, events, now } = useUpcomingEvents();
  const seeAll = { label: 'Calendar', onPress: () => router.navigate('/events') };
  return (
    <>
      <SectionTitle title="Coming up" action={events.length > 0 ? seeAll : undefined} />
      <QueryState query={query} empty={NO_EVENTS} isEmpty={() => events.length === 0}>
        {() =>
          events.slice(0, 3).map((event) => <EventRow key={event.id} event={event} now={now} />)
        }
      </QueryState>
    </>
  );
}
