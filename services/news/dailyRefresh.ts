import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { refreshDueFeeds } from './feeds';

const TASK = 'refresh-news';
const DAY_MINUTES = 24 * 60;

defineTask(TASK, () =>
  refreshDueFeeds().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed
  )
);

/** Where the system refuses, the feed still refreshes on opening. */
export function scheduleDailyRefresh(): void {
  registerTaskAsync(TASK, { minimumInterval: DAY_MINUTES }).catch(() => undefined);
}
