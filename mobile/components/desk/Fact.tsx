import { View } from 'react-native';
import { Text, type TextProps } from '@/components/ui/text';

interface FactProps extends Pick<TextProps, 'tone' | 'bold'> {
  label: string;
  value: string;
}

/** A label and its value on one line, or on two where they do not fit. */
export function Fact({ label, value, ...look }: FactProps) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text
        size="sm"
        tone={look.bold ? 'default' : 'muted'}
        bold={look.bold}
        className="max-w-full"
      >
        {label}
      </Text>
      <Text size="sm" className="max-w-full" {...look}>
        {value}
      </Text>
    </View>
  );
}
