import type { Pose } from '@/types/pose';

/** Typical times with the brief voice: into and out of a pose, and over to its second side. */
const IN_AND_OUT_SEC = 25;
const SWITCH_SEC = 15;

/** An item whose pose has left the catalogue takes no time, because the session passes over it. */
export function estimateSeconds(
  items: readonly { poseId: string; holdSec: number }[],
  findPose: (id: string) => Pose | undefined
): number {
  return items.reduce((total, { poseId, holdSec }) => {
    const pose = findPose(poseId);
    if (!pose) return total;
    return total + IN_AND_OUT_SEC + holdSec + (pose.twoSided ? SWITCH_SEC + holdSec : 0);
  }, 0);
}

export function formatMinutes(seconds: number): string {
  return `${seconds > 0 ? Math.max(1, Math.round(seconds / 60)) : 0} min`;
}
