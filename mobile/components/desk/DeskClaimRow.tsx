import type { DeskClaim } from '@loyalty/domain/api/desk';
import { formatDay } from '@loyalty/domain/calendar';
import { formatCents } from '@loyalty/domain/money';
import { router } from 'expo-router';
import { checkTitle, statusLookOf } from '@/components/claim/claim-status';
import { CardRow } from '@/components/layout/CardRow';
import { StatusPill } from '@/components/shared/StatusPill';
import { Text } from '@/components/ui/text';
import { StaffMark } from './MemberRow';
import { REVIEW_LOOKS } from './wording';

export const openCase = (claimId: string) => router.navigate(`/manage/claims/${claimId}`);

interface DeskClaimRowProps {
  claim: DeskClaim;
  /** What the list already makes plain, and so the row leaves out. */
  within?: 'member' | 'check';
}

export function DeskClaimRow({ claim, within }: DeskClaimRowProps) {
  const { member, review } = claim;
  const { label, tone } = review
    ? { label: claim.isVoided ? 'Voided' : REVIEW_LOOKS[review].label, tone: 'warning' as const }
    : statusLookOf(claim);
  return (
    <CardRow
      tone={review ? 'warning' : undefined}
      title={within === 'check' ? member.name : checkTitle(claim.checkNumber)}
      subtitle={within ? null : member.name}
      trailing={
        <StatusPill
          label={label}
          tone={tone}
          icon={review ? REVIEW_LOOKS[review].icon : undefined}
        />
      }
      onPress={() => openCase(claim.id)}
    >
      <Text size="sm" tone="muted">
        {`${formatCents(claim.enteredTotalCents)} · ${formatDay(claim.createdAtLocal)}`}
      </Text>
      {within !== 'member' && <StaffMark role={member.role} className="mt-1" />}
    </CardRow>
  );
}
