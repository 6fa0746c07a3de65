import { addMonths, daysOfMonth, monthOf, type Month } from '@/rules/days';
import type { Day } from '@/types/plan';

import { sessionsOn, sessionState, type Schedule } from './sessions';

export interface Streak {
  days: number;
  /** False while earlier months may add to `days`. */
  complete: boolean;
}

/** What a month's result depends on besides its stored sessions, compared by identity. */
type Inputs = unknown[];

const countedMonths = new WeakMap<object, { inputs: Inputs; streak: Streak }>();

/**
 * Days with practice since the last day on which sessions were missed and none was done. Rest days,
 * skips, pauses and a today still to do neither add nor break. Reads at most `maxMonths` months.
 */
export function streakOf(data: Schedule, today: Day, maxMonths = Infinity): Streak {
  const first = firstMonth(data, today);
  let days = 0;
  let month = monthOf(today);
  for (let count = 0; month >= first; count++) {
    if (count === maxMonths) return { days, complete: false };
    const part = rememberedMonth(data, month, today);
    days += part.days;
    if (part.complete) break;
    month = addMonths(month, -1);
  }
  return { days, complete: true };
}

function firstMonth({ history }: Schedule, today: Day): Month {
  return Object.keys(history).sort()[0] ?? monthOf(today);
}

/** A tick replaces only its own month, so the others are not read again. */
function rememberedMonth(data: Schedule, month: Month, today: Day): Streak {
  const stored = data.history[month];
  if (!stored) return countMonth(data, month, today);
  // An edit applies from today, so it leaves the versions of earlier months as they were.
  const versions = data.plans.flatMap((plan) =>
    plan.versions.filter(({ from }) => monthOf(from) <= month)
  );
  const inputs = [month === monthOf(today) && today, ...versions];
  const known = countedMonths.get(stored);
  if (known && areSame(known.inputs, inputs)) return known.streak;
  const streak = countMonth(data, month, today);
  countedMonths.set(stored, { inputs, streak });
  return streak;
}

function areSame(a: Inputs, b: Inputs): boolean {
  return a.length === b.length && a.every((input, index) => input === b[index]);
}

function countMonth(data: Schedule, month: Month, today: Day): Streak {
  // A stored month sits behind a proxy, which is slow to list once for each of its days.
  const schedule = { plans: data.plans, history: { [month]: { ...data.history[month] } } };
  const done = Object.values(schedule.history[month]).filter(({ status }) => status === 'done');
  const practised = new Set(done.map(({ date }) => date));
  const hasMiss = (day: Day): boolean =>
    sessionsOn(schedule, day).some((one) => sessionState(one, today) === 'missed');
  let days = 0;
  for (const day of daysOfMonth(month).reverse()) {
    if (day > today) continue;
    if (practised.has(day)) days++;
    else if (hasMiss(day)) return { days, complete: true };
  }
  return { days, complete: false };
}
