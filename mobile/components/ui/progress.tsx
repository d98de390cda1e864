import { View } from 'react-native';

export function Progress({ label, value, max }: { label: string; value: number; max: number }) {
  // Rounded down, so that the bar is full only when the goal is met.
  const percent = value >= max ? 100 : Math.floor((value * 100) / max);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-background-200"
    >
      <View className="h-full rounded-full bg-primary-600" style={{ width: `${percent}%` }} />
    </View>
  );
}
