import type { Side } from '../figure/bones';
import type { Camera } from '../picture';
import type { Vec3 } from '../vector';
import type { Digit, Finger, HandPose } from './anatomy';

/** `end`, `middle` and `base` are a digit's three bones; a bare digit is any of them. */
export type DigitSpot = 'tip' | 'end' | 'middle' | 'base';
export type PalmSpot = 'palm' | 'heel' | 'ball';
export type Spot = `${Side} ${Digit | `${Digit} ${DigitSpot}` | PalmSpot}`;

export type SpotPair = readonly [Spot, Spot];

/** One hand, roughly posed and placed: the solver moves it as little as the contacts need. */
export interface GestureHand {
  pose: HandPose;
  /** Fingers that stay straight, whatever the contacts ask. */
  straight?: Finger[];
  /** Where the wrist is. The person faces +z with their left toward +x; y is up. */
  at?: Vec3;
  /** Where straight fingers would point. */
  fingers: Vec3;
  /** Where the palm faces. */
  palm: Vec3;
  /** Degrees at the wrist: bend is toward the palm, lean toward the thumb. */
  wrist?: { bend?: number; lean?: number };
}

export interface Gesture {
  right?: GestureHand;
  /** `mirror` keeps the left hand the right hand's reflection in the plane x = 0. */
  left?: GestureHand | 'mirror';
  /** Spots that touch, such as `['right thumb tip', 'right ring tip']`. */
  contacts: SpotPair[];
  /** Spots that keep clear of each other. A thumb tip keeps clear of undeclared fingers anyway. */
  apart?: SpotPair[];
  /** The contacts that the picture marks with a ring, as the spots that meet there. */
  marks?: Spot[][];
  /** Fingers that cross to the other hand, in their order from the thumb side. */
  interlaced?: `${Side} ${Finger}`[];
  /** Degrees that the solved hands tip up together, so that one clasp can point up or down. */
  pitch?: number;
  camera: Camera;
}
