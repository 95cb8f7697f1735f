import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { selectDeviceId } from '../../features/preferences/preferencesSlice';
import { useAppSelector, useServices } from '../../store/hooks';
import type { Theme } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { createLinkingOptions, TABS_ROUTE } from './linking';

function createNavigationTheme({ scheme, page, card, text, border }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: page, card, text, border },
  };
}

export function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
  const { config } = useServices();
  const theme = useTheme();
  const navigationRef = useNavigationContainerRef();
  const linking = useMemo(() => createLinkingOptions(config.apiUrl), [config]);

  // A new deviceId means that local data was deleted. Open screens and forms must not keep any.
  const deviceId = useAppSelector(selectDeviceId);
  const previousDeviceId = useRef(deviceId);
  useEffect(() => {
    if (previousDeviceId.current !== deviceId) {
      navigationRef.resetRoot({ routes: [{ name: TABS_ROUTE }] });
    }
    previousDeviceId.current = deviceId;
  }, [deviceId, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={createNavigationTheme(theme)}
      documentTitle={{
        formatter: (options) => (options ? `${options.title} · Fairlead` : 'Fairlead'),
      }}
    >
      {children}
    </NavigationContainer>
  );
}
