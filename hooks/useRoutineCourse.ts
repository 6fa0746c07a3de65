import { useToast } from '@/contexts/ToastContext';
import { draftOf } from '@/rules/plans/draft';
import { endDateToFinish } from '@/rules/routines/course';
import { formatShortDay } from '@/rules/schedule/labels';
import { completedCount } from '@/rules/schedule/sessions';
import { COURSE, LESSONS } from '@/services/routines';
import { savePlan } from '@/stores/plans';
import { useToday } from '@/stores/today';
import type { Lesson } from '@/types/routine';

import { useAttempt } from './useAttempt';
import { useUnhurriedData } from './useUnhurriedData';

export interface CourseProgress {
  lessons: Lesson[];
  doneCount: number;
  isUnderWay: boolean;
  /** Present when the plan ends before its last lesson. */
  extend?: () => void;
}

/** Progress through the newest plan that follows the course. */
export function useCourseProgress(): CourseProgress {
  const data = useUnhurriedData();
  const today = useToday();
  const attempt = useAttempt();
  const showToast = useToast();
  const plan = data.plans.filter(({ courseId }) => courseId === COURSE.id).pop();
  if (!plan) return { lessons: LESSONS, doneCount: 0, isUnderWay: false };

  const doneCount = Math.min(completedCount(data, plan.id), LESSONS.length);
  const progress = { lessons: LESSONS, doneCount, isUnderWay: doneCount < LESSONS.length };
  const endDate = endDateToFinish(data, plan, LESSONS.length, today);
  if (!endDate) return progress;
  const extend = async (): Promise<void> => {
    if (await attempt(savePlan(plan.id, { ...draftOf(plan), endDate }))) {
      showToast({ text: `The course now ends on ${formatShortDay(endDate)}` });
    }
  };
  return { ...progress, extend };
}
