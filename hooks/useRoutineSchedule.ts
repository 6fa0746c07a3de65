import { router } from 'expo-router';
import { useState } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { emptyDraft } from '@/rules/plans/draft';
import { validatePlan, type PlanErrors } from '@/rules/plans/validate';
import { dayOfLastSession } from '@/rules/routines/course';
import { COURSE, LESSONS } from '@/services/routines';
import { newPlanId, savePlan } from '@/stores/plans';
import { useToday } from '@/stores/today';
import type { PlanDraft } from '@/types/plan';
import type { RoutineItem, Template } from '@/types/routine';

import { useAttempt } from './useAttempt';
import { useOnce } from './useOnce';

type Choice = Pick<PlanDraft, 'weekdays' | 'reminderTime'>;

export interface RoutineSchedule {
  draft: PlanDraft;
  errors: PlanErrors;
  choose: (change: Partial<Choice>) => void;
  confirm: () => void;
}

/** Turns a template into one plan that starts today, then shows the calendar. */
export function useRoutineSchedule(
  template: Template,
  items: RoutineItem[],
  onClose: () => void
): RoutineSchedule {
  const today = useToday();
  const attempt = useAttempt();
  const showToast = useToast();
  const once = useOnce();
  const [choice, setChoice] = useState<Choice>({
    weekdays: template.weekdays,
    reminderTime: template.time,
  });

  const draft: PlanDraft = {
    ...emptyDraft(today),
    ...choice,
    name: template.name,
    items,
    ...(template.id === COURSE.id && {
      courseId: COURSE.id,
      endDate: dayOfLastSession(today, choice.weekdays, LESSONS.length),
    }),
  };
  const errors = validatePlan(draft);

  const confirm = async (): Promise<boolean> => {
    if (Object.keys(errors).length > 0) return false;
    const saved = await attempt(savePlan(newPlanId(), draft));
    // Also after a failure, whose toast the sheet would cover.
    onClose();
    if (!saved) return false;
    showToast({ text: `${template.name} is on your calendar` });
    router.dismissTo('/calendar');
    return true;
  };
  return {
    draft,
    errors,
    choose: (change) => setChoice({ ...choice, ...change }),
    confirm: () => void once(confirm),
  };
}
