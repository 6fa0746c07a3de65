import { addDays, dayOf, weekdayOf, weekdayOnOrAfter, WEEKDAYS } from '@/rules/days';
import { findSession, sessionIdOf, type Schedule } from '@/rules/schedule/sessions';

import type { Reminder, ReminderTap } from './types';

/** `<weekday or day>|<time>|<plan id>|…` */
export function reminderId(reminder: Omit<Reminder, 'id' | 'fingerprint' | 'text'>): string {
  const { day, time, isWeekly, planIds } = reminder;
  return [isWeekly ? weekdayOf(day) : day, time, ...planIds].join('|');
}

export function planIdsOf(id: string): string[] {
  return id.split('|').slice(2);
}

/** The session that a tapped reminder announced, if it was just one and it still exists. */
export function tappedSessionId(data: Schedule, tap: ReminderTap): string | undefined {
  const planIds = planIdsOf(tap.reminderId);
  if (planIds.length !== 1) return undefined;

  const [when] = tap.reminderId.split('|');
  const weekday = WEEKDAYS.find((candidate) => String(candidate) === when);
  // Android may ring late, past midnight, so look back for the reminder's own weekday.
  const day = weekday ? weekdayOnOrAfter(addDays(dayOf(tap.rangAt), -5), weekday) : when;
  return findSession(data, sessionIdOf(planIds[0], day))?.id;
}
