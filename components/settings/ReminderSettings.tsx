import type { ReactElement } from 'react';

import { ReminderNotice } from '@/components/plans/ReminderNotice';
import { Toggle } from '@/components/ui/Toggle';
import { useSetting } from '@/hooks/useSetting';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function ReminderSettings(): ReactElement {
  const [on, setOn] = useSetting('notificationsOn');
  return (
    <SettingsGroup title="Reminders">
      <SettingsRow
        icon="notifications-outline"
        label="Notifications"
        description="For all plans. Each keeps its own switch."
      >
        <Toggle label="Notifications" value={on} onChange={setOn} />
      </SettingsRow>
      {on && <ReminderNotice />}
    </SettingsGroup>
  );
}
