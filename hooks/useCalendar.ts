import { useMemo, useState } from 'react';

import { monthOf, type Month } from '@/rules/days';
import { monthMarks } from '@/rules/schedule/marks';
import { sessionsOn } from '@/rules/schedule/sessions';
import { useToday } from '@/stores/today';
import { useUserData } from '@/stores/userData';
import type { Day } from '@/types/plan';
import type { DayMark, Session } from '@/types/session';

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
  const plans = useUserData(({ data }) => data.plans);
  const history = useUserData(({ data }) => data.history);
  const day = chosen ?? today;
  const month = monthOf(day);
  const marks = useMemo(
    () => monthMarks({ plans, history }, month, today),
    [plans, history, month, today]
  );
  const sessions = useMemo(() => sessionsOn({ plans, history }, day), [plans, history, day]);
  return { today, day, month, marks, sessions, chooseDay };
}
