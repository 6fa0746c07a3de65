import { router } from 'expo-router';

import { useToast } from '@/contexts/ToastContext';
import { MAX_PLANS, TOO_MANY_PLANS } from '@/rules/plans/limits';
import { formatShortDay } from '@/rules/schedule/labels';
import { completedCount } from '@/rules/schedule/sessions';
import { addPoseToPlan, deletePlan, setPlanActive } from '@/stores/plans';
import { useToday } from '@/stores/today';
import { useUserData } from '@/stores/userData';
import type { Plan } from '@/types/plan';
import type { Pose } from '@/types/pose';

import { useAttempt } from './useAttempt';

export function usePlans(): Plan[] {
  return useUserData((state) => state.data.plans);
}

export function useHasPlan(id: string): boolean {
  return useUserData((state) => state.data.plans.some((plan) => plan.id === id));
}

export function useCompletedCount(planId: string): number {
  return useUserData((state) => completedCount(state.data, planId));
}

/** What is worth saying about a plan's dates today: nothing once it runs with no end. */
export function usePlanPeriod({ startDate, endDate }: Plan): string | undefined {
  const today = useToday();
  if (startDate > today) return `Starts ${formatShortDay(startDate)}`;
  if (endDate === null) return undefined;
  return `${endDate < today ? 'Ended' : 'Until'} ${formatShortDay(endDate)}`;
}

interface PlanActions {
  /** Opens an empty editor, or says that there is no room before anything is typed. */
  startNew: (firstPose?: Pose) => void;
  /** Opens the editor on a copy, which is stored only on Save. */
  duplicate: (plan: Plan) => void;
  addPose: (plan: Plan, pose: Pose) => void;
  setActive: (plan: Plan, active: boolean) => void;
  remove: (plan: Plan) => void;
}

/** Each action reports its own outcome in a toast. */
export function usePlanActions(): PlanActions {
  const attempt = useAttempt();
  const showToast = useToast();
  const hasRoom = useUserData(({ data }) => data.plans.length < MAX_PLANS);
  const report = async (write: Promise<void>, text: string): Promise<void> => {
    if (await attempt(write)) showToast({ text });
  };
  const openNew = (params: { poseId?: string; copyOf?: string }): void => {
    if (hasRoom) router.navigate({ pathname: '/plan/[id]', params: { id: 'new', ...params } });
    else showToast({ text: TOO_MANY_PLANS, tone: 'error' });
  };

  return {
    startNew: (firstPose) => openNew(firstPose ? { poseId: firstPose.id } : {}),
    duplicate: (plan) => openNew({ copyOf: plan.id }),
    addPose: (plan, pose) =>
      report(
        addPoseToPlan(plan.id, { poseId: pose.id, holdSec: pose.defaultHoldSec }),
        `Added to ${plan.name}`
      ),
    setActive: (plan, active) =>
      report(setPlanActive(plan.id, active), `${plan.name} ${active ? 'resumed' : 'paused'}`),
    remove: (plan) => report(deletePlan(plan.id), `${plan.name} deleted`),
  };
}
