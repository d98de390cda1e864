import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { FONTS } from '@/constants/theme';

const FILES = {
  [FONTS.normal]: Inter_400Regular,
  [FONTS.semibold]: Inter_600SemiBold,
  [FONTS.bold]: Inter_700Bold,
  ...MaterialIcons.font,
};

/** True once text can be drawn. A browser swaps fonts in as they arrive, so it need not wait. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FILES);
  return isLoaded || error !== null || Platform.OS === 'web';
}
