import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DaySessions } from '@/components/calendar/DaySessions';
import { MonthGrid } from '@/components/calendar/MonthGrid';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCalendar } from '@/hooks/useCalendar';

export default function CalendarRoute(): ReactElement {
  const calendar = useCalendar();
  const header = (
    <TabHeader title="Calendar" subtitle="Your practice, day by day">
      <Button variant="plain" icon="list" title="Plans" onPress={() => router.navigate('/plans')} />
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => router.navigate('/settings')}
      />
    </TabHeader>
  );
  return (
    <Screen inTab header={header}>
      <ScrollBody>
        <MonthGrid calendar={calendar} />
        <DaySessions calendar={calendar} />
      </ScrollBody>
    </Screen>
  );
}
