import type { DeskCheck } from '@loyalty/domain/api/desk';
import { formatDay, formatTime } from '@loyalty/domain/calendar';
import { sourceName } from '@loyalty/domain/check-sources';
import { formatCents } from '@loyalty/domain/money';
import { View } from 'react-native';
import { StatusPill } from '@/components/shared/StatusPill';
import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { Text } from '@/components/ui/text';
import { Fact } from './Fact';
import { checkStateOf } from './wording';

/** What the register says of a check. */
export function CheckRecord({ check, className = '' }: { check: DeskCheck; className?: string }) {
  const { closedAtLocal, subtotalCents, tipCents, refundedCents } = check;
  return (
    <Card className={className}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Heading level={2} size="md">
          Register
        </Heading>
        <StatusPill {...checkStateOf(check)} />
      </View>
      <View className="gap-1.5">
        <Fact label="Check" value={`#${check.number}`} />
        <Fact label="Day" value={formatDay(check.businessDay)} />
        <Fact label="Opened" value={formatTime(check.openedAtLocal)} />
        {closedAtLocal && <Fact label="Closed" value={formatTime(closedAtLocal)} />}
        {subtotalCents !== null && <Fact label="Subtotal" value={formatCents(subtotalCents)} />}
        <Fact label="Total" value={formatCents(check.totalCents)} bold />
        {!!tipCents && <Fact label="Tip" value={formatCents(tipCents)} />}
        {refundedCents > 0 && (
          <Fact label="Refund" value={formatCents(refundedCents)} tone="error" bold />
        )}
      </View>
      <Text size="xs" tone="muted">{`From ${sourceName(check.source)}`}</Text>
    </Card>
  );
}
