import type { ReactElement } from 'react';

import { CalendarScreen } from '@/components/calendar/CalendarScreen';
import { Ahead } from '@/components/shell/Ahead';

export default function CalendarRoute(): ReactElement {
  return (
    <Ahead>
      <CalendarScreen />
    </Ahead>
  );
}
