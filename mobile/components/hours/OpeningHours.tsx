import { formatDayWithYear } from '@loyalty/domain/calendar';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { QueryState } from '@/components/shared/QueryState';
import { Text } from '@/components/ui/text';
import { useHoursQuery } from '@/services/hours';
import { WeekCard } from './WeekCard';

export function OpeningHours() {
  const schedule = useHoursQuery();
  return (
    <>
      <SectionTitle title="Opening hours" />
      <QueryState query={schedule}>
        {({ hours, closedDates }) => (
          <WeekCard hours={hours}>
            {closedDates.length > 0 && (
              <Text size="sm" tone="warning" className="border-t border-outline-100 pt-2">
                {`Closed on ${closedDates.map(formatDayWithYear).join('; ')}`}
              </Text>
            )}
          </WeekCard>
        )}
      </QueryState>
    </>
  );
}
