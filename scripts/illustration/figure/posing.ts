import {
  WORLD,
  degrees,
  directionToWorld,
  dot,
  moved,
  pointToWorld,
  radians,
  turned,
  type Frame,
  type Vec3,
} from '../vector';
import {
  ARM_JOINTS,
  LEG_JOINTS,
  TRUNK_JOINTS,
  type LimbBone,
  type Side,
  type Skeleton,
} from './bones';
import {
  LIMB_MOTIONS,
  SPINE_JOINTS,
  SPINE_MOTIONS,
  type BallJoint,
  type LimbMotion,
  type SpineJoint,
  type SpineMotion,
} from './joints';

/** Every joint angle in degrees, at the places that `SPINE_SLOTS` and `LIMB_SLOTS` give. */
export type Angles = Float64Array;

const slotsFrom = <Name extends string>(names: readonly Name[], first: number) =>
  Object.fromEntries(names.map((name, index) => [name, first + index])) as Record<Name, number>;

const SPINE_COUNT = SPINE_JOINTS.length * SPINE_MOTIONS.length;
export const ANGLE_COUNT = SPINE_COUNT + 2 * LIMB_MOTIONS.length;
export const SPINE_SLOTS = Object.fromEntries(
  SPINE_JOINTS.map((joint, index) => [joint, slotsFrom(SPINE_MOTIONS, index * 3)])
) as Record<SpineJoint, Record<SpineMotion, number>>;
export const LIMB_SLOTS: Record<Side, Record<LimbMotion, number>> = {
  left: slotsFrom(LIMB_MOTIONS, SPINE_COUNT),
  right: slotsFrom(LIMB_MOTIONS, SPINE_COUNT + LIMB_MOTIONS.length),
};

export const signOf = (side: Side): number => (side === 'left' ? 1 : -1);
export const onSide = ([x, y, z]: Vec3, side: Side): Vec3 => [x * signOf(side), y, z];

/** The left limb's axes in the middle of its range, within the chest or the pelvis. */
const MID_RANGE: Record<BallJoint, Frame> = {
  shoulder: turned(turned(WORLD, 'y', 45), 'x', -90),
  hip: turned(WORLD, 'x', -70),
};
/** Undoes the 45° by which the shoulder's middle lies out from the front. */
const NEUTRAL_TURN: Record<BallJoint, number> = { shoulder: -45, hip: 0 };

/** The raise and spread that point a limb along a unit direction in world space. */
export function swingToward(
  joint: BallJoint,
  parent: Frame,
  side: Side,
  direction: Vec3
): [raise: number, spread: number] {
  const local = onSide(
    [dot(direction, parent.x), dot(direction, parent.y), dot(direction, parent.z)],
    side
  );
  const middle = MID_RANGE[joint];
  const [raise, spread] = [dot(local, middle.z), dot(local, middle.x)];
  const sine = Math.hypot(raise, spread);
  const perUnit = degrees(Math.atan2(sine, -dot(local, middle.y))) / (sine || 1);
  return [raise * perUnit, spread * perUnit];
}

/** A left limb's axes within its parent. */
function swung(joint: BallJoint, raise: number, spread: number, turn: number): Frame {
  const heading = degrees(Math.atan2(spread, raise));
  const swing = Math.sqrt(raise * raise + spread * spread);
  const tipped = turned(turned(MID_RANGE[joint], 'y', heading), 'x', -swing);
  return turned(tipped, 'y', turn + NEUTRAL_TURN[joint] - heading);
}

function attached(parent: Frame, local: Frame, side: Side, origin: Vec3): Frame {
  const sign = signOf(side);
  return {
    origin,
    x: directionToWorld(parent, [local.x[0], local.x[1] * sign, local.x[2] * sign]),
    y: directionToWorld(parent, onSide(local.y, side)),
    z: directionToWorld(parent, onSide(local.z, side)),
  };
}

function poseLimbs(trunk: Skeleton['trunk'], angles: Angles, side: Side): Record<LimbBone, Frame> {
  const at = LIMB_SLOTS[side];
  const sign = signOf(side);

  const arm = swung(
    'shoulder',
    angles[at.shoulderRaise],
    angles[at.shoulderSpread],
    angles[at.shoulderTurn]
  );
  // The collarbone follows the arm up and forward, as a shoulder blade does.
  const raised = (1 - arm.y[1]) / 2;
  const shrug = angles[at.shrug] + 24 * raised * raised;
  const reach = angles[at.shoulderReach] - 8 * arm.y[2];
  const collarBase = moved(trunk.chest, onSide(ARM_JOINTS.collar, side));
  const collar = turned(turned(collarBase, 'y', -sign * reach), 'z', sign * shrug);
  const shoulder = pointToWorld(collar, onSide(ARM_JOINTS.upperArm, side));
  const upperArm = attached(trunk.chest, arm, side, shoulder);
  const halfTurn = (sign * angles[at.forearmTurn]) / 2;
  const elbow = turned(moved(upperArm, ARM_JOINTS.forearm), 'x', -angles[at.elbowBend]);
  const forearm = turned(elbow, 'y', halfTurn);
  const wrist = turned(moved(forearm, ARM_JOINTS.hand), 'y', halfTurn);
  const hand = turned(turned(wrist, 'z', -sign * angles[at.wristBend]), 'x', -angles[at.wristTilt]);

  const leg = swung('hip', angles[at.hipRaise], angles[at.hipSpread], angles[at.hipTurn]);
  const hip = pointToWorld(trunk.pelvis, onSide(LEG_JOINTS.thigh, side));
  const thigh = attached(trunk.pelvis, leg, side, hip);
  const knee = turned(moved(thigh, LEG_JOINTS.shin), 'x', angles[at.kneeBend]);
  const shin = turned(knee, 'y', sign * angles[at.shinTurn]);
  const ankle = turned(moved(shin, LEG_JOINTS.foot), 'x', angles[at.anklePoint]);
  const foot = turned(ankle, 'z', -sign * angles[at.ankleRoll]);
  const toes = turned(moved(foot, LEG_JOINTS.toes), 'x', -angles[at.toeLift]);

  return { collar, upperArm, forearm, hand, thigh, shin, foot, toes };
}

/** Forward kinematics: every bone's frame, from the pelvis's frame and the joint angles. */
export function poseSkeleton(pelvis: Frame, angles: Angles): Skeleton {
  const curved = (parent: Frame, joint: SpineJoint): Frame => {
    const { bend, side, twist } = SPINE_SLOTS[joint];
    const bent = turned(moved(parent, TRUNK_JOINTS[joint]), 'x', angles[bend]);
    return turned(turned(bent, 'z', -angles[side]), 'y', angles[twist]);
  };
  const lowerBack = curved(pelvis, 'lowerBack');
  const midBack = curved(lowerBack, 'midBack');
  const chest = curved(midBack, 'chest');
  const neck = curved(chest, 'neck');
  const trunk = { pelvis, lowerBack, midBack, chest, neck, head: curved(neck, 'head') };
  return {
    trunk,
    left: poseLimbs(trunk, angles, 'left'),
    right: poseLimbs(trunk, angles, 'right'),
  };
}

/** Standing, with the arms hanging `armsOut` degrees from the sides. */
export function restingAngles(armsOut = 0): Angles {
  const angles = new Float64Array(ANGLE_COUNT);
  const hanging: Vec3 = [Math.sin(radians(armsOut)), -Math.cos(radians(armsOut)), 0];
  const arm = swingToward('shoulder', WORLD, 'left', hanging);
  const leg = swingToward('hip', WORLD, 'left', [0, -1, 0]);
  for (const at of Object.values(LIMB_SLOTS)) {
    [angles[at.shoulderRaise], angles[at.shoulderSpread]] = arm;
    [angles[at.hipRaise], angles[at.hipSpread]] = leg;
  }
  return angles;
}
