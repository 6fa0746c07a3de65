import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CourseEndNotice } from '@/components/routines/CourseEndNotice';
import { RoutineShelf } from '@/components/routines/RoutineShelf';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Later } from '@/components/ui/Later';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCalendarOverview } from '@/hooks/useCalendar';

import { MonthAndDay } from './MonthAndDay';
import { Progress } from './Progress';
import { TodayCard } from './TodayCard';

export function CalendarScreen(): ReactElement {
  const { today, hasPlans, hasHistory } = useCalendarOverview();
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
        {hasPlans && <TodayCard today={today} />}
        <CourseEndNotice />
        <MonthAndDay />
        <Later>
          {!hasPlans && <RoutineShelf />}
          {(hasPlans || hasHistory) && <Progress today={today} />}
          {hasPlans && <RoutineShelf />}
        </Later>
      </ScrollBody>
    </Screen>
  );
}
