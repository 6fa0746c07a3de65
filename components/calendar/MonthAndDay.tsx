import type { ReactElement } from 'react';

import { useCalendar } from '@/hooks/useCalendar';

import { DaySessions } from './DaySessions';
import { MonthGrid } from './MonthGrid';

/** Holds the chosen day, so that choosing another redraws nothing else on the screen. */
export function MonthAndDay(): ReactElement {
  const { grid, list, settled, chooseDay } = useCalendar();
  return (
    <>
      <MonthGrid shown={grid} settled={settled} onChoose={chooseDay} />
      <DaySessions {...list} />
    </>
  );
}
