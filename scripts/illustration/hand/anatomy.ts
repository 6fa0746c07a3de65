import type { Vec3 } from '../vector';

/*
 * Hand space is a right hand held up with its palm toward the viewer, in centimetres: the wrist is
 * the origin, x runs toward the thumb, y toward the fingertips and z out of the palm. A left hand
 * is the same hand in a mirrored frame.
 */

export const FINGERS = ['index', 'middle', 'ring', 'little'] as const;
export const DIGITS = ['thumb', ...FINGERS] as const;
export type Finger = (typeof FINGERS)[number];
export type Digit = (typeof DIGITS)[number];

interface DigitBuild {
  root: Vec3;
  /** The last bone ends at the centre of the rounded tip. */
  lengths: readonly [number, number, number];
  /** At the three joints and the tip. */
  radii: readonly [number, number, number, number];
}

export const BUILD: Record<Digit, DigitBuild> = {
  thumb: { root: [1.55, 2.1, 0.15], lengths: [4.4, 3.2, 2.15], radii: [1.4, 1.1, 0.95, 0.77] },
  index: { root: [2.65, 8.5, 0], lengths: [4.2, 2.4, 1.65], radii: [1, 0.86, 0.75, 0.64] },
  middle: { root: [0.7, 8.8, -0.15], lengths: [4.5, 2.7, 1.7], radii: [1, 0.88, 0.76, 0.65] },
  ring: { root: [-1.18, 8.45, -0.05], lengths: [4.2, 2.55, 1.7], radii: [0.95, 0.83, 0.72, 0.62] },
  little: { root: [-2.9, 7.7, 0.1], lengths: [3.4, 1.95, 1.55], radii: [0.88, 0.75, 0.66, 0.57] },
};

/** Degrees. Spread is toward the thumb; the other three curl toward the palm. */
export type FingerAngles = readonly [spread: number, knuckle: number, middle: number, end: number];

/** Degrees. Spread is away from the index, lift is out of the palm, twist turns the pad inward. */
export type ThumbAngles = readonly [
  spread: number,
  lift: number,
  twist: number,
  knuckle: number,
  end: number,
];

export interface HandPose extends Record<Finger, FingerAngles> {
  thumb: ThumbAngles;
  /** How far the little finger's side of the palm folds forward. */
  cup: number;
}

export type Range = readonly [low: number, high: number];

const fingerRanges = (spread: Range): Record<string, Range> => ({
  spread,
  knuckle: [-25, 95],
  middle: [-5, 110],
  end: [-10, 85],
});

/** What an ordinary hand can do, in the order of each digit's angles. */
export const RANGES: Record<Digit, Record<string, Range>> = {
  thumb: {
    spread: [-30, 65],
    lift: [-10, 60],
    twist: [-25, 25],
    knuckle: [-10, 65],
    end: [-25, 85],
  },
  index: fingerRanges([-15, 25]),
  middle: fingerRanges([-18, 18]),
  ring: fingerRanges([-22, 15]),
  little: fingerRanges([-38, 15]),
};

export const CUP_RANGE: Range = [0, 28];
export const WRIST_RANGES = { bend: [-80, 75], lean: [-38, 22] } as const;
