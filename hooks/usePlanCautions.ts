import { concerningPoses, planCautions, type PlanCautions } from '@/rules/plans/cautions';
import type { Plan, PlanDraft } from '@/types/plan';

import { usePoseFinder } from './useCatalogue';
import { useConditions } from './useConditions';
import { usePlans } from './usePlans';

export function usePlanCautions(plan: PlanDraft): PlanCautions {
  return planCautions(plan, useConditions(), usePoseFinder());
}

/** The plans that hold a pose with a caution for one of the user's conditions. */
export function useTouchedPlans(): Plan[] {
  const conditions = useConditions();
  const findPose = usePoseFinder();
  return usePlans().filter(
    (plan) => concerningPoses(planCautions(plan, conditions, findPose)).length > 0
  );
}
