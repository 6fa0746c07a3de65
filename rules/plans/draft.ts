import type { Day, Plan, PlanDraft } from '@/types/plan';

export function emptyDraft(today: Day): PlanDraft {
  return {
    name: '',
    startDate: today,
    endDate: null,
    weekdays: [],
    reminderTime: '07:00',
    reminderOn: true,
    items: [],
  };
}

export function draftOf(plan: Plan): PlanDraft {
  const { name, startDate, endDate, weekdays, reminderTime, reminderOn, courseId } = plan;
  const items = plan.items.map(({ poseId, holdSec }) => ({ poseId, holdSec }));
  const draft = { name, startDate, endDate, weekdays, reminderTime, reminderOn, items };
  return courseId === undefined ? draft : { ...draft, courseId };
}
