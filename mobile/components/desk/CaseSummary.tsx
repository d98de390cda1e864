import type { ClaimCase } from '@loyalty/domain/api/desk';
import { formatDayAndTime } from '@loyalty/domain/calendar';
import { formatCents } from '@loyalty/domain/money';
import { countOf } from '@loyalty/domain/plural';
import { statusLookOf } from '@/components/claim/claim-status';
import { Notice } from '@/components/shared/Notice';
import { missesText } from './wording';

function whyHeld({ claim, check, otherClaims, recentMisses }: ClaimCase) {
  if (otherClaims.some(({ reasonCode }) => reasonCode === 'declined')) {
    return 'A manager has rejected another claim on this check.';
  }
  return check?.exposedAtLocal
    ? `A mismatch revealed this total on ${formatDayAndTime(check.exposedAtLocal)}.`
    : `${claim.member.name} has entered ${missesText(recentMisses)}.`;
}

function whyReviewed(claimCase: ClaimCase) {
  const { claim, check } = claimCase;
  if (!check || !claim.review) return undefined;
  const { name } = claim.member;
  if (claim.review === 'held') {
    const advice =
      check.status === 'open'
        ? 'It can be approved once the register closes the check again.'
        : 'Approve it only if the photo or the paper receipt matches.';
    return { title: 'Held as a possible guess', message: `${whyHeld(claimCase)} ${advice}` };
  }
  if (claim.review === 'disputed') {
    const holder = check.claimedBy?.name ?? 'Another member';
    const message = `${name} says that this receipt is theirs. ${holder} has its points.`;
    return { title: 'Disputed', message };
  }
  const earned = `${name} has ${countOf(claim.points, 'point')} from it.`;
  const [total, refund] = [check.totalCents, check.refundedCents].map(formatCents);
  if (check.status === 'voided') {
    return {
      title: 'Voided after its credit',
      message: `The register voided this check. ${earned}`,
    };
  }
  const change =
    check.refundedCents > 0
      ? `${refund} of ${total} was refunded.`
      : `The register lowered the total to ${total}.`;
  return { title: 'Refunded after its credit', message: `${change} ${earned}` };
}

/** Why a claim needs a person, or else how it ended. */
export function CaseSummary({ claimCase }: { claimCase: ClaimCase }) {
  const review = whyReviewed(claimCase);
  if (review) return <Notice tone="warning" {...review} />;

  const { claim } = claimCase;
  const title = statusLookOf(claim).label;
  if (claim.isReversed) return <Notice title={title} message="Its points were taken back." />;
  if (claim.reason) return <Notice title={title} message={`The member sees: ${claim.reason}`} />;
  const message = `${claim.member.name} has ${countOf(claim.points, 'point')} from it.`;
  return <Notice tone="success" title={title} message={message} />;
}
