import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { memo, useContext, useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useWeekStart } from '@/hooks/useWeekStart';
import { dayOf, momentOf, monthOf } from '@/rules/days';
import { formatMonth, shortWeekdayName } from '@/rules/schedule/labels';
import { weekdaysFrom } from '@/rules/schedule/weeks';
import { space } from '@/theme';

import { GridContext } from './DayCell';

/** The grid library passes these. */
interface MonthHeaderProps {
  month: { getFullYear: () => number; getMonth: () => number };
  addMonth: (count: number) => void;
}

export function MonthHeader({ month: page, addMonth }: MonthHeaderProps): ReactElement | null {
  const calendar = useContext(GridContext);
  const pageStart = new Date(page.getFullYear(), page.getMonth());
  const lag = calendar ? differenceInCalendarMonths(momentOf(calendar.day), pageStart) : 0;
  // After Today is pressed, and when midnight starts a new month.
  useLayoutEffect(() => {
    if (lag !== 0) addMonth(lag);
  }, [lag, addMonth]);
  if (!calendar) return null;

  const { month, day, today, chooseDay } = calendar;
  // Turning the library's page along with ours redraws the days once, in place.
  const turnPage = (count: number): void => {
    const first = dayOf(addMonths(momentOf(`${month}-01`), count));
    addMonth(count);
    chooseDay(monthOf(first) === monthOf(today) ? null : first);
  };
  return (
    <>
      <Row gap="xs" style={styles.header}>
        <AppText role="heading" aria-level={2} variant="subheading" style={styles.grow}>
          {formatMonth(month)}
        </AppText>
        {day !== today && <Button variant="plain" title="Today" onPress={() => chooseDay(null)} />}
        <IconButton icon="chevron-back" label="Previous month" onPress={() => turnPage(-1)} />
        <IconButton icon="chevron-forward" label="Next month" onPress={() => turnPage(1)} />
      </Row>
      <WeekdayNames />
    </>
  );
}

const WeekdayNames = memo(function WeekdayNames(): ReactElement {
  return (
    <Row aria-hidden style={styles.weekdays}>
      {weekdaysFrom(useWeekStart()).map((weekday) => (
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
  );
});

const styles = StyleSheet.create({
  header: { paddingLeft: space.md },
  grow: { flex: 1 },
  weekdays: { columnGap: 0, paddingBottom: space.xs },
});
