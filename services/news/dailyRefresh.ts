import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'refresh-news';
const DAY_MINUTES = 24 * 60;

defineTask(TASK, () => {
  // Required here, so that the parser stays out of start-up.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const feeds: typeof import('./feeds') = require('./feeds');
  return feeds.refreshDueFeeds().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed
  );
});

/** Where the system refuses, the feed still refreshes on opening. */
export function scheduleDailyRefresh(): void {
  registerTaskAsync(TASK, { minimumInterval: DAY_MINUTES }).catch(() => undefined);
}
