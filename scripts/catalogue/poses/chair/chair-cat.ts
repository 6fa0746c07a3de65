import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'chair-cat',
  nameEnglish: 'Chair Cat',
  nameSanskrit: 'Chair Marjaryasana',
  aliases: [
    'seated cat',
    'chair cat cow',
    'seated cat cow',
    'chair marjariasana',
    'desk back stretch',
  ],
  difficulty: 'beginner',
  family: 'chair',
  bodyAreas: ['back', 'neck'],
  twoSided: false,
  imageDescription:
    'A person sits on a chair with hands on their knees, back rounded and head bowed.',
  steps: [
    'Sit towards the front of a sturdy chair, with your feet flat and your hands on your knees.',
    'Breathe out, tuck your tailbone under and draw your belly in.',
    'Round your back towards the chair, letting your arms lengthen and your head bow.',
    'Breathe into the space between your shoulder blades.',
    'Breathe in and uncurl to sit tall.',
  ],
  cue: 'Round your back and spread your shoulder blades.',
  benefits: [
    'Stretches the muscles along the spine and between the shoulder blades.',
    'Moves the back with no weight on the knees or wrists.',
  ],
  mistakes: [
    'Leaning forward from the hips instead of rounding.',
    'Hunching the shoulders or forcing the chin to the chest.',
  ],
  easier: {
    text: 'Round only your upper back, and look at your knees without dropping your head.',
  },
  startsFrom: 'chair-mountain',
  counterPose: 'chair-cow',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 45,
  mechanics: ['gentle-rounding'],
  posture: {
    camera: { turn: -84, tilt: 6 },
    pelvis: { up: 'up 27 back', front: 'forward' },
    spine: { bend: 76 },
    head: { bend: 16 },
    arms: {
      upper: 'down 35 forward',
      lower: 'down 50 forward',
      palm: 'down',
      hand: 'cupped',
      reach: 18,
    },
    legs: { upper: 'forward 9 down 3 out', lower: 'down', toes: 'forward' },
    mat: ['sole'],
    facts: [
      { touch: 'palm', to: 'top of knee' },
      { stack: 'knee', over: 'ankle' },
      { aim: 'trunk', along: 'up 6 forward' },
    ],
    props: [{ prop: 'chair', facing: 'forward', seat: ['seat'], shift: { cm: 4, toward: 'back' } }],
  },
} satisfies PoseSource;
