import { View } from 'react-native';
import { OutcomeText } from '@/components/claim/Outcome';
import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { Icon, type IconName } from '@/components/ui/icon';

const FILLS = {
  primary: 'bg-primary-600',
  success: 'bg-success-600',
  warning: 'bg-warning-600',
  error: 'bg-error-600',
  default: 'bg-typography-500',
};

export interface CodeOutcomeProps {
  tone: keyof typeof FILLS;
  icon: IconName;
  title: string;
  message: string;
}

/** What has become of a code, in a colour that reads at arm's length. */
export function CodeOutcome({ tone, icon, title, message }: CodeOutcomeProps) {
  return (
    <Card role="status" aria-live="polite" tone={tone} className="items-center gap-2 py-6">
      <View className={`mb-1 rounded-full p-3 ${FILLS[tone]}`}>
        <Icon name={icon} size={36} className="text-typography-0" />
      </View>
      <Heading size="2xl" className="max-w-full text-center">
        {title}
      </Heading>
      <OutcomeText>{message}</OutcomeText>
    </Card>
  );
}
