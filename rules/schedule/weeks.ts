import { format } from 'date-fns/format';

import { addDays, momentOf, monthOf, weekdayOnOrAfter, WEEKDAYS } from '@/rules/days';
import type { Day, Weekday } from '@/types/plan';
import type { Session } from '@/types/session';
import { counted } from '@/utils/plural';

import type { Schedule } from './sessions';

const WEEKS_SHOWN = 6;

export interface PracticeWeek {
  start: Day;
  minutes: number;
}

export function weekdaysFrom(first: Weekday): Weekday[] {
  return [...WEEKDAYS.slice(first - 1), ...WEEKDAYS.slice(0, first - 1)];
}

/** The latest weeks, oldest first. `estimate` gives the seconds of a session that has none. */
export function practiceWeeks(
  history: Schedule['history'],
  today: Day,
  weekStart: Weekday,
  estimate: (session: Session) => number
): PracticeWeek[] {
  const thisWeek = weekdayOnOrAfter(addDays(today, -6), weekStart);
  const starts = Array.from({ length: WEEKS_SHOWN }, (_, index) =>
    addDays(thisWeek, 7 * (index + 1 - WEEKS_SHOWN))
  );
  const done = [...new Set([...starts, addDays(thisWeek, 6)].map(monthOf))]
    .flatMap((month) => Object.values(history[month] ?? {}))
    .filter(({ status }) => status === 'done');
  return starts.map((start) => {
    const end = addDays(start, 6);
    const seconds = done
      .filter(({ date }) => date >= start && date <= end)
      .reduce((sum, session) => sum + (session.durationSec || estimate(session)), 0);
    // A week with any practice never reads as zero.
    return { start, minutes: seconds > 0 ? Math.max(1, Math.round(seconds / 60)) : 0 };
  });
}

/** "4 Jan" */
export function formatWeek({ start }: PracticeWeek): string {
  return format(momentOf(start), 'd MMM');
}

/** "Week of 4 January, 25 minutes" */
export function spokenWeekLabel({ start, minutes }: PracticeWeek, isCurrent: boolean): string {
  const name = isCurrent ? 'This week' : `Week of ${format(momentOf(start), 'd MMMM')}`;
  return `${name}, ${counted(minutes, 'minute')}`;
}
