import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';

import { monthOf, type Month } from '@/rules/days';
import { monthMarks } from '@/rules/schedule/marks';
import { sessionsOn } from '@/rules/schedule/sessions';
import { useToday } from '@/stores/today';
import { useUserData } from '@/stores/userData';
import type { Day } from '@/types/plan';
import type { DayMark, Session } from '@/types/session';

import { useUnhurriedData } from './useUnhurriedData';

export interface CalendarView {
  today: Day;
  day: Day;
  month: Month;
  marks: Record<Day, DayMark>;
  sessions: Session[];
  /** Null follows today, also past midnight. */
  chooseDay: (day: Day | null) => void;
}

export function useCalendar(): CalendarView {
  const today = useToday();
  const [chosen, chooseDay] = useState<Day | null>(null);
  // Under another screen the calendar keeps up, but after that screen has answered.
  const isFocused = useIsFocused();
  const unhurried = useUnhurriedData();
  const schedule = useUserData(({ data }) => (isFocused ? data : unhurried));
  const day = chosen ?? today;
  const month = monthOf(day);
  const marks = useMemo(() => monthMarks(schedule, month, today), [schedule, month, today]);
  const sessions = useMemo(() => sessionsOn(schedule, day), [schedule, day]);
  return { today, day, month, marks, sessions, chooseDay };
}

/** Decides which parts the calendar tab shows. */
export function useCalendarOverview(): { today: Day; hasPlans: boolean; hasHistory: boolean } {
  return {
    today: useToday(),
    hasPlans: useUserData(({ data }) => data.plans.length > 0),
    hasHistory: useUserData(({ data }) => Object.keys(data.history).length > 0),
  };
}
