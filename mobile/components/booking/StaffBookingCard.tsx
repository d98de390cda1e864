import type { StaffBooking } from '@loyalty/domain/api/booking';
import { formatTime } from '@loyalty/domain/calendar';
import { formatSlot } from './booking-wording';
import { StatusActions } from './StatusActions';
import { StatusCard } from './StatusCard';

export function StaffBookingCard({ booking }: { booking: StaffBooking }) {
  return (
    <StatusCard
      title={`${formatTime(booking.startsAtLocal)} · Bay ${booking.bay}`}
      subtitle={booking.memberName}
      status={booking.status}
    >
      <StatusActions
        id={booking.id}
        summary={`${booking.memberName} · ${formatSlot(booking)}`}
        statuses={booking.nextStatuses}
      />
    </StatusCard>
  );
}
