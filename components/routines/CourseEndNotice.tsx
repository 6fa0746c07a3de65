import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useCourseProgress } from '@/hooks/useRoutineCourse';

/** Shown when missed days have left the course's plan too short for its lessons. */
export function CourseEndNotice(): ReactElement | undefined {
  const { extend } = useCourseProgress();
  return (
    extend && (
      <Banner
        text="Your plan ends before the last lesson"
        action={{ label: 'Add days', onPress: extend }}
      />
    )
  );
}
