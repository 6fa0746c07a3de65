import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconLine } from '@/components/ui/IconLine';
import { Row } from '@/components/ui/Row';
import { useEstimate, useOutlook } from '@/hooks/useCalendarSummary';
import { formatWhen } from '@/rules/schedule/outlook';
import { formatMinutes } from '@/rules/session/duration';
import { space } from '@/theme';
import type { Day } from '@/types/plan';

export function TodayCard({ today }: { today: Day }): ReactElement {
  const { current, next, practised } = useOutlook(today);
  const estimate = useEstimate(today);
  const finished = practised && !current;
  return (
    <Card testID="today-card" outline={finished ? 'success' : 'accent'} style={styles.card}>
      <Row gap="md">
        <View style={styles.grow}>
          <AppText variant="label" color={finished ? 'successText' : 'accentText'}>
            {current ? `Today at ${current.time} · ${formatMinutes(estimate(current))}` : 'Today'}
          </AppText>
          <AppText variant="heading">
            {current?.name ?? (finished ? 'Practice done' : 'Rest day')}
          </AppText>
        </View>
        {current ? (
          <Button
            icon="play"
            title="Start"
            label={`Start ${current.name}`}
            onPress={() => router.navigate(`/session/${current.id}`)}
          />
        ) : (
          <Icon
            name={finished ? 'checkmark-circle' : 'leaf-outline'}
            size={36}
            color={finished ? 'success' : 'accentText'}
          />
        )}
      </Row>
      <IconLine
        icon="calendar-outline"
        text={next ? `Next: ${next.name}, ${formatWhen(next, today)}` : 'No more sessions planned'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  grow: { flex: 1 },
});
