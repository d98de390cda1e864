import { router } from 'expo-router';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { QueryState } from '@/components/shared/QueryState';
import { useLedgerInfiniteQuery } from '@/services/ledger';
import { LedgerRow } from './LedgerRow';

export const NO_POINTS_YET = 'No points yet. Scan a receipt to earn your first.';

/** Shares History's query, which is how the ledger is there offline without ever being opened. */
export function RecentPoints() {
  const ledger = useLedgerInfiniteQuery(undefined, { refetchCachedPages: false });
  const latest = ledger.data?.pages[0]?.items.slice(0, 3) ?? [];
  const seeAll = { label: 'History', onPress: () => router.navigate('/history') };
  return (
    <>
      <SectionTitle title="Recent points" action={latest.length > 0 ? seeAll : undefined} />
      <QueryState query={ledger} empty={NO_POINTS_YET} isEmpty={() => latest.length === 0}>
        {() => latest.map((entry) => <LedgerRow key={entry.id} entry={entry} />)}
      </QueryState>
    </>
  );
}
