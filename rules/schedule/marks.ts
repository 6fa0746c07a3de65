import { daysOfMonth, type Month } from '@/rules/days';
import type { Day } from '@/types/plan';
import type { DayMark } from '@/types/session';

import { sessionsOn, sessionState, type Schedule } from './sessions';

const STRONGEST_FIRST: DayMark[] = ['missed', 'pending', 'done', 'skipped'];

/** The dot of each day that has sessions. Only this month's history is read. */
export function monthMarks(data: Schedule, month: Month, today: Day): Record<Day, DayMark> {
  const marks: Record<Day, DayMark> = {};
  for (const day of daysOfMonth(month)) {
    const states = sessionsOn(data, day).map((session) => sessionState(session, today));
    const mark = STRONGEST_FIRST.find((candidate) => states.includes(candidate));
    if (mark) marks[day] = mark;
  }
  return marks;
}
