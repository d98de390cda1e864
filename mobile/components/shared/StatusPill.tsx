import { View } from 'react-native';
import type { Tone } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const TINTS: Record<Tone, [fill: string, ink: string]> = {
  default: ['bg-background-100', 'text-typography-700'],
  muted: ['bg-background-200', 'text-typography-700'],
  primary: ['bg-primary-100', 'text-primary-700'],
  success: ['bg-success-100', 'text-success-700'],
  warning: ['bg-warning-100', 'text-warning-700'],
  error: ['bg-error-100', 'text-error-700'],
};

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function StatusPill({ label, tone = 'default', icon, className = '' }: StatusPillProps) {
  const [fill, ink] = TINTS[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-2xl px-3 py-1 ${fill} ${className}`}
    >
      {icon && <Icon name={icon} size={16} className={ink} />}
      <Text size="sm" bold className={`shrink ${ink}`}>
        {label}
      </Text>
    </View>
  );
}
