import { memo, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import type { ChooseDay } from '@/hooks/useCalendar';
import { useWeekStart } from '@/hooks/useWeekStart';
import { addMonths, monthOf, type Month } from '@/rules/days';
import { formatMonth, shortWeekdayName } from '@/rules/schedule/labels';
import { weekdaysFrom } from '@/rules/schedule/weeks';
import { space } from '@/theme';
import type { Day } from '@/types/plan';

interface MonthHeaderProps {
  day: Day;
  today: Day;
  onChoose: ChooseDay;
}

export function MonthHeader({ day, today, onChoose }: MonthHeaderProps): ReactElement {
  const month = monthOf(day);
  const turnTo = (next: Month): void => {
    onChoose(next === monthOf(today) ? null : `${next}-01`);
    AccessibilityInfo.announceForAccessibility(formatMonth(next));
  };
  return (
    <>
      <Row gap="xs" style={styles.header}>
        <AppText role="heading" aria-level={2} variant="subheading" style={styles.grow}>
          {formatMonth(month)}
        </AppText>
        {day !== today && (
          <Button variant="plain" title="Today" onPress={() => turnTo(monthOf(today))} />
        )}
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => turnTo(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => turnTo(addMonths(month, 1))}
        />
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
