import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { BackgroundSync } from "src/services/backgroundSync/BackgroundSync";

const TASK_NAME = "sync";
const MINIMUM_INTERVAL_MINUTES = 60;

/** Must be called while the entry point is evaluated: a background launch may mount no component. */
export function defineBackgroundSyncTask(runSync: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    await runSync();
    return BackgroundTaskResult.Success;
  });
}

export const deviceBackgroundSync: BackgroundSync = {
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
