import { memo, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Later } from '@/components/ui/Later';
import type { CalendarView } from '@/hooks/useCalendar';
import { usePlanActions } from '@/hooks/usePlans';
import { formatDay } from '@/rules/schedule/labels';
import { sessionsOn } from '@/rules/schedule/sessions';

import { SessionRow } from './SessionRow';

/** As many rows as fit on a phone under a part of the grid. */
const ROWS_AT_ONCE = 2;

export const DaySessions = memo(function DaySessions({
  day,
  today,
  schedule,
}: CalendarView): ReactElement {
  const { startNew } = usePlanActions();
  const sessions = sessionsOn(schedule, day);
  // Keyed by place, so that another day refills the rows.
  const cards = sessions.map((session, place) => (
    <SessionRow key={place} session={session} today={today} />
  ));
  return (
    <>
      <AppText role="heading" aria-level={2} variant="subheading">
        {formatDay(day)}
      </AppText>
      {cards.slice(0, ROWS_AT_ONCE)}
      <Later>{cards.slice(ROWS_AT_ONCE)}</Later>
      {sessions.length === 0 && (
        <>
          <AppText color="second">No sessions. Create a plan to schedule practice.</AppText>
          <Button icon="add" title="Create a plan" onPress={() => startNew()} />
        </>
      )}
    </>
  );
});
