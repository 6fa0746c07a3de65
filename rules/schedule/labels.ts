import { format } from 'date-fns/format';

import { momentOf, weekdayOf, WEEKDAYS, type Month } from '@/rules/days';
import type { Day, Weekday } from '@/types/plan';
import type { DayMark } from '@/types/session';

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

// Looked up, because the grid names 31 days at each turn of its page.
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' '
  );
const monthName = (dayOrMonth: string): string => MONTH_NAMES[Number(dayOrMonth.slice(5, 7)) - 1];

const SPOKEN_MARKS: Record<DayMark, string> = {
  done: 'practice done',
  pending: 'practice planned',
  missed: 'practice missed',
  skipped: 'practice skipped',
};

/** "Monday" */
export function weekdayName(weekday: Weekday): string {
  return WEEKDAY_NAMES[weekday - 1];
}

/** "Mon" */
export function shortWeekdayName(weekday: Weekday): string {
  return weekdayName(weekday).slice(0, 3);
}

/** "Mon, Wed, Fri" or "Every day" */
export function formatWeekdays(weekdays: readonly Weekday[]): string {
  const chosen = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  return chosen.length === WEEKDAYS.length ? 'Every day' : chosen.map(shortWeekdayName).join(', ');
}

/** "Wednesday 6 January" */
export function formatDay(day: Day): string {
  return `${weekdayName(weekdayOf(day))} ${Number(day.slice(8))} ${monthName(day)}`;
}

/** "Wed 6 Jan 2027" */
export function formatShortDay(day: Day): string {
  return format(momentOf(day), 'EEE d MMM yyyy');
}

/** "January 2027" */
export function formatMonth(month: Month): string {
  return `${monthName(month)} ${month.slice(0, 4)}`;
}

/** What a screen reader says for a day of the grid: its date, then what its dot shows. */
export function spokenDayLabel(day: Day, mark: DayMark | undefined, today: Day): string {
  const label = `${formatDay(day)}, ${mark ? SPOKEN_MARKS[mark] : 'no sessions'}`;
  return day === today ? `Today, ${label}` : label;
}
