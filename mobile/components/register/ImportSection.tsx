import { AMBIGUOUS_DATES, type DateOrder } from '@loyalty/domain/api/register';
import { formatCount } from '@loyalty/domain/money';
import { View } from 'react-native';
import { SectionTitle } from '@/components/layout/SectionTitle';
import { Notice } from '@/components/shared/Notice';
import { QueryState } from '@/components/shared/QueryState';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Progress } from '@/components/ui/progress';
import { Text } from '@/components/ui/text';
import { useExportImport, type Attempt } from '@/hooks/useExportImport';
import { ImportReportCard } from './ImportReportCard';

function Working({ name, step, share }: { name: string; step: string; share: number }) {
  return (
    <Card>
      <Text bold>{name}</Text>
      <Progress label="Import" value={share} max={1} />
      <Text size="sm" tone="muted">
        {step}
      </Text>
    </Card>
  );
}

const DATE_ORDERS: [DateOrder, string][] = [
  ['month-first', 'Month first'],
  ['day-first', 'Day first'],
];

interface AttemptProps {
  attempt: Attempt;
  onDateOrder: (order: DateOrder) => void;
}

function AttemptCard({ attempt: { file, sentShare, refusal }, onDateOrder }: AttemptProps) {
  if (!refusal) {
    const step = sentShare < 1 ? 'Sending the file…' : 'Checking every row…';
    return <Working name={file.name} step={step} share={sentShare} />;
  }
  if (refusal.code !== AMBIGUOUS_DATES) {
    return (
      <Notice tone="error" title={`${file.name} was not imported`} message={refusal.message} />
    );
  }
  return (
    <Notice tone="warning" title="How does this file write dates?" message={refusal.message}>
      <View className="mt-1 flex-row flex-wrap gap-2">
        {DATE_ORDERS.map(([order, label]) => (
          <Button
            key={order}
            label={label}
            size="sm"
            variant="outline"
            needsNetwork
            onPress={() => onDateOrder(order)}
          />
        ))}
      </View>
    </Notice>
  );
}

export function ImportSection() {
  const { query, attempt, isBusy, choose, send } = useExportImport();
  return (
    <>
      <SectionTitle title="Import checks" />
      <Card>
        <Text size="sm" tone="muted">
          Use a CSV export: Toast Payment Details or Order Details, Square Transactions, or Clover
          Orders. From any other register, name three columns “check number”, “closed at” and
          “total”. Importing a file twice is harmless.
        </Text>
        <Button
          label="Choose a file"
          icon="upload-file"
          needsNetwork
          isLoading={isBusy}
          onPress={choose}
        />
      </Card>

      {attempt ? (
        <AttemptCard attempt={attempt} onDateOrder={(order) => send(attempt.file, order)} />
      ) : (
        <QueryState query={query}>
          {({ latest }) => {
            if (!latest) return null;
            const { fileName, saved, total, report } = latest;
            if (report) return <ImportReportCard key={latest.id} run={latest} report={report} />;
            const step = `Saved ${formatCount(saved)} of ${formatCount(total)} checks.`;
            return latest.status === 'running' ? (
              <Working
                name={fileName}
                step={`${step} You can leave this screen.`}
                share={saved / Math.max(1, total)}
              />
            ) : (
              <Notice
                tone="warning"
                title={`${fileName} stopped part way`}
                message="What was saved is kept. Import the file again to finish."
              />
            );
          }}
        </QueryState>
      )}
    </>
  );
}
