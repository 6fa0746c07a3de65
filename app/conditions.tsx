import type { ReactElement } from 'react';

import { ConditionList } from '@/components/settings/ConditionList';
import { HealthNote } from '@/components/settings/HealthNote';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { goBack, PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

export default function ConditionsRoute(): ReactElement {
  return (
    <Screen
      header={<PushedHeader title="My conditions" parent="/settings" />}
      footer={<Button title="Done" onPress={() => goBack('/settings')} />}
    >
      <ScrollBody>
        <AppText color="second">
          Tick any that apply, and the cautions that concern you come first. This is optional, and
          stays on your phone.
        </AppText>
        <Card>
          <ConditionList />
        </Card>
        <HealthNote />
      </ScrollBody>
    </Screen>
  );
}
