import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconLine } from '@/components/ui/IconLine';
import { Tappable } from '@/components/ui/Tappable';
import { usePlanCautions } from '@/hooks/usePlanCautions';
import { ownCautionLines } from '@/rules/plans/cautions';
import { space } from '@/theme';
import type { Plan } from '@/types/plan';

interface TouchedPlanLinkProps {
  plan: Plan;
}

/** Names the poses of a plan that concern the user, and leads to the editor to swap them. */
export function TouchedPlanLink({ plan }: TouchedPlanLinkProps): ReactElement {
  const lines = ownCautionLines(usePlanCautions(plan));
  return (
    <Tappable
      role="link"
      label={[`Review ${plan.name}`, ...lines].join('. ')}
      onPress={() => router.navigate({ pathname: '/plan/[id]', params: { id: plan.id } })}
    >
      <Card style={styles.card}>
        <View style={styles.words}>
          <AppText variant="strong">{plan.name}</AppText>
          {lines.map((line) => (
            <IconLine key={line} icon="warning-outline" text={line} color="caution" />
          ))}
        </View>
        <Icon name="chevron-forward" size={20} color="hint" />
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, gap: space.xs },
});
