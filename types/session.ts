import type { ClockTime, Day } from './plan';

export type SessionStatus = 'pending' | 'done' | 'skipped';

/** Generated from a plan for a day, and stored only once its status changes. */
export interface Session {
  /** `<planId>_<date>` */
  id: string;
  planId: string;
  date: Day;
  status: SessionStatus;
  completedAt: string | null;
  name: string;
  time: ClockTime;
  itemCount: number;
  /** Time practised; 0 until the session is done. */
  durationSec: number;
}

/** What the user sees: a pending session on a past day shows as missed. */
export type SessionState = SessionStatus | 'missed';

export type DayMark = 'done' | 'pending' | 'missed' | 'skipped';
