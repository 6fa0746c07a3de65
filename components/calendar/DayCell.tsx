import { createContext, memo, useContext, type ReactElement } from 'react';
import type { DateData } from 'react-native-calendars';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { themedStyles } from '@/contexts/ThemeContext';
import type { ChooseDay } from '@/hooks/useCalendar';
import { spokenDayLabel } from '@/rules/schedule/labels';
import type { Day } from '@/types/plan';
import type { DayMark } from '@/types/session';

import { DayDot } from './DayDot';

interface Page {
  marks: Record<Day, DayMark>;
  today: Day;
  chosen: Day | null;
  onChoose: ChooseDay;
}

/** The grid library passes its cells nothing of ours, so they read their page from here. */
export const PageContext = createContext<Page | null>(null);

export function DayCell({ date }: { date?: DateData }): ReactElement | null {
  const page = useContext(PageContext);
  if (!page || !date) return null;
  const day = date.dateString;
  return (
    <DayButton
      day={day}
      today={page.today}
      mark={page.marks[day]}
      chosen={day === page.chosen}
      onChoose={page.onChoose}
    />
  );
}

interface DayButtonProps {
  day: Day;
  today: Day;
  mark: DayMark | undefined;
  chosen: boolean;
  onChoose: ChooseDay;
}

const DayButton = memo(function DayButton({ day, today, mark, chosen, onChoose }: DayButtonProps) {
  const styles = useStyles();
  const isToday = day === today;
  return (
    <Tappable
      testID={`day-${day}`}
      role="radio"
      aria-checked={chosen}
      label={spokenDayLabel(day, mark, today)}
      onPress={() => onChoose(isToday ? null : day)}
      style={styles.cell}
    >
      <AppText
        variant={isToday || chosen ? 'strong' : 'body'}
        color={chosen ? 'onFill' : isToday ? 'accentText' : 'text'}
        maxFontSizeMultiplier={1.3}
        style={[styles.disc, chosen && styles.chosen]}
      >
        {Number(day.slice(8))}
      </AppText>
      <DayDot mark={mark} testID={mark && `dot-${mark}`} />
    </Tappable>
  );
});

const useStyles = themedStyles((colors) => ({
  cell: { alignItems: 'center', gap: 1, paddingBottom: 6 },
  disc: { minWidth: 28, lineHeight: 28, textAlign: 'center', borderRadius: 14, overflow: 'hidden' },
  chosen: { backgroundColor: colors.fill },
}));
