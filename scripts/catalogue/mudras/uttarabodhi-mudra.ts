import type { MudraSource } from '@/scripts/catalogue/source';
import type { HandPose } from '@/scripts/illustration/hand/anatomy';
import { CLASP } from '@/scripts/illustration/hand/startingPoints';

const pose: HandPose = {
  thumb: [65, 34, 0, -8, -10],
  index: [15, 0, 0, 0],
  middle: [3, 45, 48, 20],
  ring: [-8, 48, 45, 20],
  little: [-16, 52, 30, 20],
  cup: 0,
};

const mudra: MudraSource = {
  id: 'uttarabodhi-mudra',
  nameEnglish: 'Awakening Gesture',
  nameSanskrit: 'Uttarabodhi Mudra',
  aliases: ['uttara bodhi mudra', 'enlightenment gesture'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'Two hands seen from the thumb side, with the palms apart. The straight index fingers meet pointing up and the thumb tips meet below, around an open diamond. The other fingers interlace behind it.',
  steps: [
    'Sit or stand tall, and clasp your hands in front of your chest.',
    'Release your index fingers, join their tips and point them at the ceiling.',
    'Leave your other fingers interlaced, and part your palms. Join your thumb tips and stretch them down, to open a diamond.',
    'Each time you breathe in, grow taller in the direction your fingers point.',
    'To finish, fold the index fingers down and let your hands part.',
  ],
  cue: 'Index fingers to the sky, spine following.',
  benefits: [
    'Gives you an upright line to match as you sit or stand.',
    'In tradition, it stands for the highest awakening. Some schools keep the palms together, or cross the thumbs.',
  ],
  mistakes: ['Letting the index fingers tip forward.', 'Raising the shoulders toward the ears.'],
  easier: { text: 'Rest the clasp against your chest with your elbows at your sides.' },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 300,
  suggestedMinutes: 3,
  gesture: {
    right: {
      at: [-5.8, 0.6, 0],
      fingers: [0.36, 0, 1],
      palm: [1, 0.15, -0.36],
      wrist: { bend: -25 },
      pose,
      straight: ['index'],
    },
    left: {
      at: [5.8, -0.6, 0],
      fingers: [-0.36, 0, 1],
      palm: [-1, 0.15, -0.36],
      wrist: { bend: -25 },
      pose,
      straight: ['index'],
    },
    contacts: [
      ['right index tip', 'left index tip'],
      ['right thumb tip', 'left thumb tip'],
    ],
    marks: [
      ['right index tip', 'left index tip'],
      ['right thumb tip', 'left thumb tip'],
    ],
    interlaced: CLASP.order,
    pitch: 80,
    camera: { turn: 180, tilt: 36 },
  },
};

export default mudra;
