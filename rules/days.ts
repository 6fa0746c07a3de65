import type { ClockTime, Day, Weekday } from '@/types/plan';

/** A calendar month, `YYYY-MM`. */
export type Month = string;

export const WEEKDAYS: readonly Weekday[] = [1, 2, 3, 4, 5, 6, 7];

const DAY_MS = 86_400_000;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

// Arithmetic runs in UTC, where every day has 24 hours, so no zone can move or drop one.
const toUtcMs = (day: Day): number => Date.parse(`${day}T00:00:00Z`);
const fromUtcMs = (ms: number): Day => new Date(ms).toISOString().slice(0, 10);

export function isDay(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const ms = toUtcMs(text);
  return !Number.isNaN(ms) && fromUtcMs(ms) === text;
}

export function isClockTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

/** The day that the user's wall calendar shows at a moment. */
export function dayOf(moment: Date): Day {
  const year = String(moment.getFullYear()).padStart(4, '0');
  return `${year}-${twoDigits(moment.getMonth() + 1)}-${twoDigits(moment.getDate())}`;
}

export function clockTimeOf(moment: Date): ClockTime {
  return `${twoDigits(moment.getHours())}:${twoDigits(moment.getMinutes())}`;
}

/** When the user's clock shows `time` on `day`. Noon, the default, exists on every day. */
export function momentOf(day: Day, time: ClockTime = '12:00'): Date {
  const [year, month, date] = day.split('-').map(Number);
  const [hour, minute] = time.split(':').map(Number);
  return new Date(year, month - 1, date, hour, minute);
}

export function addDays(day: Day, count: number): Day {
  return fromUtcMs(toUtcMs(day) + count * DAY_MS);
}

export function weekdayOf(day: Day): Weekday {
  return WEEKDAYS[(new Date(toUtcMs(day)).getUTCDay() + 6) % 7];
}

/** The first day with this weekday, counting from `day` itself. */
export function weekdayOnOrAfter(day: Day, weekday: Weekday): Day {
  return addDays(day, (weekday - weekdayOf(day) + 7) % 7);
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, count: number): Month {
  const [year, monthNumber] = month.split('-').map(Number);
  return monthOf(fromUtcMs(Date.UTC(year, monthNumber - 1 + count)));
}

export function daysOfMonth(month: Month): Day[] {
  const [year, monthNumber] = month.split('-').map(Number);
  const length = new Date(Date.UTC(year, monthNumber, 0)).getUTCDate();
  return Array.from({ length }, (_, index) => `${month}-${twoDigits(index + 1)}`);
}

export function msUntilTomorrow(now: Date): number {
  return momentOf(addDays(dayOf(now), 1), '00:00').getTime() - now.getTime();
}
