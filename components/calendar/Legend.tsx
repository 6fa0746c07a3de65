import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { space } from '@/theme';
import type { DayMark } from '@/types/session';

import { DayDot } from './DayDot';

const ENTRIES: [DayMark, string][] = [
  ['done', 'Done'],
  ['pending', 'Planned'],
  ['missed', 'Missed'],
  ['skipped', 'Skipped'],
];

/** Hidden from screen readers, since each day says what its dot means. */
export const Legend = memo(function Legend(): ReactElement {
  return (
    <Row aria-hidden wrap gap="md" style={styles.legend}>
      {ENTRIES.map(([mark, text]) => (
        <Row key={mark} gap="xs">
          <DayDot mark={mark} />
          <AppText variant="tag" color="hint">
            {text}
          </AppText>
        </Row>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({ legend: { justifyContent: 'center', paddingTop: space.sm } });
