import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { useTextScale } from '@/components/ui/textScale';
import { themedStyles } from '@/contexts/ThemeContext';
import { WEEKDAYS } from '@/rules/days';
import { shortWeekdayName, weekdayName } from '@/rules/schedule/labels';
import { radius, space, TOUCH_TARGET } from '@/theme';
import type { Weekday } from '@/types/plan';

// The widest gap that keeps seven slots on one line of a 360-point phone.
const GAP = 3;

interface WeekdayPickerProps {
  value: Weekday[];
  error?: string;
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayPicker({ value, error, onChange }: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const weekWidth = WEEKDAYS.length * (TOUCH_TARGET * useTextScale() + GAP) - GAP;
  const slotSize = weekWidth <= width - 2 * space.lg ? styles.sevenToALine : styles.fourToALine;
  const toggle = (toggled: Weekday): void =>
    onChange(WEEKDAYS.filter((weekday) => value.includes(weekday) !== (weekday === toggled)));

  return (
    <Field label="Days" error={error}>
      <Row wrap role="group" aria-label="Days" style={styles.slots}>
        {WEEKDAYS.map((weekday) => {
          const chosen = value.includes(weekday);
          return (
            <Tappable
              key={weekday}
              role="checkbox"
              label={weekdayName(weekday)}
              aria-checked={chosen}
              onPress={() => toggle(weekday)}
              style={[styles.slot, slotSize, !!error && styles.invalid, chosen && styles.chosen]}
            >
              <AppText variant="label" color={chosen ? 'onFill' : 'second'}>
                {shortWeekdayName(weekday)}
              </AppText>
            </Tappable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  slots: { gap: GAP },
  sevenToALine: { flex: 1 },
  fourToALine: { width: '24%' },
  slot: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
  chosen: { borderColor: colors.fill, backgroundColor: colors.fill },
}));
