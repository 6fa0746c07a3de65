import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CourseScreen } from '@/components/routines/CourseScreen';
import { RoutineScreen } from '@/components/routines/RoutineScreen';
import { MissingScreen } from '@/components/ui/MissingScreen';
import { useCourse, useRoutines } from '@/hooks/useRoutines';

export default function RoutineRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const course = useCourse();
  const routine = useRoutines().find((candidate) => candidate.id === id);
  if (id === course.id) return <CourseScreen course={course} />;
  return routine ? (
    <RoutineScreen key={id} routine={routine} />
  ) : (
    <MissingScreen
      title="Routine not found"
      sentence="There is no routine at this link."
      exit={{ title: 'Browse routines', href: '/routines' }}
    />
  );
}
