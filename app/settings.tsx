import type { ReactElement } from 'react';

import { HealthSettings } from '@/components/settings/HealthSettings';
import { ReminderSettings } from '@/components/settings/ReminderSettings';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

export default function SettingsRoute(): ReactElement {
  return (
    <Screen header={<PushedHeader title="Settings" parent="/calendar" />}>
      <ScrollBody>
        <HealthSettings />
        <ReminderSettings />
      </ScrollBody>
    </Screen>
  );
}
