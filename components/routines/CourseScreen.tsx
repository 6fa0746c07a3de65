import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconLine } from '@/components/ui/IconLine';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { bodyStyles, ScrollBody } from '@/components/ui/ScrollBody';
import { useCourseProgress } from '@/hooks/useRoutineCourse';
import { useSequence } from '@/hooks/useRoutines';
import type { Course } from '@/types/routine';

import { CourseEndNotice } from './CourseEndNotice';
import { LessonBrowser } from './LessonBrowser';
import { ScheduleSheet } from './ScheduleSheet';

export function CourseScreen({ course }: { course: Course }): ReactElement {
  const { lessons, doneCount, isUnderWay } = useCourseProgress();
  const { items } = useSequence(lessons[0].items);
  const [isScheduling, setScheduling] = useState(false);
  const footer = isUnderWay ? (
    <Button title="Open calendar" onPress={() => router.dismissTo('/calendar')} />
  ) : (
    <Button title="Start the course" onPress={() => setScheduling(true)} />
  );
  return (
    <Screen header={<PushedHeader title="Course" parent="/routines" />} footer={footer}>
      <ScrollBody contentContainerStyle={bodyStyles.list}>
        <AppText role="heading" variant="title">
          {course.name}
        </AppText>
        <AppText color="second">
          {course.summary} If you miss a day, its lesson waits for you.
        </AppText>
        {(isUnderWay || doneCount > 0) && (
          <IconLine
            icon="checkmark-circle-outline"
            text={`${doneCount} of ${lessons.length} lessons done`}
          />
        )}
        <CourseEndNotice />
        <LessonBrowser lessons={lessons} firstShown={isUnderWay ? doneCount : 0} />
      </ScrollBody>
      {isScheduling && (
        <ScheduleSheet template={course} items={items} onClose={() => setScheduling(false)} />
      )}
    </Screen>
  );
}
