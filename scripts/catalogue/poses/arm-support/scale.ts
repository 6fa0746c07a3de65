import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'scale',
  nameEnglish: 'Scale',
  nameSanskrit: 'Tolasana',
  aliases: ['tulasana', 'utplutih', 'utpluthih', 'lifted lotus', 'scales pose'],
  difficulty: 'advanced',
  family: 'arm-support',
  bodyAreas: ['arms', 'core', 'hips', 'hands'],
  twoSided: false,
  imageDescription:
    'A person with legs folded in Lotus presses their hands into the mat and lifts their hips and legs clear of it.',
  steps: [
    'Learn this pose with a teacher, and only once Lotus is comfortable for your knees.',
    'Sit in Lotus, with each foot high on the opposite thigh.',
    'Plant your palms beside your thighs, just ahead of your hips, with your fingers spread.',
    'Breathe out, press down through straight arms and draw your knees up until your hips lift.',
    'Keep your belly drawn in, and breathe steadily.',
    'Lower gently, and use your hands to unfold your legs.',
  ],
  cue: 'Push the mat away and do not hold your breath.',
  benefits: [
    'Strengthens the wrists, arms and shoulders.',
    'Strengthens the belly and the fronts of the hips.',
  ],
  mistakes: ['Forcing the knees into Lotus.', 'Holding the breath, or dropping back onto the mat.'],
  easier: {
    text: 'Cross your legs loosely, put a block under each hand and lift only your hips, leaving your feet down.',
  },
  startsFrom: 'lotus',
  counterPose: 'staff',
  defaultHoldSec: 10,
  suggestedMaxHoldSec: 30,
  mechanics: ['full-weight-on-hands', 'lotus-legs', 'strong-abdominal-work', 'straining'],
  cautions: [
    {
      condition: 'osteoporosis',
      level: 'modify',
      advice:
        'Leave your feet and hips on the mat, and press down through your hands with a long back.',
    },
  ],
  posture: {
    camera: { turn: -16, tilt: 32 },
    range: 'advanced',
    pelvis: { up: 'up 5 forward', front: 'forward' },
    spine: { bend: 34 },
    head: { gaze: 'forward' },
    arms: { upper: 'down 10 out', fingers: 'forward', hand: 'spread', shrug: -14 },
    rightLeg: {
      upper: 'forward 24 out 12 up',
      lower: 'in 30 back 10 up',
      sole: 'up 50 back',
      point: 45,
    },
    leftLeg: {
      upper: 'forward 24 out 22 up',
      lower: 'in 26 back 12 up',
      sole: 'up 50 back',
      point: 45,
    },
    mat: ['palm'],
    facts: [
      { touch: 'right top of foot', to: 'left thigh', from: 'up 25 back' },
      { touch: 'left top of foot', to: 'right thigh', from: 'up 25 back' },
      { apart: 'wrist', cm: 52 },
      { lift: 'hips', cm: 8 },
    ],
  },
} satisfies PoseSource;
