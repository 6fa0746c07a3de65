import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import { Card } from '@/components/ui/Card';
import type { CalendarView } from '@/hooks/useCalendar';
import { useWeekStart } from '@/hooks/useWeekStart';
import { space } from '@/theme';

import { DayCell, GridContext } from './DayCell';
import { Legend } from './Legend';
import { MonthHeader } from './MonthHeader';

const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
/** Takes no props: its header and cells follow the calendar by themselves. */
const Page = memo(function Page(): ReactElement {
  return (
    <Calendar
      firstDay={useWeekStart() % 7}
      hideExtraDays
      customHeader={MonthHeader}
      dayComponent={DayCell}
      theme={GRID_THEME}
      style={styles.grid}
    />
  );
});

export function MonthGrid({ calendar }: { calendar: CalendarView }): ReactElement {
  return (
    <Card style={styles.card}>
      <GridContext value={calendar}>
        <Page />
      </GridContext>
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs, paddingBottom: space.sm },
  grid: { paddingLeft: 0, paddingRight: 0 },
});
