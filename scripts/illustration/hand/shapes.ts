import type { Side } from '../figure/bones';
import type { Capsule } from '../solid';
import { type Frame, scale } from '../vector';
import { DIGITS, type HandPose, type ThumbAngles } from './anatomy';
import { handBody, palmOf, placed } from './handBody';

/** Four fingers curled alike. A fan of 0 holds them side by side, and 1 spreads them wide. */
function evenly(fan: number, curl: [number, number, number], thumb: ThumbAngles): HandPose {
  return {
    thumb,
    index: [-1.5 + 15 * fan, ...curl],
    middle: [2 * fan, ...curl],
    ring: [1.5 - 12 * fan, ...curl],
    little: [3 - 28 * fan, ...curl],
    cup: 0,
  };
}

export const HAND_SHAPES = {
  /** Pressed on the mat. */
  flat: evenly(0.7, [7, 0, -4], [48, 2, -10, 0, -2]),
  together: evenly(0, [2, 2, 1], [27, 6, 0, 24, 4]),
  spread: evenly(1, [0, 2, 2], [54, 8, 0, 0, -10]),
  relaxed: {
    thumb: [32, 22, 0, 14, 12],
    index: [4, 10, 16, 8],
    middle: [0, 14, 22, 10],
    ring: [-3, 17, 26, 12],
    little: [-8, 18, 28, 14],
    cup: 5,
  },
  fist: { ...evenly(0.1, [85, 100, 55], [21, 56, 0, 36, 50]), index: [2, 80, 100, 56] },
  /** Around an ankle, a wrist or a foot. */
  grip: evenly(0.15, [35, 48, 28], [28, 52, 0, 12, 25]),
  hook: evenly(0, [15, 80, 55], [30, 10, 0, 20, 5]),
  /** Index and middle fingers around a big toe. */
  toeHold: {
    ...evenly(0.1, [82, 100, 55], [24, 42, 0, 14, 28]),
    index: [0, 30, 70, 45],
    middle: [0, 32, 74, 45],
  },
  interlaced: evenly(0.5, [65, 62, 25], [44, 14, 0, 14, 14]),
  cupped: { ...evenly(0, [22, 20, 10], [26, 18, 0, 22, 8]), cup: 10 },
  /** Tented on the fingertips. */
  fingertips: { ...evenly(0.8, [38, 24, 12], [42, 45, 0, 8, 10]), cup: 10 },
  chin: { ...evenly(0.4, [8, 8, 4], [22, 40, 0, 16, 28]), index: [2, 42, 58, 36] },
  point: { ...evenly(0.1, [85, 100, 55], [17, 56, 0, 35, 46]), index: [0, 2, 2, 0] },
} satisfies Record<string, HandPose>;

export type HandShapeName = keyof typeof HAND_SHAPES;

const localCapsules = new Map<HandShapeName, Capsule[]>();

function capsulesOf(shape: HandShapeName): Capsule[] {
  let capsules = localCapsules.get(shape);
  if (!capsules) {
    const body = handBody(HAND_SHAPES[shape]);
    capsules = [...palmOf(body), ...DIGITS.flatMap((digit) => body.digits[digit])];
    localCapsules.set(shape, capsules);
  }
  return capsules;
}

/** The frame that carries hand space into the world, from the skeleton's hand bone. */
export const handSpace = (wrist: Frame, side: Side): Frame => ({
  origin: wrist.origin,
  x: wrist.z,
  y: scale(wrist.y, -1),
  z: scale(wrist.x, side === 'left' ? -1 : 1),
});

/** Nine capsules of palm, then three for each digit from thumb to little finger, in world space. */
export function handCapsules(wrist: Frame, side: Side, shape: HandShapeName): Capsule[] {
  const frame = handSpace(wrist, side);
  return capsulesOf(shape).map((local) => placed(frame, local));
}
