import type { Claim } from '@loyalty/domain/api/claim';
import { formatDay } from '@loyalty/domain/calendar';
import { formatCents } from '@loyalty/domain/money';
import { Figure } from '@/components/shared/Figure';
import { Notice } from '@/components/shared/Notice';
import { OutcomeCard } from '@/components/shared/OutcomeCard';
import { Card } from '@/components/ui/card';
import { statusLookOf } from './claim-status';

function headlineOf({ status, reasonCode }: Claim): string {
  if (reasonCode === 'claimed_by_you') return 'You claimed this one before';
  if (status === 'mismatch') return 'The totals don’t match';
  if (status === 'rejected') return 'No points for this receipt';
  return reasonCode === 'held' ? 'Waiting for a manager' : 'Waiting for the register';
}

function adviceOn({ status, reasonCode, isDisputed, isSlip, correctionsLeft }: Claim) {
  if (isDisputed && status === 'rejected') {
    return 'A manager will look into this. Keep the receipt: if it is yours, the points move to you.';
  }
  if (reasonCode === 'claimed_by_you')
    return 'Its points are in your history. A check earns only once.';
  if (reasonCode === 'already_claimed') {
    return 'Another member has the points for this check. If you paid it, tell us and a manager will look into it.';
  }
  if (status === 'mismatch' && correctionsLeft === 0) {
    return 'No points were added, and this claim cannot be corrected again. Scan the receipt anew.';
  }
  if (status === 'mismatch') {
    return isSlip
      ? 'No points were added yet.'
      : 'No points were added. Compare the check number and date with your receipt: numbers repeat from day to day.';
  }
  if (reasonCode === 'check_not_found') {
    return 'Compare the check number and date with your receipt. If they are right, there is nothing more to do.';
  }
  return status === 'pending'
    ? 'There is nothing more to do. You can leave this screen.'
    : undefined;
}

/** A mismatch, a wait or a refusal: the venue's reason, what was sent, and what to do next. */
export function UncreditedClaim({ claim }: { claim: Claim }) {
  const { posTotalCents, visitDate } = claim;
  const isMismatch = claim.status === 'mismatch' && posTotalCents !== null;
  const { tone, icon } = statusLookOf(claim);
  const advice = adviceOn(claim);
  return (
    <>
      <OutcomeCard tone={tone} icon={icon} title={headlineOf(claim)} message={claim.reason} />
      <Card>
        <Figure label="Check number" value={claim.checkNumber} />
        {visitDate && <Figure label="Visit date" value={formatDay(visitDate)} />}
        <Figure
          label="Total entered"
          value={formatCents(claim.enteredTotalCents)}
          tone={isMismatch ? 'error' : 'default'}
        />
        {isMismatch && <Figure label="Check total" value={formatCents(posTotalCents)} bold />}
      </Card>
      {advice && <Notice message={advice} />}
    </>
  );
}
