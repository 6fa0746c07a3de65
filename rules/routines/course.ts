import { addDays, weekdayOf } from '@/rules/days';
import { MIN_HOLD_SEC } from '@/rules/plans/limits';
import { findSession, sessionIdOf, type Schedule } from '@/rules/schedule/sessions';
import type { Day, Plan, Weekday } from '@/types/plan';
import type { Pose } from '@/types/pose';
import type { Course, Lesson } from '@/types/routine';

/** Bounds the walk over coming days, whatever date a link or an edit names. */
const LOOK_AHEAD_DAYS = 366;

export function lessonsOf(course: Course, findPose: (id: string) => Pose | undefined): Lesson[] {
  return course.weeks.flatMap(({ focus, effort, lessons }) =>
    lessons.map(({ name, poseIds }) => ({
      name,
      focus,
      items: poseIds
        .flatMap((id) => findPose(id) ?? [])
        .map((pose) => {
          const holdSec = Math.round((pose.defaultHoldSec * effort) / 5) * 5;
          return {
            poseId: pose.id,
            holdSec: Math.min(Math.max(holdSec, MIN_HOLD_SEC), pose.suggestedMaxHoldSec),
          };
        }),
    }))
  );
}

/**
 * How many lessons come before a day: those done, and those still planned from today on.
 * A missed, skipped or paused day therefore repeats its lesson and moves nobody ahead.
 */
export function lessonsBefore(data: Schedule, plan: Plan, day: Day, today: Day): number {
  let count = Object.values(data.history)
    .flatMap((month) => Object.values(month))
    .filter(
      ({ planId, status, date }) => planId === plan.id && status === 'done' && date < day
    ).length;
  for (let ahead = 0; ahead < LOOK_AHEAD_DAYS && addDays(today, ahead) < day; ahead++) {
    const session = findSession(data, sessionIdOf(plan.id, addDays(today, ahead)));
    if (session?.status === 'pending') count++;
  }
  return count;
}

/** The day of the last of `count` sessions on these weekdays, counting from `from` itself. */
export function dayOfLastSession(from: Day, weekdays: readonly Weekday[], count: number): Day {
  const days = Array.from({ length: count * 7 }, (_, index) => addDays(from, index));
  return days.filter((day) => weekdays.includes(weekdayOf(day)))[count - 1] ?? from;
}

/** A later end date, when missed days leave a running plan too short for all its lessons. */
export function endDateToFinish(
  data: Schedule,
  plan: Plan,
  lessonCount: number,
  today: Day
): Day | undefined {
  if (plan.endDate === null || !plan.active) return undefined;
  const afterEnd = addDays(plan.endDate, 1);
  const from = afterEnd > today ? afterEnd : today;
  const left = lessonCount - lessonsBefore(data, plan, from, today);
  return left > 0 ? dayOfLastSession(from, plan.weekdays, left) : undefined;
}
