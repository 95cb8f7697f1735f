export interface CrashReporter {
  setDeviceId(deviceId: string): void;
  reportError(error: unknown): void;
}

/** Sentry is loaded and started only when a DSN is configured. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  const pendingReporter = dsn
    ? import('./sentryReporter').then(({ startSentry }) => startSentry(dsn))
    : undefined;
  return {
    setDeviceId: (deviceId) => void pendingReporter?.then((sentry) => sentry.setDeviceId(deviceId)),
    reportError: (error) => void pendingReporter?.then((sentry) => sentry.reportError(error)),
  };
}
