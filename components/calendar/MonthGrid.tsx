import { addMonths } from 'date-fns/addMonths';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import type { CalendarView } from '@/hooks/useCalendar';
import { useWeekStart } from '@/hooks/useWeekStart';
import { dayOf, momentOf, monthOf } from '@/rules/days';
import { formatMonth, shortWeekdayName } from '@/rules/schedule/labels';
import { weekdaysFrom } from '@/rules/schedule/weeks';
import { space } from '@/theme';

import { DayCell, GridContext } from './DayCell';
import { Legend } from './Legend';

const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const NoHeader = (): null => null;

export function MonthGrid({ calendar }: { calendar: CalendarView }): ReactElement {
  const { month, day, today, chooseDay } = calendar;
  const weekStart = useWeekStart();
  const turnPage = (months: number): void => {
    const first = dayOf(addMonths(momentOf(`${month}-01`), months));
    chooseDay(monthOf(first) === monthOf(today) ? null : first);
  };
  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <AppText role="heading" aria-level={2} variant="subheading" style={styles.grow}>
          {formatMonth(month)}
        </AppText>
        {day !== today && <Button variant="plain" title="Today" onPress={() => chooseDay(null)} />}
        <IconButton icon="chevron-back" label="Previous month" onPress={() => turnPage(-1)} />
        <IconButton icon="chevron-forward" label="Next month" onPress={() => turnPage(1)} />
      </Row>
      <Row aria-hidden style={styles.weekdays}>
        {weekdaysFrom(weekStart).map((weekday) => (
          <AppText
            key={weekday}
            variant="tag"
            color="hint"
            centred
            maxFontSizeMultiplier={1.3}
            style={styles.grow}
          >
            {shortWeekdayName(weekday)}
          </AppText>
        ))}
      </Row>
      <GridContext value={calendar}>
        <Calendar
          key={month}
          current={`${month}-15`}
          firstDay={weekStart % 7}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={DayCell}
          theme={GRID_THEME}
          style={styles.grid}
        />
      </GridContext>
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs, paddingBottom: space.sm },
  header: { paddingLeft: space.md },
  grow: { flex: 1 },
  weekdays: { columnGap: 0, paddingBottom: space.xs },
  grid: { paddingLeft: 0, paddingRight: 0 },
});
