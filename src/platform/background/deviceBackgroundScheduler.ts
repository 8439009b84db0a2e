import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundScheduler } from './backgroundScheduler';

const SYNC_TASK_NAME = 'kajet-sync';

/** Call it while the bundle loads: the system starts the task without mounting the app. */
export function defineBackgroundSyncTask(runSync: () => Promise<unknown>): void {
  TaskManager.defineTask(SYNC_TASK_NAME, async () => {
    try {
      await runSync();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch {
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}

async function getRegisteredInterval(): Promise<number | null> {
  const tasks = await TaskManager.getRegisteredTasksAsync();
  return tasks.find((task) => task.taskName === SYNC_TASK_NAME)?.options.minimumInterval ?? null;
}

export const deviceBackgroundScheduler: BackgroundScheduler = {
  async setSyncInterval(intervalMinutes) {
    // Registering again would restart the interval at every launch.
    if ((await getRegisteredInterval()) === intervalMinutes) return;

    // registerTaskAsync ignores the options of a task that is already registered.
    await BackgroundTask.unregisterTaskAsync(SYNC_TASK_NAME);
    if (intervalMinutes === null) return;
    await BackgroundTask.registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: intervalMinutes });
  },
};
