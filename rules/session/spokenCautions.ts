import { CONDITION_NAMES } from '@/rules/conditions';
import { groupCautions, type CautionGroup } from '@/rules/poses/cautionGroups';
import type { Condition, Pose } from '@/types/pose';

const SHORT_NAMES: Record<Condition, string> = {
  knee: 'sore knees',
  'lower-back': 'back pain',
  hip: 'sore hips',
  ankle: 'sore ankles',
  wrist: 'sore wrists',
  shoulder: 'sore shoulders',
  neck: 'neck pain',
  balance: 'poor balance',
  'high-blood-pressure': 'high blood pressure',
  heart: 'a heart condition',
  glaucoma: 'glaucoma',
  osteoporosis: 'osteoporosis',
  hernia: 'a hernia',
  pregnancy: 'pregnancy',
};

function inFull({ title, entries }: CautionGroup): string {
  const sentences = entries.map(
    ({ conditions, advice }) =>
      `${conditions.map((condition) => CONDITION_NAMES[condition]).join(', ')}. ${advice}`
  );
  return `${title}. ${sentences.join(' ')}`;
}

function byName({ title, entries }: CautionGroup): string {
  const names = entries.flatMap(({ conditions }) => conditions.map((one) => SHORT_NAMES[one]));
  return `${title} ${names.join(', ')}.`;
}

/** The user's own cautions in full. For someone who has set no conditions, all of them by name. */
export function spokenCautions(pose: Pose, conditions: readonly Condition[]): string[] {
  const groups = groupCautions(pose, conditions);
  return conditions.length > 0 ? groups.filter(({ own }) => own).map(inFull) : groups.map(byName);
}
