import type { Capsule } from '../solid';
import { type Frame, type Vec3, WORLD, moved, pointToWorld, turned } from '../vector';
import { BUILD, type Digit, type Finger, FINGERS, type HandPose } from './anatomy';

/** One bone of a digit. Its frame has y along the bone and z out of the pad. */
export interface DigitBone extends Capsule {
  frame: Frame;
}

/** A posed hand's volumes, in hand space. */
export interface HandBody {
  digits: Record<Digit, DigitBone[]>;
  /** The long bones behind the four fingers. */
  shafts: Capsule[];
  heel: Capsule;
  /** The pad along the little finger's edge of the palm. */
  edge: Capsule;
  /** The ball of the thumb. */
  ball: Capsule;
  /** The skin between thumb and index. */
  web: Capsule;
  /** The pads under the fingers' roots. */
  mounts: Capsule;
}

const CUP_SHARE: Record<Finger, number> = { index: 0, middle: 0, ring: 0.45, little: 1 };
const CUP_PIVOT: Vec3 = [0, 2, 0];

export const capsule = (from: Vec3, to: Vec3, fromRadius: number, toRadius: number): Capsule => ({
  from,
  to,
  fromRadius,
  toRadius,
});

function chain(digit: Digit, root: Frame, bends: readonly number[]): DigitBone[] {
  const { lengths, radii } = BUILD[digit];
  let joint = root;
  return lengths.map((boneLength, index) => {
    const frame = turned(joint, 'x', bends[index]);
    joint = moved(frame, [0, boneLength, 0]);
    return { ...capsule(frame.origin, joint.origin, radii[index], radii[index + 1]), frame };
  });
}

function knuckleFrame(finger: Finger, cup: number): Frame {
  const fold = cup * CUP_SHARE[finger];
  const [x, y, z] = BUILD[finger].root;
  const shaft = turned(turned(moved(WORLD, CUP_PIVOT), 'x', fold * 0.6), 'y', fold * 0.7);
  return moved(shaft, [x, y - CUP_PIVOT[1], z]);
}

function fingerBones(finger: Finger, pose: HandPose): DigitBone[] {
  const [spread, knuckle, middle, end] = pose[finger];
  const root = turned(turned(knuckleFrame(finger, pose.cup), 'x', knuckle), 'z', -spread);
  return chain(finger, root, [0, middle, end]);
}

function thumbBones({ thumb: [spread, lift, twist, knuckle, end] }: HandPose): DigitBone[] {
  const aimed = turned(turned(moved(WORLD, BUILD.thumb.root), 'z', -spread), 'x', lift);
  // The saddle joint rolls the pad toward the fingers as the thumb lifts: this is opposition.
  const roll = 55 + lift * 0.8 + twist;
  return chain('thumb', turned(aimed, 'y', -roll), [0, knuckle, end]);
}

export function handBody(pose: HandPose): HandBody {
  const digits = {
    thumb: thumbBones(pose),
    index: fingerBones('index', pose),
    middle: fingerBones('middle', pose),
    ring: fingerBones('ring', pose),
    little: fingerBones('little', pose),
  };
  const [thumbShaft] = digits.thumb;
  const littleKnuckle = knuckleFrame('little', pose.cup);
  return {
    digits,
    shafts: FINGERS.map((finger) => {
      const { from, fromRadius } = digits[finger][0];
      return capsule([BUILD[finger].root[0] * 0.48, 1.6, -0.15], from, 1.25, fromRadius + 0.06);
    }),
    heel: capsule([-0.95, 1.5, 0], [0.95, 1.5, 0], 1.5, 1.5),
    edge: capsule([-1.75, 2.6, 0.1], pointToWorld(littleKnuckle, [0, -1.1, 0.15]), 1.4, 1),
    ball: capsule([1.1, 3, 0.1], pointToWorld(thumbShaft.frame, [0, 3, 0.4]), 1.45, 1.1),
    web: capsule([2.1, 6, -0.05], pointToWorld(thumbShaft.frame, [0, 4, 0.2]), 0.95, 0.75),
    mounts: capsule([2.1, 8.2, 0.2], pointToWorld(littleKnuckle, [0.6, 0.1, 0.1]), 0.85, 0.8),
  };
}

export const palmOf = ({ shafts, heel, edge, ball, web, mounts }: HandBody): Capsule[] => [
  ...shafts,
  heel,
  edge,
  ball,
  web,
  mounts,
];

/** A capsule in hand space, carried into the world. The frame of a left hand is mirrored. */
export const placed = (frame: Frame, { from, to, fromRadius, toRadius }: Capsule): Capsule =>
  capsule(pointToWorld(frame, from), pointToWorld(frame, to), fromRadius, toRadius);
