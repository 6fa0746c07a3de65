import type { FingerAngles, HandPose } from './anatomy';
import type { Gesture, GestureHand, SpotPair } from './gesture';

/** Long, lightly fanned fingers. A mudra overrides the ones that it bends. */
export const OPEN: HandPose = {
  thumb: [25, 42, 0, 12, 20],
  index: [11, -2, 4, 3],
  middle: [1, 0, 5, 3],
  ring: [-9, 0, 5, 3],
  little: [-24, -4, 5, 4],
  cup: 4,
};

/** On its way to the thumb's tip. */
export const ARCHED: FingerAngles = [0, 45, 58, 36];
/** Toward the ball of the thumb. */
export const FOLDED: FingerAngles = [0, 62, 100, 35];
/** Into the palm. */
export const CURLED: FingerAngles = [0, 75, 100, 50];

export const THUMB_IN_FIST: HandPose = {
  thumb: [18, 20, 18, 64, 42],
  index: [0, 62, 86, 42],
  middle: [0, 68, 88, 45],
  ring: [0, 72, 92, 45],
  little: [0, 62, 86, 42],
  cup: 4,
};

/** A right hand held up with its palm forward. */
export const RAISED = {
  fingers: [0, 1, 0],
  palm: [0, 0, 1],
  wrist: { bend: -12 },
} as const satisfies Partial<GestureHand>;

/** Two hands that point forward with their fingers interlaced, the right index on top. */
export const CLASP = {
  pose: {
    thumb: [22, 18, 0, 25, 25],
    index: [18, 60, 66, 22],
    middle: [6, 60, 68, 22],
    ring: [-7, 60, 68, 22],
    little: [-15, 60, 62, 30],
    cup: 0,
  },
  right: { at: [-1.6, 0.65, 0], fingers: [-0.05, 0, 1], palm: [1, 0, 0], wrist: { bend: -28 } },
  left: { at: [1.6, -0.65, 0], fingers: [0.05, 0, 1], palm: [-1, 0, 0], wrist: { bend: -28 } },
  /** The last three fingers of each hand, which every clasp interlaces. */
  order: ['right middle', 'left middle', 'right ring', 'left ring', 'right little', 'left little'],
  contacts: [
    ['right heel', 'left heel'],
    ['right middle end', 'left palm'],
    ['left middle end', 'right palm'],
    ['right ring end', 'left palm'],
    ['left ring end', 'right palm'],
  ],
} satisfies {
  pose: HandPose;
  right: Omit<GestureHand, 'pose'>;
  left: Omit<GestureHand, 'pose'>;
  order: Gesture['interlaced'];
  contacts: SpotPair[];
};

/** The clasp with both index fingers straight and the right thumb crossed over the left. */
export const POINTING_CLASP = {
  right: {
    ...CLASP.right,
    pose: { ...CLASP.pose, thumb: [36, 30, 0, 30, 25], index: [10, 8, 2, 0] },
    straight: ['index'],
  },
  left: {
    ...CLASP.left,
    pose: { ...CLASP.pose, thumb: [24, 28, 0, 25, 20], index: [20, 8, 2, 0] },
    straight: ['index'],
  },
  contacts: [
    ...CLASP.contacts,
    ['right index tip', 'left index tip'],
    ['right thumb', 'left thumb'],
  ],
  interlaced: CLASP.order,
} satisfies Omit<Gesture, 'camera'>;
