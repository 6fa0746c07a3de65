import type { UserData } from '@/types/userData';

import { planIdsOf } from './ids';
import type { PendingReminder, Reminder } from './types';

export interface ReminderChanges {
  cancel: string[];
  schedule: Reminder[];
}

export function reminderChanges(wanted: Reminder[], pending: PendingReminder[]): ReminderChanges {
  const isIn = (list: PendingReminder[], { id, fingerprint }: PendingReminder): boolean =>
    list.some((other) => other.id === id && other.fingerprint === fingerprint);
  return {
    cancel: pending.filter((reminder) => !isIn(wanted, reminder)).map(({ id }) => id),
    schedule: wanted.filter((reminder) => !isIn(pending, reminder)),
  };
}

/** Records on each plan what is pending for it. Returns the same data when that is already so. */
export function withNotificationIds(data: UserData, pendingIds: string[]): UserData {
  const plans = data.plans.map((plan) => {
    const notificationIds = pendingIds.filter((id) => planIdsOf(id).includes(plan.id)).sort();
    const isSame = notificationIds.join() === plan.notificationIds.join();
    return isSame ? plan : { ...plan, notificationIds };
  });
  return plans.every((plan, index) => plan === data.plans[index]) ? data : { ...data, plans };
}
