import { Screen } from '@/components/layout/Screen';

export default function StaffBookingsScreen() {
  return <Screen title="Today’s bookings" />;
}
