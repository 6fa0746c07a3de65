import { getCalendars } from 'expo-localization';

import { WEEKDAYS } from '@/rules/days';
import type { Weekday } from '@/types/plan';

/** The day on which the device starts its week; Monday if it does not say. */
export function readWeekStart(): Weekday {
  // The device counts from Sunday as 1.
  const first = getCalendars()[0]?.firstWeekday;
  return first ? WEEKDAYS[(first + 5) % 7] : 1;
}
