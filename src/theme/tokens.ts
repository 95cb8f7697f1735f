import { Platform, type TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 8, card: 12, sheet: 20, full: 999 } as const;
export const TOUCH_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const NO_FOCUS_RING = { outlineStyle: 'solid', outlineWidth: 0 } as const;

const DEFAULT_BROWSER_FONT_SIZE = 16;
/** React Native Web sizes text in pixels, which ignore the browser's text size setting. */
export const BROWSER_FONT_SCALE =
  Platform.OS === 'web'
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_BROWSER_FONT_SIZE
    : 1;

/** A browser draws with the system font until Inter has downloaded. */
function getFontFamily(fontName: string): string {
  return Platform.OS === 'web' ? `${fontName}, system-ui, sans-serif` : fontName;
}

export const FONT_FAMILIES = {
  regular: getFontFamily('Inter_400Regular'),
  medium: getFontFamily('Inter_500Medium'),
  semibold: getFontFamily('Inter_600SemiBold'),
};

export const TYPOGRAPHY = {
  display: { fontSize: 22, lineHeight: 28, fontFamily: FONT_FAMILIES.semibold },
  title: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.semibold },
  heading: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.semibold },
  input: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.regular },
  body: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  detail: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular },
} satisfies Record<string, TextStyle>;
