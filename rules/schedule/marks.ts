import { daysOfMonth, type Month } from '@/rules/days';
import type { Day } from '@/types/plan';
import type { DayMark, Session } from '@/types/session';

import { plannedSession, sessionIdOf, sessionState, type Schedule } from './sessions';

const STRONGEST_FIRST: DayMark[] = ['missed', 'pending', 'done', 'skipped'];

/** The dot of each day that has sessions. Only this month's history is read. */
export function monthMarks(data: Schedule, month: Month, today: Day): Record<Day, DayMark> {
  const marks: Record<Day, DayMark> = {};
  const stored = data.history[month] ?? {};
  const add = (session: Session): void => {
    const [had, state] = [marks[session.date], sessionState(session, today)];
    if (!had || STRONGEST_FIRST.indexOf(state) < STRONGEST_FIRST.indexOf(had))
      marks[session.date] = state;
  };
  Object.values(stored).forEach(add);
  for (const day of daysOfMonth(month)) {
    for (const plan of data.plans) {
      const planned = !stored[sessionIdOf(plan.id, day)] && plannedSession(plan, day);
      if (!planned) continue;
      add(planned);
      // A pending session is the strongest mark that its day can have.
      break;
    }
  }
  return marks;
}
