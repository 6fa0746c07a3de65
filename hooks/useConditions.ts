import { useMemo } from 'react';

import { alternativesTo, ownCautionLevel } from '@/rules/poses/ownCautions';
import { CATALOGUE } from '@/services/catalogue';
import { toggleCondition } from '@/stores/settings';
import { useUserData } from '@/stores/userData';
import type { Caution, Condition, Pose } from '@/types/pose';

import { useAttempt } from './useAttempt';

export const useConditions = (): Condition[] => useUserData(({ data }) => data.settings.conditions);

export const useOwnCautionLevel = (pose: Pose): Caution['level'] | undefined =>
  ownCautionLevel(pose, useConditions());

export function useConditionToggle(): (condition: Condition) => void {
  const attempt = useAttempt();
  return (condition) => void attempt(toggleCondition(condition));
}

/** The most similar pose that carries none of the user's cautions and is not taken. */
export function useAlternative(pose: Pose, takenIds: readonly string[] = []): Pose | undefined {
  const conditions = useConditions();
  const alternatives = useMemo(
    () => alternativesTo(pose, conditions, CATALOGUE),
    [pose, conditions]
  );
  return alternatives.find(({ id }) => !takenIds.includes(id));
}
