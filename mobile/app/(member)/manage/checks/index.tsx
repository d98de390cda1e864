import type { DeskCheck } from '@loyalty/domain/api/desk';
import { formatDayWithYear } from '@loyalty/domain/calendar';
import { formatCents } from '@loyalty/domain/money';
import { router } from 'expo-router';
import { useState } from 'react';
import { checkTitle } from '@/components/claim/claim-status';
import { SearchBox } from '@/components/desk/SearchBox';
import { checkStateOf } from '@/components/desk/wording';
import { CardRow } from '@/components/layout/CardRow';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { StatusPill } from '@/components/shared/StatusPill';
import { Text } from '@/components/ui/text';
import { useDeskChecksInfiniteQuery } from '@/services/desk';

function CheckRow({ check }: { check: DeskCheck }) {
  return (
    <CardRow
      title={checkTitle(check.number)}
      subtitle={`${formatCents(check.totalCents)} · ${formatDayWithYear(check.businessDay)}`}
      trailing={<StatusPill {...checkStateOf(check)} />}
      onPress={() => router.navigate(`/manage/checks/${check.id}`)}
    >
      {check.claimedBy && (
        <Text size="sm" tone="primary">{`Claimed by ${check.claimedBy.name}`}</Text>
      )}
    </CardRow>
  );
}

export default function ChecksScreen() {
  const [number, setNumber] = useState('');
  const checks = useDeskChecksInfiniteQuery({ query: { number } });
  return (
    <Screen title="Checks" scroll={false}>
      <PagedList
        query={checks}
        header={<SearchBox label="Find a check" placeholder="Check number" onSearch={setNumber} />}
        empty={
          number
            ? 'The register has sent no check with that number. Type the whole number.'
            : 'No checks yet. Connect the register, or import a file, under Manage > Register.'
        }
        renderItem={(check) => <CheckRow check={check} />}
      />
    </Screen>
  );
}
