import { View } from 'react-native';
import { Text, type TextProps } from '@/components/ui/text';

interface FigureProps extends Pick<TextProps, 'bold' | 'tone'> {
  label: string;
  value: string;
}

/** One line of a sum or a comparison. */
export function Figure({ label, value, ...look }: FigureProps) {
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
