import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { memo, useContext, type ReactElement } from 'react';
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

interface MonthHeaderProps {
  /** The grid library's. Turning its page along with ours redraws the days once, in place. */
  addMonth: (count: number) => void;
}

export function MonthHeader({ addMonth }: MonthHeaderProps): ReactElement | null {
  const calendar = useContext(GridContext);
  if (!calendar) return null;
  const { month, day, today, chooseDay } = calendar;
  const turnPage = (count: number): void => {
    const first = dayOf(addMonths(momentOf(`${month}-01`), count));
    addMonth(count);
    chooseDay(monthOf(first) === monthOf(today) ? null : first);
  };
  const toToday = (): void => turnPage(differenceInCalendarMonths(momentOf(today), momentOf(day)));
  return (
    <>
      <Row gap="xs" style={styles.header}>
        <AppText role="heading" aria-level={2} variant="subheading" style={styles.grow}>
          {formatMonth(month)}
        </AppText>
        {day !== today && <Button variant="plain" title="Today" onPress={toToday} />}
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
