import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** The system's schedule for the one background task. Both calls are idempotent. */
export interface BackgroundTask {
  register(): Promise<void>;
  unregister(): Promise<void>;
}

/** Installed apps are registered under this name. */
const TASK_NAME = 'background-refresh';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it at the entry point's top level: a headless launch renders no component. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const deviceBackgroundTask: BackgroundTask = {
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
