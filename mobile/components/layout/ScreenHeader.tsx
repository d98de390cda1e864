import { View } from 'react-native';
import { Button, IconButton, type ButtonProps } from '@/components/ui/button';
import { Heading } from '@/components/ui/heading';
import { Text } from '@/components/ui/text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  action?: ButtonProps;
  onBack?: () => void;
}

export function ScreenHeader({ title, subtitle, action, onBack }: ScreenHeaderProps) {
  return (
    <View className="min-h-16 w-full max-w-page flex-row items-center gap-2 self-center px-4 py-2.5">
      {onBack && (
        <IconButton icon="arrow-back" label="Back" onPress={onBack} className="-ml-2.5 -mr-1" />
      )}
      <View className="flex-1">
        <Heading level={1} numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Heading>
        {!!subtitle && (
          <Text size="sm" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      {action && <Button size="sm" className="max-w-[50%]" {...action} />}
    </View>
  );
}
