import { dayOf, WEEKDAYS } from '@/rules/days';
import { applyFromToday } from '@/rules/schedule/versions';
import type { Plan, PlanDraft } from '@/types/plan';
import type { History, UserData } from '@/types/userData';
import { FriendlyError } from '@/utils/errors';

import { draftOf } from './draft';
import { MAX_PLANS, TOO_MANY_PLANS } from './limits';
import { validatePlan } from './validate';

/** The one way in for a plan's contents: it creates the plan with this id, or edits it. */
export function withPlanSaved(data: UserData, id: string, draft: PlanDraft, now: Date): UserData {
  const [problem] = Object.values(validatePlan(draft));
  if (problem) throw new FriendlyError('Plan not saved', `${problem}.`);

  const existing = data.plans.find((plan) => plan.id === id);
  if (!existing && data.plans.length >= MAX_PLANS) {
    throw new FriendlyError('Plan not saved', TOO_MANY_PLANS);
  }
  const plan: Plan = {
    id,
    active: true,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    notificationIds: [],
    versions: [],
    ...existing,
    name: draft.name.trim(),
    startDate: draft.startDate,
    endDate: draft.endDate,
    weekdays: WEEKDAYS.filter((weekday) => draft.weekdays.includes(weekday)),
    reminderTime: draft.reminderTime,
    reminderOn: draft.reminderOn,
    items: draft.items.map(({ poseId, holdSec }, order) => ({ poseId, order, holdSec })),
    ...(draft.courseId !== undefined && { courseId: draft.courseId }),
  };
  return withPlan(data, plan, now);
}

export function withItemAdded(
  data: UserData,
  planId: string,
  item: PlanDraft['items'][number],
  now: Date
): UserData {
  const draft = draftOf(requirePlan(data, planId));
  if (draft.courseId !== undefined) {
    throw new FriendlyError('Pose not added', 'A course chooses its own poses. Pick another plan.');
  }
  return withPlanSaved(data, planId, { ...draft, items: [...draft.items, item] }, now);
}

export function withPlanActive(data: UserData, id: string, active: boolean, now: Date): UserData {
  const plan = requirePlan(data, id);
  return plan.active === active ? data : withPlan(data, { ...plan, active }, now);
}

/** Removes a plan and its history. Months that it never touched keep their identity. */
export function withoutPlan(data: UserData, id: string): UserData {
  const history: History = {};
  for (const [month, sessions] of Object.entries(data.history)) {
    const all = Object.entries(sessions);
    const kept = all.filter(([, session]) => session.planId !== id);
    if (kept.length === all.length) history[month] = sessions;
    else if (kept.length > 0) history[month] = Object.fromEntries(kept);
  }
  return { ...data, plans: data.plans.filter((plan) => plan.id !== id), history };
}

function withPlan(data: UserData, changed: Plan, now: Date): UserData {
  const saved = applyFromToday({ ...changed, updatedAt: now.toISOString() }, dayOf(now));
  const plans = data.plans.some((plan) => plan.id === saved.id)
    ? data.plans.map((plan) => (plan.id === saved.id ? saved : plan))
    : [...data.plans, saved];
  return { ...data, plans };
}

function requirePlan(data: UserData, id: string): Plan {
  const plan = data.plans.find((candidate) => candidate.id === id);
  if (!plan) throw new FriendlyError('Plan not found', 'This plan has been deleted.');
  return plan;
}
