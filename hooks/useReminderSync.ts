import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';

import { tappedSessionId } from '@/rules/reminders/ids';
import type { ReminderTap } from '@/rules/reminders/types';
import { reminderService } from '@/services/reminders';
import { syncReminders } from '@/stores/reminders';
import { watchToday } from '@/stores/today';
import { useUserData } from '@/stores/userData';

function openTapped(tap: ReminderTap): void {
  const sessionId = tappedSessionId(useUserData.getState().data, tap);
  router.navigate(sessionId ? `/session/${sessionId}` : '/calendar');
}

/** For the root layout: keeps reminders in line with the plans, and opens the one that is tapped. */
export function useReminderSync(): void {
  const isLoaded = useUserData((state) => state.status === 'ready');
  const navigation = useNavigationContainerRef();

  useEffect(() => {
    if (!isLoaded) return;
    void syncReminders();
    const stopWatchingToday = watchToday(syncReminders);
    const stopWatchingData = useUserData.subscribe(({ data }, { data: before }) => {
      const isAffected =
        data.plans !== before.plans ||
        data.history !== before.history ||
        data.settings !== before.settings;
      if (isAffected) void syncReminders();
    });
    return () => {
      stopWatchingToday();
      stopWatchingData();
    };
  }, [isLoaded]);

  useEffect(() => {
    if (!isLoaded) return;
    // The system keeps a cold start's tap until it is read, so it can wait for the navigator.
    if (navigation.isReady()) return reminderService.listen(openTapped);
    let stopListening: (() => void) | undefined;
    const stopWaiting = navigation.addListener('ready', () => {
      stopListening ??= reminderService.listen(openTapped);
    });
    return () => {
      stopWaiting();
      stopListening?.();
    };
  }, [isLoaded, navigation]);
}
