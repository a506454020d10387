import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { CrashReporterAdapter } from './crashReporter';

export interface BackgroundTaskAdapter {
  /**
   * Asks the system to call `runTask` periodically while the app is not in use. Call it while the entry module is
   * evaluated: a background launch mounts no component.
   */
  registerTask(runTask: () => Promise<void>): Promise<void>;
}

const TASK_NAME = 'crewday.sync';
const MINIMUM_INTERVAL_MINUTES = 15;

export function createBackgroundTaskAdapter(crashReporter: CrashReporterAdapter): BackgroundTaskAdapter {
  return {
    registerTask(runTask) {
      TaskManager.defineTask(TASK_NAME, async () => {
        try {
          await runTask();
          return BackgroundTask.BackgroundTaskResult.Success;
        } catch (error) {
          crashReporter.recordError(error);
          return BackgroundTask.BackgroundTaskResult.Failed;
        }
      });
      return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
    },
  };
}
