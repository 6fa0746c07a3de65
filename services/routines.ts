import { COURSE } from '@/data/course';
import { ROUTINES } from '@/data/routines';
import { clockTimeOf } from '@/rules/days';
import { adapt } from '@/rules/routines/adapt';
import { lessonsBefore, lessonsOf } from '@/rules/routines/course';
import { findPractice, type Practice } from '@/rules/routines/practice';
import type { Schedule } from '@/rules/schedule/sessions';
import { estimateSeconds } from '@/rules/session/duration';
import type { Day, Plan, PlanItem } from '@/types/plan';
import type { Condition } from '@/types/pose';
import type { RoutineItem } from '@/types/routine';
import type { Session } from '@/types/session';
import type { UserData } from '@/types/userData';

import { CATALOGUE, findPose } from './catalogue';

export { COURSE, ROUTINES };

export const LESSONS = lessonsOf(COURSE, findPose);

/** Practice outside a plan takes its time of day from the clock. */
export const practiceNow = (sessionId: string): Practice | undefined =>
  findPractice(ROUTINES, sessionId, clockTimeOf(new Date()));

function lessonItems(data: Schedule, plan: Plan, day: Day, today: Day): RoutineItem[] {
  return LESSONS[Math.min(lessonsBefore(data, plan, day, today), LESSONS.length - 1)].items;
}

/** What a session plays: its plan's poses, or the adapted routine or lesson of the course. */
export function itemsOfSession(
  data: Schedule,
  session: Session,
  conditions: readonly Condition[],
  today: Day
): PlanItem[] | undefined {
  const plan = data.plans.find(({ id }) => id === session.planId);
  if (plan && plan.courseId !== COURSE.id) return plan.items;
  const items = plan
    ? lessonItems(data, plan, session.date, today)
    : practiceNow(session.id)?.routine.items;
  return (
    items &&
    adapt(items, conditions, CATALOGUE).map(({ poseId, holdSec }, order) => ({
      poseId,
      order,
      holdSec,
    }))
  );
}

export function secondsOfSession(data: UserData, session: Session, today: Day): number {
  const { settings } = data;
  return estimateSeconds(
    itemsOfSession(data, session, settings.conditions, today) ?? [],
    findPose,
    settings
  );
}
