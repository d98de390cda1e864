import { router } from 'expo-router';
import { ClaimRow } from '@/components/claim/ClaimRow';
import { DraftRows } from '@/components/claim/DraftRows';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { useAppSelector } from '@/hooks/useStore';
import { useClaimsInfiniteQuery } from '@/services/claim';
import { selectDrafts } from '@/store/drafts';

export default function ClaimsScreen() {
  const claims = useClaimsInfiniteQuery();
  const hasDrafts = useAppSelector(selectDrafts).length > 0;
  return (
    <Screen
      title="Your receipts"
      scroll={false}
      action={{
        label: 'Scan',
        icon: 'photo-camera',
        needsNetwork: true,
        onPress: () => router.navigate('/scan'),
      }}
    >
      <PagedList
        query={claims}
        header={hasDrafts && <DraftRows />}
        empty="No receipts submitted yet. Scan one after your next visit."
        renderItem={(claim) => <ClaimRow claim={claim} />}
      />
    </Screen>
  );
}
