import { MINUTE_MS } from '@loyalty/domain/calendar';
import { useEventsQuery } from '@/services/event';
import { useServerNow } from './useClock';

/** The saved list can be days old offline, so events that have ended since are left out. */
export function useUpcomingEvents() {
  const query = useEventsQuery();
  const now = useServerNow(MINUTE_MS);
  const events = query.data?.items.filter(({ endsAt }) => Date.parse(endsAt) > now) ?? [];
  return { query, events, now };
}
