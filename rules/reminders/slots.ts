import { addDays, dayOf, momentOf, monthOf, weekdayOf, weekdayOnOrAfter } from '@/rules/days';
import { plannedSession, sessionIdOf, type Schedule } from '@/rules/schedule/sessions';
import type { Day, Plan } from '@/types/plan';
import type { Session } from '@/types/session';

import type { Slot } from './types';

/** The weekdays on which a weekly trigger would be right every time from now on. */
export function weeklySlots(data: Schedule, plan: Plan, now: Date): Slot[] {
  const version = plan.versions[plan.versions.length - 1];
  if (!version?.active || version.endDate !== null) return [];

  const today = dayOf(now);
  const time = version.reminderTime;
  const firstDay = momentOf(today, time) > now ? today : addDays(today, 1);
  const exceptions = storedSessions(data, plan, firstDay).map(({ date }) => weekdayOf(date));
  const sessions = [{ planId: plan.id, name: version.name, itemCount: version.itemCount }];
  return version.weekdays
    .filter((weekday) => !exceptions.includes(weekday))
    .map((weekday) => weekdayOnOrAfter(firstDay, weekday))
    .filter((day) => day >= version.startDate && day >= version.from)
    .map((day) => ({ day, time, isWeekly: true, sessions }));
}

/** The plan's soonest pending sessions that none of its weekly slots announces, up to `limit`. */
export function datedSlots(
  data: Schedule,
  plan: Plan,
  { weekly, now, limit }: { weekly: Slot[]; now: Date; limit: number }
): Slot[] {
  const today = dayOf(now);
  const sessions = storedSessions(data, plan, today).filter(({ status }) => status === 'pending');
  for (const day of daysLeftByWeekly(plan, weekly, today)) {
    if (data.history[monthOf(day)]?.[sessionIdOf(plan.id, day)]) continue;
    const session = plannedSession(plan, day);
    if (session) sessions.push(session);
    // One more than the limit, because today's time may have passed.
    if (sessions.length > limit) break;
  }
  return sessions
    .filter(({ date, time }) => momentOf(date, time) > now)
    .map(({ date, time, planId, name, itemCount }) => ({
      day: date,
      time,
      isWeekly: false,
      sessions: [{ planId, name, itemCount }],
    }));
}

/** In date order, and endless for a plan with no end date. */
function* daysLeftByWeekly(plan: Plan, weekly: Slot[], today: Day): Generator<Day> {
  for (const [index, version] of plan.versions.entries()) {
    const next = plan.versions[index + 1];
    const weekdays = version.weekdays.filter(
      (weekday) => next || !weekly.some((slot) => weekdayOf(slot.day) === weekday)
    );
    if (!version.active || weekdays.length === 0 || (next && next.from <= today)) continue;

    const isInForce = (day: Day): boolean =>
      (!next || day < next.from) && (version.endDate === null || day <= version.endDate);
    const [, , firstDay] = [today, version.from, version.startDate].sort();
    let week = weekdays.map((weekday) => weekdayOnOrAfter(firstDay, weekday)).sort();
    for (; isInForce(week[0]); week = week.map((day) => addDays(day, 7))) {
      yield* week.filter(isInForce);
    }
  }
}

function storedSessions(data: Schedule, plan: Plan, firstDay: Day): Session[] {
  return Object.keys(data.history)
    .filter((month) => month >= monthOf(firstDay))
    .flatMap((month) => Object.values(data.history[month]))
    .filter((session) => session.planId === plan.id && session.date >= firstDay);
}
