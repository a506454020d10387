import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { createBackgroundTaskAdapter } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

const crashReporter = { recordError: jest.fn() };

function registerTask(runTask: () => Promise<void>) {
  void createBackgroundTaskAdapter(crashReporter).registerTask(runTask);
  const [taskName, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  return { taskName, executeTask: executeTask as () => Promise<number> };
}

test('defines the task synchronously and schedules it every 15 minutes', () => {
  const { taskName } = registerTask(jest.fn());

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('a completed run is a success', async () => {
  const { executeTask } = registerTask(() => Promise.resolve());

  expect(await executeTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
});

test('a rejected run is recorded and is a failure', async () => {
  const error = new Error('Keychain is locked');
  const { executeTask } = registerTask(() => Promise.reject(error));

  expect(await executeTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
  expect(crashReporter.recordError).toHaveBeenCalledWith(error);
});
