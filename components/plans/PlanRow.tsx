import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconLine } from '@/components/ui/IconLine';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Tappable } from '@/components/ui/Tappable';
import { Toggle } from '@/components/ui/Toggle';
import { usePlanCautions } from '@/hooks/usePlanCautions';
import { usePlanActions, usePlanPeriod } from '@/hooks/usePlans';
import { concernFlag } from '@/rules/plans/cautions';
import { formatPoseCount } from '@/rules/plans/poseCount';
import { formatWeekdays } from '@/rules/schedule/labels';
import { space } from '@/theme';
import type { Plan } from '@/types/plan';

import { SwipeToDelete } from './SwipeToDelete';

interface PlanRowProps {
  plan: Plan;
  onAskDelete: (planId: string) => void;
}

export const PlanRow = memo(function PlanRow({ plan, onAskDelete }: PlanRowProps): ReactElement {
  const { duplicate, setActive } = usePlanActions();
  const onDelete = (): void => onAskDelete(plan.id);
  const period = usePlanPeriod(plan);
  const days = formatWeekdays(plan.weekdays);
  const isCourse = plan.courseId !== undefined;
  const count = isCourse ? 'Course' : formatPoseCount(plan.items.length);
  const flag = concernFlag(usePlanCautions(plan));
  const edit = (): void => router.navigate({ pathname: '/plan/[id]', params: { id: plan.id } });

  return (
    <SwipeToDelete onDelete={onDelete}>
      {(unlessSwiping) => (
        <Card testID="plan-row" outline={plan.active ? 'accent' : 'fieldLine'} style={styles.card}>
          <Tappable
            label={[`Edit ${plan.name}`, days, plan.reminderTime, count, period, flag]
              .filter(Boolean)
              .join(', ')}
            onPress={() => unlessSwiping(edit)}
            style={styles.summary}
          >
            <Row wrap style={styles.tightRows}>
              <AppText variant="subheading" style={styles.name}>
                {plan.name}
              </AppText>
              {!plan.active && <Tag text="Paused" tone="neutral" />}
            </Row>
            <IconLine icon="calendar-outline" text={days} />
            <Row wrap gap="md" style={styles.tightRows}>
              <IconLine icon="time-outline" text={plan.reminderTime} />
              <IconLine icon="body-outline" text={count} />
            </Row>
            {period !== undefined && <IconLine icon="flag-outline" text={period} />}
            {flag !== undefined && <IconLine icon="warning-outline" text={flag} color="caution" />}
          </Tappable>
          <View style={styles.controls}>
            <Toggle
              label={`${plan.name} active`}
              value={plan.active}
              onChange={(active) => unlessSwiping(() => setActive(plan, active))}
            />
            <Row style={styles.buttons}>
              {!isCourse && (
                <IconButton
                  icon="copy-outline"
                  label={`Duplicate ${plan.name}`}
                  size={20}
                  color="hint"
                  onPress={() => unlessSwiping(() => duplicate(plan))}
                />
              )}
              <IconButton
                icon="trash-outline"
                label={`Delete ${plan.name}`}
                size={20}
                color="hint"
                onPress={() => unlessSwiping(onDelete)}
              />
            </Row>
          </View>
        </Card>
      )}
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  summary: { flex: 1, gap: space.xs, padding: space.lg, paddingRight: 0 },
  tightRows: { rowGap: space.xs },
  name: { flexShrink: 1 },
  buttons: { columnGap: 0 },
  controls: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingVertical: space.sm,
    paddingRight: space.md,
  },
});
