import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { THEMES, type Theme } from '../../theme/colors';
import { ThemeContext } from '../../theme/useTheme';
import { createDateFormatter, DateFormatterContext } from '../../utils/dateFormat';
import { usePreferences } from './usePreferences';

function applyBrowserTheme({ scheme, page }: Theme): void {
  document.documentElement.style.colorScheme = scheme;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', page);
}

/** Hands the chosen theme and date format to the design kit, which knows no feature. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const { theme: themePreference, dateFormat } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[themePreference === 'system' ? systemScheme : themePreference];
  const dateFormatter = useMemo(() => createDateFormatter(dateFormat), [dateFormat]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.page);
    // What the platform draws, such as date pickers and scroll bars, follows the choice too.
    if (Platform.OS === 'web') applyBrowserTheme(theme);
    else Appearance.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference);
  }, [theme, themePreference]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <DateFormatterContext value={dateFormatter}>{children}</DateFormatterContext>
    </ThemeContext>
  );
}
