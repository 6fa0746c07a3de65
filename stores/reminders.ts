import { create } from 'zustand';

import { reminderChanges, withNotificationIds } from '@/rules/reminders/reconcile';
import type { ReminderPermission } from '@/rules/reminders/types';
import { wantedReminders, wantsReminders } from '@/rules/reminders/wanted';
import { reminderService } from '@/services/reminders';

import { changeUserData, useUserData } from './userData';

export interface RemindersState {
  permission: ReminderPermission;
  /** The system refused part of the last run. The next launch, return or change tries again. */
  hasFailed: boolean;
}

export const useReminders = create<RemindersState>(() => ({
  permission: 'undetermined',
  hasFailed: false,
}));

let queue: Promise<void> = Promise.resolve();
let isQueued = false;

/** Brings the system's pending reminders in line with the plans. One run at a time; never rejects. */
export function syncReminders(): Promise<void> {
  if (isQueued) return queue;
  isQueued = true;
  queue = queue.then(async () => {
    isQueued = false;
    const succeeded = await reconcile().catch(() => false);
    useReminders.setState({ hasFailed: !succeeded });
  });
  return queue;
}

export function openReminderSettings(): Promise<void> {
  return reminderService.openSettings();
}

async function reconcile(): Promise<boolean> {
  if (useUserData.getState().status !== 'ready') return true;
  const permission = await settlePermission(wantsReminders(useUserData.getState().data));
  useReminders.setState({ permission });
  if (permission === 'unsupported') return true;

  const pending = await reminderService.listPending();
  const wanted = wantedReminders(useUserData.getState().data, permission, new Date());
  const { cancel, schedule } = reminderChanges(wanted, pending);
  // Cancelling first keeps the count under the system's limit throughout.
  const outcomes = [
    ...(await Promise.allSettled(cancel.map((id) => reminderService.cancel(id)))),
    ...(await Promise.allSettled(schedule.map((reminder) => reminderService.schedule(reminder)))),
  ];
  await recordPendingIds();
  return outcomes.every((outcome) => outcome.status === 'fulfilled');
}

/** Asks once, when a reminder is first wanted. After a refusal only the system's settings help. */
async function settlePermission(isWanted: boolean): Promise<ReminderPermission> {
  const permission = await reminderService.readPermission();
  return isWanted && permission === 'undetermined' ? reminderService.askPermission() : permission;
}

/** The write starts one more run, which finds nothing to change and so writes nothing. */
async function recordPendingIds(): Promise<void> {
  const ids = (await reminderService.listPending()).map(({ id }) => id);
  const { data } = useUserData.getState();
  if (withNotificationIds(data, ids) === data) return;
  // The ids are a record only: reminders ring without it, and the next run writes it again.
  await changeUserData((latest) => withNotificationIds(latest, ids)).catch(() => undefined);
}
