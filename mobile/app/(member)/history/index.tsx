import { MONTH_NAMES, type LocalTime } from '@loyalty/domain/calendar';
import { router } from 'expo-router';
import { View } from 'react-native';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { LedgerRow } from '@/components/ledger/LedgerRow';
import { NO_POINTS_YET } from '@/components/ledger/RecentPoints';
import { Heading } from '@/components/ui/heading';
import { useLedgerInfiniteQuery } from '@/services/ledger';

const monthOf = (local: LocalTime) =>
  `${MONTH_NAMES[Number(local.slice(5, 7)) - 1]} ${local.slice(0, 4)}`;

export default function HistoryScreen() {
  const ledger = useLedgerInfiniteQuery();
  return (
    <Screen
      title="History"
      subtitle="Points never expire"
      action={{ label: 'Receipts', variant: 'outline', onPress: () => router.navigate('/claim') }}
      scroll={false}
    >
      <PagedList
        query={ledger}
        empty={NO_POINTS_YET}
        renderItem={(entry, previous) => {
          const month = monthOf(entry.createdAtLocal);
          const startsMonth = !previous || monthOf(previous.createdAtLocal) !== month;
          return (
            <View className="gap-3">
              {startsMonth && <Heading className={previous ? 'mt-3' : ''}>{month}</Heading>}
              <LedgerRow entry={entry} />
            </View>
          );
        }}
      />
    </Screen>
  );
}
