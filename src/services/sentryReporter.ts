import {
  captureException,
  init,
  setUser,
  type ErrorEvent,
  type Exception,
} from '@sentry/react-native';
import type { CrashReporter } from './crashReporter';

const SCRIPT_FILE_PATTERN = /\.(js|bundle|jsbundle)$/;

/** An error's message can quote any input, and a frame without a script names the page's URL. */
function redactException({ type, mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames?.filter(({ filename = '' }) =>
    SCRIPT_FILE_PATTERN.test(filename),
  );
  return { type, mechanism, stacktrace: frames && { frames } };
}

function redactEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    message: undefined,
    request: undefined,
    transaction: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

export function startSentry(dsn: string): CrashReporter {
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold request URLs. Native reports skip beforeSend, but they obey this limit.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
    beforeSend: redactEvent,
  });
  return {
    setDeviceId: (deviceId) => setUser({ id: deviceId }),
    reportError: (error) => captureException(error),
  };
}
