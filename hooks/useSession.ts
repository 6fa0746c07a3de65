import { useMemo } from 'react';

import { adapt } from '@/rules/routines/adapt';
import { lessonsBefore } from '@/rules/routines/course';
import { canMarkDone, findSession } from '@/rules/schedule/sessions';
import { CATALOGUE } from '@/services/catalogue';
import { COURSE, LESSONS, practiceNow } from '@/services/routines';
import { useToday } from '@/stores/today';
import { useUserData } from '@/stores/userData';
import type { Day, PlanItem } from '@/types/plan';
import type { RoutineItem } from '@/types/routine';
import type { Session } from '@/types/session';
import type { UserData } from '@/types/userData';

export interface OpenSession {
  session: Session;
  items: PlanItem[];
  canFinish: boolean;
}

function adaptedItems(items: RoutineItem[], { settings }: UserData): PlanItem[] {
  return adapt(items, settings.conditions, CATALOGUE).map(({ poseId, holdSec }, order) => ({
    poseId,
    order,
    holdSec,
  }));
}

function plannedItems(data: UserData, session: Session, today: Day): PlanItem[] | undefined {
  const plan = data.plans.find(({ id }) => id === session.planId);
  if (plan?.courseId !== COURSE.id) return plan?.items;
  const index = Math.min(lessonsBefore(data, plan, session.date, today), LESSONS.length - 1);
  return adaptedItems(LESSONS[index].items, data);
}

/** A plan's session, a day of the course, or a routine practised outside any plan. */
export function useSession(id: string): OpenSession | undefined {
  const data = useUserData((state) => state.data);
  const today = useToday();
  return useMemo(() => {
    const practice = practiceNow(id);
    const session = findSession(data, id) ?? practice?.session;
    if (!session) return undefined;
    const items = practice
      ? adaptedItems(practice.routine.items, data)
      : plannedItems(data, session, today);
    return items && { session, items, canFinish: canMarkDone(session, today) };
  }, [data, id, today]);
}
