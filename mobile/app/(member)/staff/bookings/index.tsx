import type { StaffDay } from '@loyalty/domain/api/booking';
import type { StaffParty } from '@loyalty/domain/api/party';
import { formatDay, MINUTE_MS, type Day } from '@loyalty/domain/calendar';
import { useState } from 'react';
import { DayPicker } from '@/components/booking/DayPicker';
import { StaffBookingCard } from '@/components/booking/StaffBookingCard';
import { Screen } from '@/components/layout/Screen';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { StaffPartyCard } from '@/components/party/StaffPartyCard';
import { EmptyLine, QueryState } from '@/components/shared/QueryState';
import { useVenueClock } from '@/hooks/useClock';
import { useStaffDayQuery } from '@/services/booking';

const partyCard = (party: StaffParty) => <StaffPartyCard key={party.id} party={party} />;

function DayLists({ bookings, parties, waitingParties }: StaffDay) {
  return (
    <>
      <SectionTitle title="Golf bays" />
      {bookings.length === 0 && <EmptyLine>No bays are booked on this day.</EmptyLine>}
      {bookings.map((booking) => (
        <StaffBookingCard key={booking.id} booking={booking} />
      ))}
      <SectionTitle title="Parties" />
      {parties.length === 0 && <EmptyLine>No parties on this day.</EmptyLine>}
      {parties.map(partyCard)}
      {waitingParties.length > 0 && <SectionTitle title="Waiting on other dates" />}
      {waitingParties.map(partyCard)}
    </>
  );
}

export default function StaffBookingsScreen() {
  const [date, setDate] = useState<Day>();
  // It stays open through a shift, while bookings come in and start.
  const day = useStaffDayQuery(
    { query: { date } },
    { pollingInterval: MINUTE_MS, skipPollingIfUnfocused: true },
  );
  const { businessDay } = useVenueClock();
  const today = day.data?.today ?? businessDay;
  const shown = date ?? today;

  return (
    <Screen
      title={shown === today ? "Today's bookings" : 'Bookings'}
      subtitle={formatDay(shown)}
      action={shown === today ? undefined : { label: 'Today', onPress: () => setDate(undefined) }}
    >
      <DayPicker value={shown} onChange={setDate} />
      <QueryState query={day}>{(lists) => <DayLists {...lists} />}</QueryState>
    </Screen>
  );
}
