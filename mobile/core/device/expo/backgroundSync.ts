import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { CrashReporter } from '../system';

const TASK_NAME = 'sync';
// The shortest interval that Android allows. Both systems may wait much longer.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must be called at module scope, because the system runs the task without mounting a view. */
export async function registerBackgroundSync(
  runSync: () => Promise<void>,
  crashReporter: CrashReporter,
): Promise<void> {
  defineTask(TASK_NAME, async () => {
    try {
      await runSync();
      return BackgroundTaskResult.Success;
    } catch (error) {
      crashReporter.reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });

  if ((await getStatusAsync()) === BackgroundTaskStatus.Available) {
    await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  }
}
