import type { Claim } from '@loyalty/domain/api/claim';
import { Motion } from '@legendapp/motion';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, type Tone } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text, type TextProps } from '@/components/ui/text';
import { statusLookOf } from './claim-status';

const BADGE_FILLS: Partial<Record<Tone, string>> = {
  success: 'bg-success-600',
  warning: 'bg-warning-600',
  error: 'bg-error-600',
  muted: 'bg-typography-500',
};

interface OutcomeProps {
  claim: Claim;
  /** The badge springs in. */
  isMoving?: boolean;
  children: ReactNode;
}

/** The head of a claim's screen: a badge, then what happened. */
export function Outcome({ claim, isMoving = false, children }: OutcomeProps) {
  const { icon, tone } = statusLookOf(claim);
  return (
    <Card tone={tone} className="items-center gap-2 py-6">
      <Motion.View
        initial={{ scale: isMoving ? 0.2 : 1 }}
        animate={{ scale: 1 }}
        transition={{ type: 'spring', damping: 9, stiffness: 180 }}
      >
        <View className={`mb-1 rounded-full p-3 ${BADGE_FILLS[tone]}`}>
          <Icon name={icon} size={36} className="text-typography-0" />
        </View>
      </Motion.View>
      {children}
    </Card>
  );
}

export const OutcomeText = (props: TextProps) => (
  <Text className="max-w-full text-center text-typography-700" {...props} />
);

/** One line of a sum or a comparison. */
export function Figure({
  label,
  value,
  ...look
}: { label: string; value: string } & Pick<TextProps, 'bold' | 'tone'>) {
  return (
    <View accessible className="flex-row justify-between gap-4">
      <Text bold={look.bold} tone={look.bold ? 'default' : 'muted'} className="shrink">
        {label}
      </Text>
      <Text {...look} className="shrink text-right">
        {value}
      </Text>
    </View>
  );
}
