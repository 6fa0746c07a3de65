import type { ReactElement } from 'react';

import { useCourseProgress } from '@/hooks/useRoutineCourse';
import { useCourse, useRoutines, useSequence } from '@/hooks/useRoutines';
import type { Routine } from '@/types/routine';

import { TemplateCard } from './TemplateCard';

const ROUTINES_ON_SHELF = 4;

interface TemplateCardsProps {
  onShelf?: boolean;
}

/** The course, then the routines. */
export function TemplateCards({ onShelf }: TemplateCardsProps): ReactElement {
  const { lessons, doneCount, isUnderWay } = useCourseProgress();
  const routines = useRoutines().slice(0, onShelf ? ROUTINES_ON_SHELF : undefined);
  const length = isUnderWay ? `${doneCount} of ${lessons.length} done` : `${lessons.length} days`;
  return (
    <>
      <TemplateCard template={useCourse()} length={length} onShelf={onShelf} />
      {routines.map((routine) => (
        <RoutineCard key={routine.id} routine={routine} onShelf={onShelf} />
      ))}
    </>
  );
}

function RoutineCard({
  routine,
  onShelf,
}: TemplateCardsProps & { routine: Routine }): ReactElement {
  const { length } = useSequence(routine.items);
  return <TemplateCard template={routine} length={length} onShelf={onShelf} />;
}
