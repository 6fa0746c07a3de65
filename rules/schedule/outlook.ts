import { addDays, monthOf } from '@/rules/days';
import type { Day, Plan } from '@/types/plan';
import type { Session } from '@/types/session';

import { formatDay, formatShortDay } from './labels';
import { plannedSession, sessionsOn, type Schedule } from './sessions';

export interface Outlook {
  /** Today's first session that is still to do. */
  current: Session | undefined;
  /** The one after it, today or later. */
  next: Session | undefined;
  practised: boolean;
}

const isToDo = (session: Session): boolean => session.status === 'pending';

export function outlookOn(data: Schedule, today: Day): Outlook {
  const sessions = sessionsOn(data, today);
  const [current, later] = sessions.filter(isToDo);
  return {
    current,
    next: later ?? firstToDoFrom(data, addDays(today, 1)),
    practised: sessions.some(({ status }) => status === 'done'),
  };
}

/** "today at 19:00", "tomorrow at 07:00" or "Friday 8 January at 07:00" */
export function formatWhen({ date, time }: Session, today: Day): string {
  if (date === today) return `today at ${time}`;
  if (date === addDays(today, 1)) return `tomorrow at ${time}`;
  return `${date < addDays(today, 180) ? formatDay(date) : formatShortDay(date)} at ${time}`;
}

function firstToDoFrom(data: Schedule, from: Day): Session | undefined {
  const [day] = data.plans.flatMap((plan) => firstOpenDay(data, plan, from) ?? []).sort();
  return day ? sessionsOn(data, day).find(isToDo) : undefined;
}

function firstOpenDay({ history }: Schedule, plan: Plan, from: Day): Day | undefined {
  const latest = plan.versions[plan.versions.length - 1];
  if (!latest?.active || latest.weekdays.length === 0) return undefined;
  const { startDate, endDate } = latest;
  let day = startDate > from ? startDate : from;
  for (; endDate === null || day <= endDate; day = addDays(day, 1)) {
    const planned = plannedSession(plan, day);
    if (planned && isToDo(history[monthOf(day)]?.[planned.id] ?? planned)) return day;
  }
  return undefined;
}
