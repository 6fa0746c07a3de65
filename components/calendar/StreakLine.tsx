import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useStreak } from '@/hooks/useCalendarSummary';
import type { Day } from '@/types/plan';

export function StreakLine({ today }: { today: Day }): ReactElement {
  const { days, complete } = useStreak(today);
  const title = days > 0 ? `${days}-day streak` : 'Practise to start a streak';
  return (
    <Row gap="md">
      <Icon name={days > 0 ? 'flame' : 'flame-outline'} size={32} color="accentText" />
      <View style={styles.grow}>
        <AppText variant="subheading">{complete ? title : 'Counting your streak…'}</AppText>
        <AppText variant="small" color="second">
          Rest days, skips and pauses keep it.
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
