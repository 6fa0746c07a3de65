import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'standing-quad-stretch',
  nameEnglish: 'Standing Quad Stretch',
  nameSanskrit: 'Natarajasana Preparation',
  aliases: [
    'quad stretch',
    'quadriceps stretch',
    'thigh stretch',
    'baby dancer',
    'heel to buttock',
  ],
  difficulty: 'beginner',
  family: 'balance',
  bodyAreas: ['thighs', 'hips', 'feet'],
  twoSided: true,
  imageDescription:
    'A person stands upright on the left leg with the left hand on a wall, holding the right foot behind the buttock with the knee pointing down.',
  steps: [
    'Face a wall and rest your left hand on it.',
    'Bend your right knee, and reach back with your right hand to hold your foot or ankle.',
    'Point your right knee at the floor, close beside your left.',
    'Tuck your tailbone down until you feel a stretch along the front of your thigh.',
    'Stand tall and breathe slowly.',
    'Let go gently and lower your foot.',
  ],
  cue: 'Knees side by side, tailbone down.',
  benefits: [
    'Stretches the front of the thigh and hip.',
    'Trains balance on one leg, with support.',
  ],
  mistakes: [
    'Arching the lower back.',
    'Letting the bent knee drift out to the side.',
    'Pulling the heel hard into the buttock.',
  ],
  easier: {
    text: 'Hold your trouser leg or a strap looped round your ankle, or rest your shin on the seat of a chair behind you.',
  },
  startsFrom: 'mountain',
  counterPose: 'mountain',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['one-leg-balance', 'knee-folded', 'arms-bound'],
  advice: {
    knee: 'Rest your shin on a padded chair behind you, so that your knee bends only halfway.',
    shoulder: 'Hold your ankle with a strap, so that your arm stays by your side.',
    balance: 'Keep your hand on the wall, and rest your shin on a chair behind you.',
    pregnancy: 'Keep your hand on the wall, and rest your shin on a chair behind you.',
    ankle: 'Hold above your ankle, not your foot, and keep your other hand on the wall.',
  },
  posture: {
    camera: { turn: -100, tilt: 6 },
    pelvis: { up: 'up 5 forward', front: 'forward' },
    spine: { bend: -5 },
    head: { gaze: 'forward' },
    leftArm: { upper: 'forward 35 down', lower: 'forward 25 up', palm: 'forward', fingers: 'up' },
    rightArm: { upper: 'down 28 back', palm: 'in', hand: 'grip' },
    leftLeg: { upper: 'down', toes: 'forward' },
    rightLeg: { upper: 'down 6 back', lower: 'up 35 back', point: 50 },
    mat: ['left sole'],
    facts: [
      { touch: 'right palm', to: 'right foot' },
      { aim: 'trunk', along: 'up' },
    ],
    props: [{ prop: 'wall', at: 'forward', touching: ['left palm'] }],
  },
} satisfies PoseSource;
