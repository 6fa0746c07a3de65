import { degrees } from '../vector';

export type JointRange = 'usual' | 'advanced';

/** Low and high in degrees, then the same for advanced poses. */
type Limits = readonly [number, number, number, number];

/** Positive: bend is forward, twist and side are toward the left. */
export const SPINE_LIMITS = {
  lowerBack: { bend: [-28, 32, -42, 38], twist: [-12, 12, -16, 16], side: [-18, 18, -24, 24] },
  midBack: { bend: [-26, 28, -42, 34], twist: [-28, 28, -36, 36], side: [-18, 18, -24, 24] },
  chest: { bend: [-20, 26, -34, 32], twist: [-32, 32, -42, 42], side: [-16, 16, -20, 20] },
  neck: { bend: [-35, 45, -45, 62], twist: [-38, 38, -42, 42], side: [-24, 24, -28, 28] },
  head: { bend: [-32, 22, -40, 30], twist: [-45, 45, -48, 48], side: [-16, 16, -18, 18] },
} as const satisfies Record<string, Record<string, Limits>>;

/** Positive: turns are outward, palm toward the front, ankle pointed, sole inward, toes lifted. */
export const LIMB_LIMITS = {
  shrug: [-14, 22, -16, 28],
  shoulderReach: [-24, 26, -32, 32],
  shoulderTurn: [-135, 105, -165, 135],
  elbowBend: [0, 148, 0, 156],
  forearmTurn: [-100, 95, -110, 105],
  wristBend: [-95, 75, -105, 85],
  wristTilt: [-35, 25, -42, 32],
  hipTurn: [-60, 105, -80, 125],
  kneeBend: [0, 158, 0, 166],
  shinTurn: [-30, 35, -40, 45],
  anklePoint: [-42, 78, -48, 85],
  ankleRoll: [-22, 42, -28, 55],
  toeLift: [-30, 88, -40, 95],
} as const satisfies Record<string, Limits>;

/*
 * Hips and shoulders swing away from the middle of their range and then turn about the bone, so
 * the one direction with no clear turn lies where no limb can go. Each list gives the largest
 * swing at every 45°, starting at "raised" and going round by outward, lowered and inward.
 */
const SWING_LIMITS = {
  shoulder: {
    usual: [105, 100, 100, 130, 112, 100, 92, 100],
    advanced: [125, 120, 118, 148, 130, 110, 102, 115],
  },
  hip: {
    usual: [78, 80, 82, 88, 102, 80, 40, 58],
    advanced: [100, 105, 98, 110, 135, 100, 52, 72],
  },
} as const;

export type BallJoint = keyof typeof SWING_LIMITS;
export type SpineJoint = keyof typeof SPINE_LIMITS;
export type SpineMotion = keyof (typeof SPINE_LIMITS)[SpineJoint];
export type LimbMotion = keyof typeof LIMB_LIMITS | `${BallJoint}${'Raise' | 'Spread'}`;

export const SPINE_JOINTS = Object.keys(SPINE_LIMITS) as SpineJoint[];
export const SPINE_MOTIONS: readonly SpineMotion[] = ['bend', 'twist', 'side'];
export const LIMB_MOTIONS = [
  ...Object.keys(LIMB_LIMITS),
  ...['shoulderRaise', 'shoulderSpread', 'hipRaise', 'hipSpread'],
] as LimbMotion[];

/** Degrees past the limits: negative below them, positive above, zero within. */
export function beyondLimits(angle: number, limits: Limits, range: JointRange): number {
  const low = limits[range === 'usual' ? 0 : 2];
  const high = limits[range === 'usual' ? 1 : 3];
  return angle < low ? angle - low : angle > high ? angle - high : 0;
}

export function beyondSwing(
  joint: BallJoint,
  raise: number,
  spread: number,
  range: JointRange
): number {
  const limits = SWING_LIMITS[joint][range];
  const position = ((degrees(Math.atan2(spread, raise)) + 360) % 360) / 45;
  const index = Math.floor(position);
  const limit = limits[index] + (limits[(index + 1) % 8] - limits[index]) * (position - index);
  return Math.max(0, Math.sqrt(raise * raise + spread * spread) - limit);
}
