import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

import { withItemAdded, withoutPlan, withPlanActive, withPlanSaved } from '@/rules/plans/changes';
import type { PlanDraft } from '@/types/plan';

import { changeUserData } from './userData';

/** An editor takes its id once, on opening, so that a double tap on Save makes one plan. */
export function newPlanId(): string {
  // Browsers withhold `randomUUID` from a plain-http address, such as the preview on a LAN.
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}

/** Creates or edits a plan. Rejects with a `FriendlyError` when it breaks a rule or a limit. */
export function savePlan(id: string, draft: PlanDraft): Promise<void> {
  return changeUserData((data) => withPlanSaved(data, id, draft, new Date()));
}

export function addPoseToPlan(planId: string, item: PlanDraft['items'][number]): Promise<void> {
  return changeUserData((data) => withItemAdded(data, planId, item, new Date()));
}

export function setPlanActive(planId: string, active: boolean): Promise<void> {
  return changeUserData((data) => withPlanActive(data, planId, active, new Date()));
}

export function deletePlan(planId: string): Promise<void> {
  return changeUserData((data) => withoutPlan(data, planId));
}
