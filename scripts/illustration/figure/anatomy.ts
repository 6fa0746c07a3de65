import type { Capsule } from '../solid';
import { pointToWorld, type Frame, type Vec3 } from '../vector';
import type { Build } from './appearance';
import type { Side } from './bones';

/* The body's measurements, in centimetres. Both the drawn surface and the flesh come from here. */

/** A slice of the resting trunk: height above the hip joints, half width, front z and back z. */
export type TrunkSlice = readonly [y: number, halfWidth: number, front: number, back: number];

// prettier-ignore
export const TRUNK_SLICES: Record<Build, readonly TrunkSlice[]> = {
  slight: [
    [-8, 10.5, 2.4, -7.5], [0, 14.4, 6.8, -9.4], [8, 13.9, 7.6, -9.2], [19, 11.6, 7.4, -8.2],
    [28, 12.6, 8.8, -9.6], [35, 13.6, 10.2, -10.6], [43, 14, 7.6, -10.6], [53, 10.5, 1.4, -7.6],
  ],
  full: [
    [-8, 11, 2.4, -7.7], [0, 15.2, 7.8, -9.6], [8, 14.9, 8.9, -9.5], [19, 13, 8.6, -8.6],
    [28, 13.5, 9.7, -9.8], [35, 14.2, 11.2, -10.7], [43, 14.3, 8.1, -10.7], [53, 10.5, 1.6, -7.6],
  ],
  broad: [
    [-8, 10.5, 2.4, -7.5], [0, 14.3, 7.3, -9.4], [8, 13.9, 8.2, -9.3], [19, 13.3, 8.5, -8.8],
    [28, 14.2, 9.2, -10], [35, 15, 9.8, -10.8], [43, 15.3, 8.8, -10.9], [53, 11.5, 2.4, -8],
  ],
};

/** A slice of a limb: how far below its joint, its radius, and how far forward its centre lies. */
export type LimbSlice = readonly [down: number, radius: number, forward: number];
export type LongBone = 'upperArm' | 'forearm' | 'thigh' | 'shin';

// prettier-ignore
const LIMB_SLICES: Record<LongBone, readonly LimbSlice[]> = {
  upperArm: [[0, 4.1, 0], [7, 4.4, 0], [17, 4, 0], [29.5, 3.25, 0]],
  forearm: [[0, 3.25, 0], [7, 3.45, 0], [18, 2.5, 0], [25.5, 2, 0]],
  thigh: [[0, 7.3, -0.3], [12, 7.9, 0], [28, 6.55, 0.3], [42, 4.8, 0]],
  shin: [[0, 4.8, 0], [12, 5.15, -0.9], [28, 3.4, -0.4], [40, 2.8, 0]],
};

const GIRTH: Record<Build, { arm: number; leg: number; neck: number }> = {
  slight: { arm: 1, leg: 1, neck: 4.3 },
  full: { arm: 1.08, leg: 1.06, neck: 4.5 },
  broad: { arm: 1.13, leg: 1.02, neck: 5.1 },
};

export function limbSlices(bone: LongBone, build: Build): LimbSlice[] {
  const girth = GIRTH[build][bone === 'thigh' || bone === 'shin' ? 'leg' : 'arm'];
  const slices = LIMB_SLICES[bone];
  // Wrists and ankles are alike in every build, so that the same hands and feet fit.
  const fixed = bone === 'forearm' || bone === 'shin' ? slices.length - 1 : -1;
  return slices.map(([down, radius, z], i) => [down, i === fixed ? radius : radius * girth, z]);
}

export const capsule = (
  from: Vec3,
  fromRadius: number,
  to: Vec3 = from,
  toRadius: number = fromRadius
): Capsule => ({ from, to, fromRadius, toRadius });

const placedPoint = (frame: Frame, local: Vec3, side: Side | null): Vec3 =>
  pointToWorld(frame, side === 'right' ? [-local[0], local[1], local[2]] : local);

/** A capsule given in a bone's frame for the left side, in world space. */
export function placed(frame: Frame, local: Capsule, side: Side | null = null): Capsule {
  const { from, to, fromRadius, toRadius } = local;
  return {
    from: placedPoint(frame, from, side),
    to: placedPoint(frame, to, side),
    fromRadius,
    toRadius,
  };
}

export const neckOf = (build: Build): Capsule =>
  capsule([0, 0, -0.3], GIRTH[build].neck + 0.2, [0, 10.5, 1.3], GIRTH[build].neck);

export const BUTTOCK = capsule([6.2, -1.2, -3.4], 7.6);
/** In the collar's frame: the slope from the neck to the shoulder. */
export const SHOULDER_SLOPE = capsule([0, 4.2, -3.4], 4.2, [12, 0.2, -1.2], 3.4);

export const SKULL = capsule([0, 10.2, -0.2], 7.9, [0, 10.4, 2.6], 7.6);
export const JAW = capsule([0, 6, 3.4], 6.2, [0, -0.2, 6.6], 2.4);

/** Heel, instep, outer edge and ball. The arch is the gap that they leave on the inner side. */
export const FOOT: readonly Capsule[] = [
  capsule([0, 0, 0], 2.3, [0, -4.3, -2.2], 2.7),
  capsule([0, -1.6, 1.6], 2.7, [-1.5, -5.1, 12.4], 1.7),
  capsule([0.5, -4.6, -1], 2.4, [2.3, -5.5, 11.2], 1.5),
  capsule([-2, -5.4, 12.8], 1.6, [2.3, -5.7, 11.6], 1.3),
];

/** In the toes' frame, big toe first. */
export const TOES: readonly Capsule[] = [
  capsule([-2.3, -0.3, 0.4], 1.4, [-2.4, -0.6, 4.5], 1.2),
  capsule([-0.4, -0.3, 0.4], 1.05, [-0.35, -0.95, 4.7], 0.85),
  capsule([0.8, -0.4, 0], 1, [1.1, -1, 4.1], 0.8),
  capsule([1.9, -0.6, -0.6], 0.95, [2.4, -1.05, 3.1], 0.75),
  capsule([2.8, -0.8, -1.4], 0.9, [3.45, -1.1, 1.7], 0.7),
];
