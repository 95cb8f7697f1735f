import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, ...Ionicons.font };

/** True once text can be drawn. A browser swaps fonts in as they arrive, so it does not wait. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONTS);
  return isLoaded || error !== null || Platform.OS === 'web';
}
