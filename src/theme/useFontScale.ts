import { useWindowDimensions } from 'react-native';
import { BROWSER_FONT_SCALE } from './tokens';

const MIN_LARGE_FONT_SCALE = 1.4;

/** The user's text size setting as a factor, on a phone and in a browser. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * BROWSER_FONT_SCALE;
}

/** True when side-by-side texts should stack, and decorative icons should give up their space. */
export function useIsLargeText(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}
