import type { ReactElement } from 'react';

import { BackupSettings } from '@/components/settings/BackupSettings';
import { DataSettings } from '@/components/settings/DataSettings';
import { HealthSettings } from '@/components/settings/HealthSettings';
import { PlaceSettings } from '@/components/settings/PlaceSettings';
import { ReminderSettings } from '@/components/settings/ReminderSettings';
import { ThemeSettings } from '@/components/settings/ThemeSettings';
import { VoiceSettings } from '@/components/settings/VoiceSettings';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

export default function SettingsRoute(): ReactElement {
  return (
    <Screen header={<PushedHeader title="Settings" parent="/calendar" />}>
      <ScrollBody>
        <HealthSettings />
        <ReminderSettings />
        <PlaceSettings />
        <VoiceSettings />
        <ThemeSettings />
        <BackupSettings />
        <DataSettings />
      </ScrollBody>
    </Screen>
  );
}
