import { openReminderSettings, syncReminders, useReminders } from '@/stores/reminders';
import { useUserData } from '@/stores/userData';

import { useAttempt } from './useAttempt';

interface ReminderBlock {
  /** Why a plan's reminder would not ring, if it would not. */
  reason: 'unsupported' | 'switchedOff' | 'denied' | 'failed' | null;
  retry: () => void;
  openSystemSettings: () => void;
}

export function usePlanReminderBlock(): ReminderBlock {
  const attempt = useAttempt();
  const { permission, hasFailed } = useReminders();
  const isOn = useUserData((state) => state.data.settings.notificationsOn);
  const actions = {
    openSystemSettings: (): void => void attempt(openReminderSettings()),
    retry: (): void => void syncReminders(),
  };

  if (permission === 'unsupported' || permission === 'denied') {
    return { reason: permission, ...actions };
  }
  if (!isOn) return { reason: 'switchedOff', ...actions };
  return { reason: hasFailed ? 'failed' : null, ...actions };
}
