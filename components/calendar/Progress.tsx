import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { space } from '@/theme';
import type { Day } from '@/types/plan';

import { MinutesChart } from './MinutesChart';
import { StreakLine } from './StreakLine';

export function Progress({ today }: { today: Day }): ReactElement {
  return (
    <Section title="Your progress">
      <Card style={styles.card}>
        <StreakLine today={today} />
        <MinutesChart today={today} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: space.lg } });
