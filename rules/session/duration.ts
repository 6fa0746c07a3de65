import type { Pose } from '@/types/pose';
import type { Settings } from '@/types/userData';

/** Typical seconds into and out of a pose, and over to its second side. */
const EVERY_STEP = { inAndOut: 46, switching: 50 };
const PACES = { full: EVERY_STEP, off: EVERY_STEP, brief: { inAndOut: 24, switching: 20 } };

/** An item whose pose has left the catalogue takes no time, because the session passes over it. */
export function estimateSeconds(
  items: readonly { poseId: string; holdSec: number }[],
  findPose: (id: string) => Pose | undefined,
  voice: Settings['voice']
): number {
  const { inAndOut, switching } = PACES[voice];
  return items.reduce((total, { poseId, holdSec }) => {
    const pose = findPose(poseId);
    if (!pose) return total;
    return total + inAndOut + holdSec + (pose.twoSided ? switching + holdSec : 0);
  }, 0);
}

export function formatMinutes(seconds: number): string {
  return `${seconds > 0 ? Math.max(1, Math.round(seconds / 60)) : 0} min`;
}
