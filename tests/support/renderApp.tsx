import { act, cleanupAsync, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { queryClient } from '@/services/queryClient';
import { useUserData } from '@/stores/userData';
import { resetStores } from '@/tests/setup/zustand';

interface LaunchOptions {
  /** Where the fake clock starts. By default it carries on from where it is. */
  now?: Date | string | number;
}

/** Moves the fake clock on, and lets saves, reminders and renders finish. */
export async function passTime(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/**
 * Launches the real routes, on fake timers, and resolves once stored data has been read.
 * Storage and scheduled reminders are kept, so a test may fill them first.
 */
export async function renderApp(url = '/', { now }: LaunchOptions = {}) {
  await cleanupAsync();
  resetStores();
  queryClient.clear();
  jest.useFakeTimers({ now: new Date(now ?? Date.now()) });
  const app = renderRouter('./app', { initialUrl: url });
  await passTime();
  await waitFor(() => expect(useUserData.getState().status).not.toBe('loading'));
  await passTime();
  return app;
}

/** Closes the app and launches it again: only what the phone stores survives. */
export async function restartApp(url = '/', options: LaunchOptions = {}) {
  await passTime();
  return renderApp(url, options);
}
