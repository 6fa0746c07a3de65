import type { Frame, Vec3 } from '../vector';

/*
 * Centimetres; y is up and the mat's top is y = 0. At rest the figure stands facing +z with its
 * left toward +x, arms hanging, palms to the thighs, thumbs forward, and every bone's frame has the
 * world's axes. Right-side offsets are the left's with x negated.
 */

export type Side = 'left' | 'right';
export const SIDES: readonly Side[] = ['left', 'right'];

/** Each bone's joint, as an offset in the frame of the bone before it. The pelvis is the root. */
export const TRUNK_JOINTS = {
  lowerBack: [0, 8, -1.5],
  midBack: [0, 11, 0],
  chest: [0, 12, 0],
  neck: [0, 20, -1],
  head: [0, 9, 1.5],
} as const satisfies Record<string, Vec3>;

/** From the chest. */
export const ARM_JOINTS = {
  collar: [2.5, 15.5, 1],
  upperArm: [14.5, -0.5, -1],
  forearm: [0, -29.5, 0],
  hand: [0, -25.5, 0],
} as const satisfies Record<string, Vec3>;

/** From the pelvis, whose origin lies midway between the hip joints. */
export const LEG_JOINTS = {
  thigh: [8.6, 0, 0],
  shin: [0, -42, 0],
  foot: [0, -40, 0],
  toes: [0, -5.2, 13],
} as const satisfies Record<string, Vec3>;

export type TrunkBone = 'pelvis' | keyof typeof TRUNK_JOINTS;
export type LimbBone = keyof typeof ARM_JOINTS | keyof typeof LEG_JOINTS;

/** A posed figure: every bone's frame in world space, with its origin at the bone's joint. */
export interface Skeleton {
  trunk: Record<TrunkBone, Frame>;
  left: Record<LimbBone, Frame>;
  right: Record<LimbBone, Frame>;
}
