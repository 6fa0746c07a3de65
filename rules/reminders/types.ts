import type { ClockTime, Day } from '@/types/plan';

export type ReminderPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** A moment at which sessions want a reminder, before it has an id and a text. */
export interface Slot {
  /** The first day it rings. */
  day: Day;
  time: ClockTime;
  isWeekly: boolean;
  /** Several when merged; none for the request to open the app. */
  sessions: { planId: string; name: string; itemCount: number }[];
}

export interface Reminder {
  /** Derived from the moment and the plans, so that no launch can schedule it twice. */
  id: string;
  /** Changes whenever a pending reminder with this id has to be replaced. */
  fingerprint: string;
  /** The first day it rings. */
  day: Day;
  time: ClockTime;
  isWeekly: boolean;
  planIds: string[];
  text: string;
}

export type PendingReminder = Pick<Reminder, 'id' | 'fingerprint'>;

export interface ReminderTap {
  reminderId: string;
  rangAt: Date;
}

/** The phone's notifications, as the app needs them. */
export interface ReminderService {
  readPermission(): Promise<ReminderPermission>;
  askPermission(): Promise<ReminderPermission>;
  listPending(): Promise<PendingReminder[]>;
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Shows reminders while the app is open and reports each tap once, a cold start's included. */
  listen(onTap: (tap: ReminderTap) => void): () => void;
  openSettings(): Promise<void>;
}
