import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import type { ChooseDay } from '@/hooks/useCalendar';
import { useWeekStart } from '@/hooks/useWeekStart';
import type { Month } from '@/rules/days';
import { monthMarks } from '@/rules/schedule/marks';
import type { Schedule } from '@/rules/schedule/sessions';
import type { Day } from '@/types/plan';

import { DayCell, PageContext } from './DayCell';

const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const NoHeader = (): null => null;

interface MonthPageProps {
  month: Month;
  schedule: Schedule;
  today: Day;
  /** Null hides the page. */
  chosen: Day | null;
  onChoose: ChooseDay;
}

export const MonthPage = memo(function MonthPage({
  month,
  schedule,
  today,
  chosen,
  onChoose,
}: MonthPageProps): ReactElement {
  const marks = useMemo(() => monthMarks(schedule, month, today), [schedule, month, today]);
  return (
    <View style={chosen === null && styles.hidden}>
      <PageContext value={{ marks, today, chosen, onChoose }}>
        <Weeks month={month} />
      </PageContext>
    </View>
  );
});

const Weeks = memo(function Weeks({ month }: { month: Month }): ReactElement {
  return (
    <Calendar
      current={`${month}-01`}
      firstDay={useWeekStart() % 7}
      hideExtraDays
      customHeader={NoHeader}
      dayComponent={DayCell}
      theme={GRID_THEME}
      style={styles.weeks}
    />
  );
});

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  weeks: { paddingLeft: 0, paddingRight: 0 },
});
