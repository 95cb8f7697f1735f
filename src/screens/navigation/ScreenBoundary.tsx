import { Suspense, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/Button';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { useServices } from '../../store/hooks';
import { Screen } from './Screen';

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

/** Confines a crash to one screen. The header and the tab bar stay, so there is a way back. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashedScreen}
      onError={(error) => crashReporter.reportError(error)}
    >
      <Suspense fallback={<LoadingState />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
