import type { Claim } from '@loyalty/domain/api/claim';
import type { Tone } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';

interface StatusLook {
  label: string;
  tone: Tone;
  icon: IconName;
}

const LOOKS: Record<Claim['status'], StatusLook> = {
  credited: { label: 'Credited', tone: 'success', icon: 'check' },
  mismatch: { label: 'Mismatch', tone: 'error', icon: 'priority-high' },
  pending: { label: 'Pending', tone: 'warning', icon: 'schedule' },
  rejected: { label: 'Rejected', tone: 'error', icon: 'block' },
};

const REVERSED: StatusLook = { label: 'Reversed', tone: 'muted', icon: 'undo' };

export const statusLookOf = ({ status, isReversed }: Claim): StatusLook =>
  isReversed ? REVERSED : LOOKS[status];

export const checkTitle = (checkNumber: string) => `Check #${checkNumber.replace(/^#+/, '')}`;
