import { DIFFICULTIES, type Caution, type Condition, type Pose } from '@/types/pose';

import { STAND_INS } from './standIns';

/** The pose's cautions that concern this user, "avoid" first. */
export function ownCautions(pose: Pose, conditions: readonly Condition[]): Caution[] {
  return pose.cautions
    .filter(({ condition }) => conditions.includes(condition))
    .sort((a, b) => Number(b.level === 'avoid') - Number(a.level === 'avoid'));
}

export function ownCautionLevel(
  pose: Pose,
  conditions: readonly Condition[]
): Caution['level'] | undefined {
  return ownCautions(pose, conditions)[0]?.level;
}

const hardness = (pose: Pose): number => DIFFICULTIES.indexOf(pose.difficulty);

function likeness(candidate: Pose, pose: Pose): number {
  const shared = candidate.bodyAreas.filter((area) => pose.bodyAreas.includes(area));
  const standIn = STAND_INS[pose.id]?.indexOf(candidate.id) ?? -1;
  return (
    (standIn < 0 ? 0 : 80 - 10 * standIn) +
    (candidate.id === pose.easier.poseId ? 100 : 0) +
    (candidate.bodyAreas[0] === pose.bodyAreas[0] ? 4 : 0) +
    (candidate.family === pose.family ? 3 : 0) +
    2 * shared.length -
    0.5 * (candidate.bodyAreas.length - shared.length) -
    6 * hardness(candidate)
  );
}

/** Poses that carry none of the user's cautions and are no harder, the most alike first. */
export function alternativesTo(
  pose: Pose,
  conditions: readonly Condition[],
  catalogue: readonly Pose[]
): Pose[] {
  return catalogue
    .filter((other) => other.id !== pose.id && other.kind === pose.kind)
    .filter((other) => hardness(other) <= hardness(pose) && !ownCautionLevel(other, conditions))
    .sort((a, b) => likeness(b, pose) - likeness(a, pose));
}

const ASKS_FOR_BREATHS = /only a few (easy )?breaths/;
const ASKS_FOR_SHORT = /only briefly|(hold|rest|it) short\b/;

/** The longest hold that this user's own cautions leave room for. */
export function ownHoldLimit(pose: Pose, conditions: readonly Condition[]): number {
  const advice = ownCautions(pose, conditions)
    .map((caution) => caution.advice)
    .join(' ');
  if (ASKS_FOR_BREATHS.test(advice)) return Math.min(pose.defaultHoldSec, 20);
  return ASKS_FOR_SHORT.test(advice) ? Math.min(pose.defaultHoldSec, 30) : Infinity;
}
