import { useMemo } from 'react';

import { adapt } from '@/rules/routines/adapt';
import { practiceIdOf } from '@/rules/routines/practice';
import { estimateSeconds, formatMinutes } from '@/rules/session/duration';
import { CATALOGUE, findPose } from '@/services/catalogue';
import { COURSE, ROUTINES } from '@/services/routines';
import { useToday } from '@/stores/today';
import type { AdaptedItem, Course, Routine, RoutineItem } from '@/types/routine';

import { useConditions } from './useConditions';
import { useSetting } from './useSetting';

export const useRoutines = (): readonly Routine[] => ROUTINES;

export const useCourse = (): Course => COURSE;

export const usePracticeId = (routine: Routine): string => practiceIdOf(routine.id, useToday());

export interface Sequence {
  items: AdaptedItem[];
  /** "12 min" */
  length: string;
}

/** A routine or lesson as this user would practise it. */
export function useSequence(original: RoutineItem[]): Sequence {
  const conditions = useConditions();
  const [voice] = useSetting('voice');
  return useMemo(() => {
    const items = adapt(original, conditions, CATALOGUE);
    return {
      items,
      length: formatMinutes(estimateSeconds(items, findPose, { voice, conditions })),
    };
  }, [original, conditions, voice]);
}
