import { ownCautionLevel, ownHoldLimit } from '@/rules/poses/ownCautions';
import type { PlanDraft } from '@/types/plan';
import type { Caution, Condition, Pose } from '@/types/pose';

import { formatPoseCount } from './poseCount';
import { holdError } from './validate';

/** The poses with a caution for this user, by what it asks, and those with one for other people. */
export type PlanCautions = Record<Caution['level'] | 'general', Pose[]>;

/** Each pose once, in the plan's order. A course has none: it adapts its own poses. */
export function planCautions(
  { items, courseId }: Pick<PlanDraft, 'items' | 'courseId'>,
  conditions: readonly Condition[],
  findPose: (id: string) => Pose | undefined
): PlanCautions {
  const cautions: PlanCautions = { avoid: [], modify: [], general: [] };
  if (courseId !== undefined) return cautions;
  for (const id of new Set(items.map(({ poseId }) => poseId))) {
    const pose = findPose(id);
    if (pose?.cautions.length) cautions[ownCautionLevel(pose, conditions) ?? 'general'].push(pose);
  }
  return cautions;
}

export const concerningPoses = ({ avoid, modify }: PlanCautions): Pose[] => [...avoid, ...modify];

const namesOf = (poses: Pose[]): string => poses.map((pose) => pose.nameEnglish).join(', ');

function linesOf(groups: [heading: string, poses: Pose[]][]): string[] {
  return groups
    .filter(([, poses]) => poses.length > 0)
    .map(([heading, poses]) => `${heading}: ${namesOf(poses)}`);
}

export function ownCautionLines({ avoid, modify }: PlanCautions): string[] {
  return linesOf([
    ['For you to avoid', avoid],
    ['For you to take care in', modify],
  ]);
}

/** Names every pose that carries a caution, the user's own first. */
export function cautionLines(cautions: PlanCautions): string[] {
  const own = ownCautionLines(cautions);
  const heading = own.length > 0 ? 'For other conditions' : 'For some conditions';
  return [...own, ...linesOf([[heading, cautions.general]])];
}

/** The plan list's flag, for a plan that My conditions touches. */
export function concernFlag(cautions: PlanCautions): string | undefined {
  const count = concerningPoses(cautions).length;
  if (count > 0) return `${formatPoseCount(count)} ${count === 1 ? 'concerns' : 'concern'} you`;
}

/** The hold to suggest in place of one that may be saved, but is too long for the pose or the user. */
export function shorterHold(
  pose: Pose,
  holdSec: number,
  conditions: readonly Condition[]
): number | undefined {
  const limit = Math.min(pose.suggestedMaxHoldSec, ownHoldLimit(pose, conditions));
  return holdError(holdSec) === undefined && holdSec > limit ? limit : undefined;
}
