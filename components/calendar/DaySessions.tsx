import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { CalendarView } from '@/hooks/useCalendar';
import { usePlanActions } from '@/hooks/usePlans';
import { formatDay } from '@/rules/schedule/labels';

import { SessionRow } from './SessionRow';

export function DaySessions({ calendar }: { calendar: CalendarView }): ReactElement {
  const { day, today, sessions } = calendar;
  const { startNew } = usePlanActions();
  return (
    <>
      <AppText role="heading" aria-level={2} variant="subheading">
        {formatDay(day)}
      </AppText>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} today={today} />
      ))}
      {sessions.length === 0 && (
        <>
          <AppText color="second">No sessions. Create a plan to schedule practice.</AppText>
          <Button icon="add" title="Create a plan" onPress={() => startNew()} />
        </>
      )}
    </>
  );
}
