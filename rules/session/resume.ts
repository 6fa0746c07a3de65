import * as v from 'valibot';

import type { SessionItem } from './script';

export const ResumePointSchema = v.object({
  sessionId: v.string(),
  /** The session's poses when the point was saved. */
  poseIds: v.array(v.string()),
  /** The item to go on with; the number of items if only Mark done is left. */
  item: v.pipe(v.number(), v.integer(), v.minValue(0)),
  practisedMs: v.pipe(v.number(), v.finite(), v.minValue(0)),
});

export type ResumePoint = v.InferOutput<typeof ResumePointSchema>;

/** A point holds for as long as the poses up to it, and the pose at it, are the same. */
export function canResume(
  point: ResumePoint,
  sessionId: string,
  items: readonly SessionItem[]
): boolean {
  if (point.sessionId !== sessionId || point.item === 0 || point.item > items.length) return false;
  return point.poseIds.slice(0, point.item + 1).every((id, index) => id === items[index]?.poseId);
}
