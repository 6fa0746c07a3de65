import { isDay } from '@/rules/days';
import { sessionIdOf } from '@/rules/schedule/sessions';
import type { ClockTime, Day } from '@/types/plan';
import type { Routine } from '@/types/routine';
import type { Session } from '@/types/session';

/** Practice outside a plan is stored with this and the routine's id in place of a plan's id. */
const PREFIX = 'routine-';

export const practiceIdOf = (routineId: string, day: Day): string =>
  sessionIdOf(PREFIX + routineId, day);

export const isUnplanned = (session: Session): boolean => session.planId.startsWith(PREFIX);

export interface Practice {
  routine: Routine;
  session: Session;
}

/** The routine that a session id names, with its session as it is before being stored. */
export function findPractice(
  routines: readonly Routine[],
  sessionId: string,
  time: ClockTime
): Practice | undefined {
  const date = sessionId.slice(sessionId.lastIndexOf('_') + 1);
  const routine = routines.find(({ id }) => practiceIdOf(id, date) === sessionId);
  if (!routine || !isDay(date)) return undefined;
  const session: Session = {
    id: sessionId,
    planId: PREFIX + routine.id,
    date,
    status: 'pending',
    completedAt: null,
    name: routine.name,
    time,
    itemCount: routine.items.length,
    durationSec: 0,
  };
  return { routine, session };
}
