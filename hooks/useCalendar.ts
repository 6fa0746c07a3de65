import { useIsFocused } from 'expo-router';
import { startTransition, useDeferredValue, useEffect, useMemo, useState } from 'react';

import type { Schedule } from '@/rules/schedule/sessions';
import { useToday } from '@/stores/today';
import { useUserData } from '@/stores/userData';
import type { Day } from '@/types/plan';

import { useUnhurriedData } from './useUnhurriedData';

export interface CalendarView {
  schedule: Schedule;
  today: Day;
  day: Day;
}

/** Null follows today, also past midnight. */
export type ChooseDay = (day: Day | null) => void;

interface Calendar {
  grid: CalendarView;
  /** Follows a change of day in a later render, so it never delays the grid. */
  list: CalendarView;
  /** Follows any change after the list has, for what is drawn ahead. Null at first. */
  settled: CalendarView | null;
  chooseDay: ChooseDay;
}

export function useCalendar(): Calendar {
  const today = useToday();
  const [chosen, chooseDay] = useState<Day | null>(null);
  // Under another screen the calendar keeps up, but after that screen has answered.
  const isFocused = useIsFocused();
  const unhurried = useUnhurriedData();
  const schedule = useUserData(({ data }) => (isFocused ? data : unhurried));

  const day = chosen ?? today;
  const listed = useDeferredValue(day);
  const list = useMemo(() => ({ schedule, today, day: listed }), [schedule, today, listed]);
  const [settled, settle] = useState<CalendarView | null>(null);
  useEffect(() => {
    if (isFocused) startTransition(() => settle(list));
  }, [isFocused, list]);
  return { grid: { schedule, today, day }, list, settled, chooseDay };
}

/** Decides which parts the calendar tab shows. */
export function useCalendarOverview(): { today: Day; hasPlans: boolean; hasHistory: boolean } {
  return {
    today: useToday(),
    hasPlans: useUserData(({ data }) => data.plans.length > 0),
    hasHistory: useUserData(({ data }) => Object.keys(data.history).length > 0),
  };
}
