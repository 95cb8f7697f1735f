import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'background-check';
/** The shortest interval that Android accepts. Both systems may wait much longer. */
const MINIMUM_INTERVAL_MINUTES = 15;

export interface BackgroundTask {
  /** Call while the entry module loads: the system may start the app with no component mounted. */
  register(runTask: () => Promise<void>): Promise<void>;
}

export function createBackgroundTask(): BackgroundTask {
  return {
    register(runTask) {
      defineTask(TASK_NAME, async () => {
        try {
          await runTask();
          return BackgroundTaskResult.Success;
        } catch {
          return BackgroundTaskResult.Failed;
        }
      });
      return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    },
  };
}
