import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { themedStyles } from '@/contexts/ThemeContext';
import { usePracticeWeeks } from '@/hooks/useCalendarSummary';
import { formatWeek, spokenWeekLabel } from '@/rules/schedule/weeks';
import { radius, space } from '@/theme';
import type { Day } from '@/types/plan';

const BAR_HEIGHT = 72;
const EMPTY_HEIGHT = 3;
/** The scale never gets finer than this, so that two minutes do not fill the chart. */
const LEAST_FULL_MINUTES = 30;

export function MinutesChart({ today }: { today: Day }): ReactElement {
  const styles = useStyles();
  const weeks = usePracticeWeeks(today);
  const full = Math.max(LEAST_FULL_MINUTES, ...weeks.map(({ minutes }) => minutes));
  return (
    <View style={styles.chart}>
      <AppText role="heading" aria-level={3} variant="label" color="second">
        Minutes per week
      </AppText>
      <View style={styles.weeks}>
        {weeks.map((week, index) => {
          const isCurrent = index === weeks.length - 1;
          const height = EMPTY_HEIGHT + (BAR_HEIGHT * week.minutes) / full;
          return (
            <View
              key={week.start}
              accessible
              role="img"
              aria-label={spokenWeekLabel(week, isCurrent)}
              style={styles.week}
            >
              <AppText variant="label" maxFontSizeMultiplier={1.2}>
                {week.minutes}
              </AppText>
              <View style={[styles.bar, week.minutes === 0 && styles.empty, { height }]} />
              <AppText
                variant="tag"
                color={isCurrent ? 'accentText' : 'hint'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {isCurrent ? 'Now' : formatWeek(week)}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chart: { gap: space.sm },
  weeks: { flexDirection: 'row', alignItems: 'flex-end' },
  week: { flex: 1, alignItems: 'center', gap: space.xs },
  bar: { width: 28, borderRadius: radius.sm, backgroundColor: colors.success },
  empty: { backgroundColor: colors.line },
}));
