import type { StaffStatus } from '@loyalty/domain/api/booking';
import { useState } from 'react';
import { View } from 'react-native';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { Notice } from '@/components/shared/Notice';
import { Button } from '@/components/ui/button';
import { useSetBookingStatusMutation } from '@/services/booking';

const ACTIONS: Record<StaffStatus, { label: string; question: string; destructive?: true }> = {
  confirmed: { label: 'Confirm', question: 'Confirm this party?' },
  honored: { label: 'Honor', question: 'Mark as honored?' },
  no_show: { label: 'No-show', question: 'Mark as a no-show?', destructive: true },
  declined: { label: 'Decline', question: 'Decline this party?', destructive: true },
  cancelled: { label: 'Cancel booking', question: 'Cancel this booking?', destructive: true },
};

interface StatusActionsProps {
  /** A bay booking's or a party's. */
  id: string;
  /** Who and when. */
  summary: string;
  statuses: StaffStatus[];
  /** What to weigh before honoring. */
  honorWarning?: string;
}

export function StatusActions({ id, summary, statuses, honorWarning }: StatusActionsProps) {
  const [setStatus] = useSetBookingStatusMutation();
  const [chosen, setChosen] = useState<StaffStatus>();

  return (
    <>
      {statuses.length > 0 && (
        <View className="-my-1 flex-row flex-wrap gap-x-2">
          {statuses.map((status) => {
            const { label, destructive } = ACTIONS[status];
            return (
              <Button
                key={status}
                label={label}
                aria-label={`${label}: ${summary}`}
                size="sm"
                variant={destructive ? 'outline' : 'solid'}
                needsNetwork
                onPress={() => setChosen(status)}
              />
            );
          })}
        </View>
      )}
      {chosen && (
        <ConfirmDialog
          isOpen
          title={ACTIONS[chosen].question}
          message={summary}
          cancelLabel="Not now"
          confirmLabel={ACTIONS[chosen].label}
          destructive={ACTIONS[chosen].destructive}
          onConfirm={() => setStatus({ params: { id }, body: { status: chosen } }).unwrap()}
          onClose={() => setChosen(undefined)}
        >
          {chosen === 'honored' && !!honorWarning && (
            <Notice tone="warning" message={honorWarning} />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
