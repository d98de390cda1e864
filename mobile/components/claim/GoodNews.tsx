import type { Breakdown } from '@loyalty/domain/api/claim';
import { formatCount } from '@loyalty/domain/money';
import { TIER_NAMES } from '@loyalty/domain/tiers';
import { router } from 'expo-router';
import { useState } from 'react';
import { CardRow } from '@/components/layout/CardRow';
import { useMeQuery } from '@/services/member';

/** What a credit has just brought about. */
export function GoodNews({ breakdown }: { breakdown: Breakdown }) {
  const { tierBefore, tierAfter } = breakdown;
  const [shownAt] = useState(Date.now);
  const me = useMeQuery();
  // The cached member is from before the credit.
  const member = (me.fulfilledTimeStamp ?? 0) >= shownAt ? me.data : undefined;

  return (
    <>
      {tierAfter !== tierBefore && (
        <CardRow
          tone="warning"
          icon="workspace-premium"
          title={`You’ve reached ${TIER_NAMES[tierAfter]}`}
          subtitle={member ? `Your next receipts earn ${member.multiplier}×` : 'See your new perks'}
          onPress={() => router.replace('/tiers')}
        />
      )}
      <CardRow
        icon="stars"
        title={
          member ? `Your balance is now ${formatCount(member.balance)}` : 'Added to your balance'
        }
      />
    </>
  );
}
