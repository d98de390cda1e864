import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const STEPS: [IconName, string][] = [
  ['photo-camera', 'Scan your receipt'],
  ['stars', 'Earn points in seconds'],
  ['redeem', 'Spend them on rewards'],
];

export function WelcomeCard() {
  return (
    <View className="gap-4 rounded-xl bg-primary-700 p-5">
      <Text size="xl" tone="inverse" className="font-bold">
        Every visit earns points that never expire.
      </Text>
      <View className="flex-row gap-3">
        {STEPS.map(([icon, step]) => (
          <View key={icon} className="flex-1 gap-1.5">
            <Icon name={icon} className="text-primary-200" />
            <Text size="sm" className="text-primary-50">
              {step}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
