import { router } from 'expo-router';
import { CardRow } from '@/components/layout/CardRow';
import { useHoursQuery } from '@/services/hours';

/** Shown to managers until one of them has saved the hours. */
export function HoursReminder() {
  if (useHoursQuery().data?.isChecked !== false) return null;
  return (
    <CardRow
      icon="schedule"
      tone="warning"
      title="Check your opening hours"
      subtitle="Members are booking bays by the default hours."
      onPress={() => router.navigate('/manage/hours')}
    />
  );
}
