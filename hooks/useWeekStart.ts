import { useEffect, useState } from 'react';

import { readWeekStart } from '@/services/weekStart';
import { watchToday } from '@/stores/today';
import type { Weekday } from '@/types/plan';

/** Read again on each return to the app, since the user changes it in the system's settings. */
export function useWeekStart(): Weekday {
  const [weekStart, setWeekStart] = useState(readWeekStart);
  useEffect(() => watchToday(() => setWeekStart(readWeekStart())), []);
  return weekStart;
}
