import { MINUTE_MS } from '@fairlead/domain/common/calendar';
import type { BackgroundTask } from './backgroundTask';

/** Browsers run the timers of a hidden tab about once a minute, and nothing for a closed one. */
export function createBackgroundTask(): BackgroundTask {
  return {
    register(runTask) {
      setInterval(() => void runTask(), MINUTE_MS);
      return Promise.resolve();
    },
  };
}
