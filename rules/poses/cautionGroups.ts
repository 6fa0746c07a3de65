import type { Caution, Condition, Pose } from '@/types/pose';

export interface CautionGroup {
  title: string;
  own: boolean;
  level: Caution['level'];
  /** Conditions that share their advice are listed together. */
  entries: { conditions: Condition[]; advice: string }[];
}

const GROUPS: Omit<CautionGroup, 'entries'>[] = [
  { title: 'For you: avoid this one', own: true, level: 'avoid' },
  { title: 'For you: take care', own: true, level: 'modify' },
  { title: 'Avoid with', own: false, level: 'avoid' },
  { title: 'Take care with', own: false, level: 'modify' },
];

/** A pose's cautions in reading order: the user's own first, and "avoid" before "take care". */
export function groupCautions(pose: Pose, conditions: readonly Condition[]): CautionGroup[] {
  return GROUPS.map((group) => {
    const cautions = pose.cautions.filter(
      ({ condition, level }) =>
        level === group.level && conditions.includes(condition) === group.own
    );
    const entries = [...new Set(cautions.map(({ advice }) => advice))].map((advice) => ({
      advice,
      conditions: cautions.filter((one) => one.advice === advice).map((one) => one.condition),
    }));
    return { ...group, entries };
  }).filter(({ entries }) => entries.length > 0);
}
