import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { copyOfPlan } from '@/rules/plans/copy';
import { draftOf, emptyDraft } from '@/rules/plans/draft';
import { useToday } from '@/stores/today';
import { useUserData } from '@/stores/userData';
import type { PlanDraft } from '@/types/plan';
import type { Pose } from '@/types/pose';

/** What the editor opens with: the plan, a copy of the one in `?copyOf=`, or a new one. */
export function usePlanStart(planId: string | undefined, firstPose: Pose | undefined): PlanDraft {
  const today = useToday();
  const { copyOf } = useLocalSearchParams<{ copyOf?: string }>();
  const [start] = useState<PlanDraft>(() => {
    const { plans } = useUserData.getState().data;
    const plan = plans.find(({ id }) => id === planId);
    if (plan) return draftOf(plan);
    const original = plans.find(({ id, courseId }) => id === copyOf && courseId === undefined);
    if (original) return copyOfPlan(original, plans, today);
    const items = firstPose ? [{ poseId: firstPose.id, holdSec: firstPose.defaultHoldSec }] : [];
    return { ...emptyDraft(today), items };
  });
  return start;
}
