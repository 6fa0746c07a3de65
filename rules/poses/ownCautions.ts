import { DIFFICULTIES, type Caution, type Condition, type Pose } from '@/types/pose';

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
  return (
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
