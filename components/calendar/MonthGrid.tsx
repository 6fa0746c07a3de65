import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { CalendarView, ChooseDay } from '@/hooks/useCalendar';
import { addMonths, monthOf } from '@/rules/days';
import { space } from '@/theme';

import { Legend } from './Legend';
import { MonthHeader } from './MonthHeader';
import { MonthPage } from './MonthPage';

interface MonthGridProps {
  shown: CalendarView;
  settled: CalendarView | null;
  onChoose: ChooseDay;
}

/** The months on either side are drawn ahead and hidden, so that turning to one only shows it. */
export function MonthGrid({ shown, settled, onChoose }: MonthGridProps): ReactElement {
  const front = monthOf(shown.day);
  const ahead = settled ? [-1, 0, 1].map((count) => addMonths(monthOf(settled.day), count)) : [];
  return (
    <Card style={styles.card}>
      <MonthHeader day={shown.day} today={shown.today} onChoose={onChoose} />
      {[...new Set([...ahead, front])].sort().map((month) => {
        const { schedule, today } = month === front ? shown : (settled ?? shown);
        return (
          <MonthPage
            key={month}
            month={month}
            schedule={schedule}
            today={today}
            chosen={month === front ? shown.day : null}
            onChoose={onChoose}
          />
        );
      })}
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.xs, paddingBottom: space.sm } });
