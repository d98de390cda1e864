import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Modal } from '@/components/ui/modal';
import { Text } from '@/components/ui/text';
import { FailureNotice } from './Notice';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** False for an act that works offline. */
  needsNetwork?: boolean;
  /** The dialog closes when this resolves, and shows the failure when it rejects: use `unwrap()`. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  return props.isOpen ? <OpenConfirmDialog {...props} /> : null;
}

function OpenConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  needsNetwork = true,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>();

  async function confirm() {
    setIsBusy(true);
    setError(undefined);
    try {
      await onConfirm();
      onClose();
    } catch (failure) {
      setError(failure);
    }
    setIsBusy(false);
  }

  return (
    <Modal
      isOpen
      title={title}
      onClose={() => !isBusy && onClose()}
      footer={
        <>
          <Button
            label={cancelLabel}
            variant="outline"
            className="max-w-full grow"
            isDisabled={isBusy}
            onPress={onClose}
          />
          <Button
            label={confirmLabel}
            className="max-w-full grow"
            destructive={destructive}
            needsNetwork={needsNetwork}
            isLoading={isBusy}
            onPress={confirm}
          />
        </>
      }
    >
      {!!message && <Text className="text-typography-700">{message}</Text>}
      {children}
      <FailureNotice error={error} />
    </Modal>
  );
}
