import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { TouchedPlanLink } from '@/components/plans/TouchedPlanLink';
import { ConditionList } from '@/components/settings/ConditionList';
import { HealthNote } from '@/components/settings/HealthNote';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { goBack, PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { useTouchedPlans } from '@/hooks/usePlanCautions';
import { counted } from '@/utils/plural';

export default function ConditionsRoute(): ReactElement {
  const touched = useTouchedPlans();
  const body = useRef<ScrollView>(null);
  return (
    <Screen
      header={<PushedHeader title="My conditions" parent="/settings" />}
      footer={
        <>
          {touched.length > 0 && (
            <Banner
              tone="caution"
              text={`This affects ${counted(touched.length, 'plan')}`}
              action={{ label: 'Show', onPress: () => body.current?.scrollToEnd() }}
            />
          )}
          <Button title="Done" onPress={() => goBack('/settings')} />
        </>
      }
    >
      <ScrollBody ref={body}>
        <AppText color="second">
          Tick any that apply, and the cautions that concern you come first. This is optional, and
          stays on your phone.
        </AppText>
        <Card>
          <ConditionList />
        </Card>
        <HealthNote />
        {touched.length > 0 && (
          <Section title="Plans to review">
            {touched.map((plan) => (
              <TouchedPlanLink key={plan.id} plan={plan} />
            ))}
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
