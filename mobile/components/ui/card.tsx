import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { View, type ViewProps } from 'react-native';
import { CARD_SHADOW } from '@/constants/theme';

export const cardStyle = tva({
  base: 'rounded-xl border p-4',
  variants: {
    tone: {
      default: 'border-outline-100 bg-background-0',
      muted: 'border-outline-100 bg-background-100',
      primary: 'border-primary-500 bg-primary-50',
      success: 'border-success-300 bg-success-50',
      warning: 'border-warning-300 bg-warning-50',
      error: 'border-error-300 bg-error-50',
    },
  },
  defaultVariants: { tone: 'default' },
});

export type Tone = 'default' | 'muted' | 'primary' | 'success' | 'warning' | 'error';

export function Card({ tone, className, style, ...props }: ViewProps & { tone?: Tone }) {
  return (
    <View
      className={cardStyle({ tone, class: ['gap-3', className] })}
      style={[CARD_SHADOW, style]}
      {...props}
    />
  );
}
