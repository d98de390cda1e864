import type { DeskClaim, ManagerAction } from '@loyalty/domain/api/desk';
import type { LedgerEntry } from '@loyalty/domain/api/ledger';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { MemberAccessActions } from '@/components/account/MemberAccessActions';
import { ActionRow } from '@/components/desk/ActionRow';
import { DeskClaimRow } from '@/components/desk/DeskClaimRow';
import { MemberCard } from '@/components/desk/MemberCard';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { LedgerRow } from '@/components/ledger/LedgerRow';
import { QueryState } from '@/components/shared/QueryState';
import { Chips } from '@/components/ui/chips';
import {
  useDeskMemberQuery,
  useManagerActionsInfiniteQuery,
  useMemberClaimsInfiniteQuery,
  useMemberLedgerInfiniteQuery,
} from '@/services/desk';

const LISTS = [
  { value: 'points', label: 'Points' },
  { value: 'claims', label: 'Claims' },
  { value: 'actions', label: 'Changes' },
] as const;

const EMPTY = {
  points: 'No points yet.',
  claims: 'No receipts claimed yet.',
  actions: 'No manager has changed this account.',
};

type Entry = LedgerEntry | DeskClaim | ManagerAction;

function renderEntry(entry: Entry) {
  if ('action' in entry) return <ActionRow action={entry} within="member" />;
  if ('review' in entry) return <DeskClaimRow claim={entry} within="member" />;
  return <LedgerRow entry={entry} opensClaim={false} />;
}

export default function MemberScreen() {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  const [list, setList] = useState<keyof typeof EMPTY>('points');
  const params = { id: memberId };
  const profile = useDeskMemberQuery({ params });
  const lists = {
    points: useMemberLedgerInfiniteQuery({ params }, { skip: list !== 'points' }),
    claims: useMemberClaimsInfiniteQuery({ params }, { skip: list !== 'claims' }),
    actions: useManagerActionsInfiniteQuery({ query: { memberId } }, { skip: list !== 'actions' }),
  };

  return (
    <Screen title={profile.currentData?.name ?? 'Member'} scroll={false}>
      <PagedList<Entry>
        query={lists[list]}
        header={
          <>
            <QueryState query={profile}>
              {(member) => (
                <>
                  <MemberCard member={member} />
                  {!member.isDeleted && <MemberAccessActions member={member} />}
                </>
              )}
            </QueryState>
            <SectionTitle title="History" />
            <Chips label="History" options={LISTS} value={list} onChange={setList} />
          </>
        }
        empty={EMPTY[list]}
        renderItem={renderEntry}
      />
    </Screen>
  );
}
