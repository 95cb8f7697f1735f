import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

test('the task is defined synchronously and registered with a 15-minute interval', () => {
  createBackgroundTask().register(jest.fn());

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('Storage is full'))],
])('the system receives the result %s', async (expectedResult, runTask) => {
  await createBackgroundTask().register(runTask);

  const [, executeTask] = defineTask.mock.lastCall;
  expect(await executeTask()).toBe(BackgroundTaskResult[expectedResult]);
});
