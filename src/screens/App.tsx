import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ToastHost } from '../components/ToastHost';
import { PreferencesProvider } from '../features/preferences/PreferencesProvider';
import { PortalCookieCleaner } from '../features/quotation/PortalCookieCleaner';
import type { Services } from '../services/services';
import type { AppStore } from '../store/createStore';
import { ServicesContext } from '../store/hooks';
import { useAppFonts } from '../theme/useAppFonts';
import { AppEffects } from './effects/AppEffects';
import { AppNavigator } from './navigation/AppNavigator';
import { NavigationRoot } from './navigation/NavigationRoot';

interface AppProps {
  store: AppStore;
  services: Services;
}

export function App({ store, services }: AppProps): ReactElement | null {
  const areFontsReady = useAppFonts();
  useEffect(() => {
    if (areFontsReady) hideSplashScreen();
  }, [areFontsReady]);
  if (!areFontsReady) return null;

  return (
    <Provider store={store}>
      <ServicesContext value={services}>
        <PreferencesProvider>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <NavigationRoot>
              <AppNavigator />
              <AppEffects />
            </NavigationRoot>
            <PortalCookieCleaner />
            <ToastHost position="bottom" />
          </SafeAreaProvider>
        </PreferencesProvider>
      </ServicesContext>
    </Provider>
  );
}
