import { openReminderSettings, useReminders } from '@/stores/reminders';
import { useUserData } from '@/stores/userData';

import { useAttempt } from './useAttempt';

interface ReminderBlock {
  /** Why a plan's reminder would not ring, if it would not. */
  reason: 'unsupported' | 'switchedOff' | 'denied' | null;
  openSystemSettings: () => void;
}

export function usePlanReminderBlock(): ReminderBlock {
  const attempt = useAttempt();
  const permission = useReminders((state) => state.permission);
  const isOn = useUserData((state) => state.data.settings.notificationsOn);
  const openSystemSettings = (): void => void attempt(openReminderSettings());

  if (permission === 'unsupported' || permission === 'denied') {
    return { reason: permission, openSystemSettings };
  }
  return { reason: isOn ? null : 'switchedOff', openSystemSettings };
}
