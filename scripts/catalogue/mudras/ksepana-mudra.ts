import type { MudraSource } from '@/scripts/catalogue/source';
import type { HandPose } from '@/scripts/illustration/hand/anatomy';
import { POINTING_CLASP } from '@/scripts/illustration/hand/startingPoints';

/** Closer than the usual clasp, so that only the index fingers stand out. */
const CLOSE_FINGERS = {
  middle: [6, 78, 76, 30],
  ring: [2, 78, 76, 30],
  little: [2, 76, 66, 36],
} satisfies Partial<HandPose>;

const mudra: MudraSource = {
  id: 'ksepana-mudra',
  nameEnglish: 'Letting Go Gesture',
  nameSanskrit: 'Ksepana Mudra',
  aliases: ['kshepana mudra', 'pouring out gesture'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'Two clasped hands with the index fingers straight, together and pointing down. The other fingers interlace and the thumbs cross.',
  steps: [
    'Sit or stand, and interlace your fingers in front of your belly.',
    'Straighten both index fingers and press them flat together.',
    'Cross one thumb over the other.',
    'Lower your hands until your index fingers point at the floor.',
    'Take long breaths out, as if pouring something away through your fingertips.',
    'To finish, unclasp your hands and turn the palms up.',
  ],
  cue: 'Index fingers to the floor, long breaths out.',
  benefits: [
    'Lengthens the index fingers and lets the shoulders hang.',
    'In tradition, it stands for pouring out what is no longer needed, and is held only briefly.',
  ],
  mistakes: [
    'Bending the wrists sharply to point down. Lower the forearms too.',
    'Squeezing the clasp.',
  ],
  easier: {
    text: 'Rest your forearms on your thighs, and point forward and down between your knees.',
  },
  defaultHoldSec: 45,
  suggestedMaxHoldSec: 180,
  suggestedMinutes: 2,
  gesture: {
    ...POINTING_CLASP,
    right: {
      ...POINTING_CLASP.right,
      pose: {
        ...POINTING_CLASP.right.pose,
        ...CLOSE_FINGERS,
        thumb: [60, 34, -10, 45, 30],
        index: [4, 18, -5, -8],
      },
    },
    left: {
      ...POINTING_CLASP.left,
      pose: {
        ...POINTING_CLASP.left.pose,
        ...CLOSE_FINGERS,
        thumb: [52, 20, -10, 45, 35],
        index: [16, 18, -5, -8],
      },
    },
    contacts: [
      ...POINTING_CLASP.contacts,
      ['right index middle', 'left index middle'],
      ['right index base', 'left index base'],
      ['right middle tip', 'left palm'],
      ['left middle tip', 'right palm'],
      ['right ring tip', 'left palm'],
      ['left ring tip', 'right palm'],
    ],
    marks: [['right index tip', 'left index tip']],
    pitch: -90,
    camera: { turn: 4, tilt: 0 },
  },
};

export default mudra;
