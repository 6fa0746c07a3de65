import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { dayOf, msUntilTomorrow } from '@/rules/days';
import type { Day } from '@/types/plan';

const readToday = (): Day => dayOf(new Date());

/** Calls back at each midnight and on each return to the app, since timers sleep with it. */
export function watchToday(onCheck: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const waitForMidnight = (): void => {
    timer = setTimeout(check, Math.max(msUntilTomorrow(new Date()), 1000));
  };
  const check = (): void => {
    clearTimeout(timer);
    waitForMidnight();
    onCheck();
  };
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') check();
  });
  waitForMidnight();
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

/** Today's date. The clock is the store, so a screen never starts from a stale copy. */
export function useToday(): Day {
  return useSyncExternalStore(watchToday, readToday);
}
