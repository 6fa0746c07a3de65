import { startTransition, useCallback, useEffect, useMemo, useState } from 'react';

import { outlookOn, type Outlook } from '@/rules/schedule/outlook';
import { streakOf, type Streak } from '@/rules/schedule/streak';
import { practiceWeeks, type PracticeWeek } from '@/rules/schedule/weeks';
import { secondsOfSession } from '@/services/routines';
import type { Day } from '@/types/plan';
import type { Session } from '@/types/session';

import { useUnhurriedData } from './useUnhurriedData';
import { useWeekStart } from './useWeekStart';

/** The seconds that a session takes to play. */
export function useEstimate(today: Day): (session: Session) => number {
  const data = useUnhurriedData();
  return useCallback((session) => secondsOfSession(data, session, today), [data, today]);
}

export function useOutlook(today: Day): Outlook {
  const schedule = useUnhurriedData();
  return useMemo(() => outlookOn(schedule, today), [schedule, today]);
}

/** A long streak is counted a month at a time, so that years of history never block a tap. */
export function useStreak(today: Day): Streak {
  const schedule = useUnhurriedData();
  const [months, setMonths] = useState(2);
  const streak = useMemo(() => streakOf(schedule, today, months), [schedule, today, months]);
  useEffect(() => {
    if (streak.complete) return;
    const timer = setTimeout(() => startTransition(() => setMonths(months + 1)));
    return () => clearTimeout(timer);
  }, [streak.complete, months]);
  return streak;
}

export function usePracticeWeeks(today: Day): PracticeWeek[] {
  const { history } = useUnhurriedData();
  const weekStart = useWeekStart();
  const estimate = useEstimate(today);
  return useMemo(
    () => practiceWeeks(history, today, weekStart, estimate),
    [history, today, weekStart, estimate]
  );
}
