import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Heading } from '@/components/ui/heading';

export function SectionTitle({ title, action }: { title: string; action?: ButtonProps }) {
  return (
    <View className="mt-3 flex-row items-center gap-3">
      <Heading className="flex-1">{title}</Heading>
      {action && <Button variant="link" size="sm" className="-my-2" {...action} />}
    </View>
  );
}
