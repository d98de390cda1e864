import { businessDayOf, dayOf, MINUTE_MS, type LocalTime } from '@loyalty/domain/calendar';
import { useSyncExternalStore } from 'react';
import { useAppSelector } from './useStore';

function subscribeToTicks(onTick: () => void) {
  const timer = setInterval(onTick, 250);
  return () => clearInterval(timer);
}

export const useClockSkew = (): number => useAppSelector((state) => state.clock.skewMs);

/** The server's time in epoch milliseconds, rounded down to `stepMs`; renders at each step. */
export function useServerNow(stepMs = 1000): number {
  const skewMs = useClockSkew();
  const read = () => Math.floor((Date.now() + skewMs) / stepMs) * stepMs;
  return useSyncExternalStore(subscribeToTicks, read);
}

/** Gives the venue's wall clock for a recent instant on the server's clock. */
export function useVenueTimeOf(): (epochMs: number) => LocalTime {
  const offsetMs = useAppSelector((state) => state.clock.venueOffsetMs ?? 0);
  return (epochMs) => new Date(epochMs + offsetMs).toISOString().slice(0, 16);
}

/** The venue's date and time, to the minute, whatever the phone's clock and zone. */
export function useVenueClock() {
  const nowLocal = useVenueTimeOf()(useServerNow(MINUTE_MS));
  return { nowLocal, today: dayOf(nowLocal), businessDay: businessDayOf(nowLocal) };
}
