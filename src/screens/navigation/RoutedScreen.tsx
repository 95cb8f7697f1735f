import type { ParamListBase, RouteProp } from '@react-navigation/native';
import { Suspense, use, useEffect, type ComponentType, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { useServices } from '../../store/hooks';
import DashboardScreen from '../DashboardScreen';
import type * as LazyScreens from './lazyScreens';
import { Screen } from './Screen';

const PRELOAD_DELAY_MS = 300;

interface RoutedScreenProps {
  route: RouteProp<ParamListBase>;
}

let lazyScreens: typeof LazyScreens | undefined;
let pendingImport: Promise<typeof LazyScreens> | undefined;

function importLazyScreens(): Promise<typeof LazyScreens> {
  pendingImport ??= import('./lazyScreens').then((screens) => (lazyScreens = screens));
  return pendingImport;
}

function resetFailedImport(): void {
  pendingImport = undefined;
}

/** The PWA downloads the other screens once the Dashboard is drawn, so they open without a wait. */
export function usePreloadedScreens(): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const timer = setTimeout(
      () => void importLazyScreens().catch(resetFailedImport),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);
}

function LazyScreen({ route }: RoutedScreenProps): ReactElement {
  // Suspending, even on a settled promise, would show the spinner for at least 300 ms.
  const screens = lazyScreens ?? use(importLazyScreens());
  const Component = screens[route.name as keyof typeof screens] as ComponentType<RoutedScreenProps>;
  return <Component route={route} />;
}

function CrashedScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen title="Something went wrong">
      <EmptyState
        icon="warning-outline"
        message="This screen could not be shown. Your saved data is safe."
      >
        <Button variant="tinted" icon="refresh" label="Try again" onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}

/** Shows the screen of a route. After a crash the header and tab bar stay, so there is a way back. */
export function RoutedScreen({ route }: RoutedScreenProps): ReactElement {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashedScreen}
      onError={(error) => crashReporter.reportError(error)}
      onReset={resetFailedImport}
    >
      <Suspense fallback={<LoadingState />}>
        {route.name === 'Dashboard' ? <DashboardScreen /> : <LazyScreen route={route} />}
      </Suspense>
    </ErrorBoundary>
  );
}
