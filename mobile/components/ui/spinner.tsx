import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { COLORS } from '@/constants/theme';

export function Spinner(props: ActivityIndicatorProps) {
  return <ActivityIndicator aria-label="Loading" color={COLORS.primary[600]} {...props} />;
}
