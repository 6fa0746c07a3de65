import { useCallback, useEffect, useMemo, useState } from 'react';

import { outlookOn, type Outlook } from '@/rules/schedule/outlook';
import type { Schedule } from '@/rules/schedule/sessions';
import { streakOf, type Streak } from '@/rules/schedule/streak';
import { practiceWeeks, type PracticeWeek } from '@/rules/schedule/weeks';
import { estimateSeconds } from '@/rules/session/duration';
import { itemsOfSession } from '@/services/routines';
import { useToday } from '@/stores/today';
import { useUserData } from '@/stores/userData';
import type { Day } from '@/types/plan';
import type { Session } from '@/types/session';

import { usePoseFinder } from './useCatalogue';
import { useConditions } from './useConditions';
import { useSetting } from './useSetting';
import { useWeekStart } from './useWeekStart';

export function useSchedule(): Schedule {
  const plans = useUserData(({ data }) => data.plans);
  const history = useUserData(({ data }) => data.history);
  return useMemo(() => ({ plans, history }), [plans, history]);
}

/** The seconds that a session takes to play. */
export function useEstimate(): (session: Session) => number {
  const schedule = useSchedule();
  const conditions = useConditions();
  const today = useToday();
  const [voice] = useSetting('voice');
  const findPose = usePoseFinder();
  return useCallback(
    (session) =>
      estimateSeconds(itemsOfSession(schedule, session, conditions, today) ?? [], findPose, voice),
    [schedule, conditions, today, findPose, voice]
  );
}

export function useOutlook(today: Day): Outlook {
  const schedule = useSchedule();
  return useMemo(() => outlookOn(schedule, today), [schedule, today]);
}

/** A long streak is counted a month at a time, so that years of history never block a tap. */
export function useStreak(today: Day): Streak {
  const schedule = useSchedule();
  const [months, setMonths] = useState(2);
  const streak = useMemo(() => streakOf(schedule, today, months), [schedule, today, months]);
  useEffect(() => {
    if (streak.complete) return;
    const timer = setTimeout(() => setMonths(months + 1));
    return () => clearTimeout(timer);
  }, [streak.complete, months]);
  return streak;
}

export function usePracticeWeeks(today: Day): PracticeWeek[] {
  const { history } = useSchedule();
  const weekStart = useWeekStart();
  const estimate = useEstimate();
  return useMemo(
    () => practiceWeeks(history, today, weekStart, estimate),
    [history, today, weekStart, estimate]
  );
}
