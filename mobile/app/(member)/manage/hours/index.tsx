import { useState } from 'react';
import { ClosedDates } from '@/components/hours/ClosedDates';
import { HoursDialog } from '@/components/hours/HoursDialog';
import { WeekCard } from '@/components/hours/WeekCard';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/shared/Notice';
import { QueryState } from '@/components/shared/QueryState';
import { useHoursQuery } from '@/services/hours';

export default function ManageHoursScreen() {
  const schedule = useHoursQuery();
  const [isEditing, setIsEditing] = useState(false);
  const edit = { label: 'Edit', needsNetwork: true, onPress: () => setIsEditing(true) };

  return (
    <Screen title="Opening hours" action={schedule.data && edit}>
      <QueryState query={schedule}>
        {({ hours, closedDates, isChecked }) => (
          <>
            {!isChecked && (
              <Notice
                tone="warning"
                title="Check these hours"
                message="They are the defaults, and members book bays by them. Tap Edit, correct them and save."
              />
            )}
            <WeekCard hours={hours} />
            <ClosedDates dates={closedDates} />
            {isEditing && <HoursDialog hours={hours} onClose={() => setIsEditing(false)} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
