import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES, type Theme, type Tone } from './colors';

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a component's styles once per theme, and returns the hook that selects them. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(THEMES.light)),
    dark: StyleSheet.create(defineStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}

export type ForegroundColor = 'text' | 'muted' | 'onAccent' | Tone;

export function useForegroundColor(color: ForegroundColor): string {
  const theme = useTheme();
  const isBaseColor = color === 'text' || color === 'muted' || color === 'onAccent';
  return isBaseColor ? theme[color] : theme.tones[color].text;
}
