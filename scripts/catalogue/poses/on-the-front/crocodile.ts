import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'crocodile',
  nameEnglish: 'Crocodile',
  nameSanskrit: 'Makarasana',
  aliases: ['makarasan', 'prone rest', 'lying face down', 'belly rest'],
  difficulty: 'beginner',
  family: 'on-the-front',
  bodyAreas: ['back', 'whole-body'],
  twoSided: false,
  imageDescription:
    'A person rests face down with legs long and a little apart, elbows wide and forehead on their stacked hands.',
  steps: [
    'Lie on your front with your legs long and a little wider than your hips.',
    'Put one hand on top of the other in front of you, with your elbows wide.',
    'Rest your forehead on your hands, and let your shoulders, buttocks and legs go heavy.',
    'Breathe slowly. Feel your belly press into the mat and your lower back rise.',
    'Slide your hands under your shoulders and press up slowly, or roll onto your side.',
  ],
  cue: 'Let the mat hold you. Breathe into your belly.',
  benefits: [
    'Rests the back muscles between backbends.',
    'Makes belly breathing easy to feel and learn.',
  ],
  mistakes: [
    'Lifting the chin, so that the neck stays tense.',
    'Holding the buttocks and legs tight.',
  ],
  easier: {
    text: 'Put a folded blanket under your hips and a rolled towel under your ankles.',
  },
  startsFrom: null,
  counterPose: null,
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 300,
  mechanics: ['lying-on-belly'],
  cautions: [
    {
      condition: 'shoulder',
      level: 'modify',
      advice: 'Lay your arms by your sides and rest your forehead on a folded towel.',
    },
    {
      condition: 'lower-back',
      level: 'modify',
      advice: 'Put a flat cushion under your hips and belly, so that your back arches less.',
    },
  ],
  posture: {
    camera: { turn: -62, tilt: 20 },
    pelvis: { up: 'forward', front: 'down' },
    spine: { bend: -12 },
    head: { gaze: 'down' },
    arms: {
      upper: 'forward 42 out 12 down',
      lower: 'in 25 forward',
      palm: 'down',
      fingers: 'in 15 forward',
      shrug: 12,
    },
    rightArm: { lower: 'in 25 forward 8 up' },
    legs: { upper: 'back 8 out 3 down', point: 60 },
    mat: ['front of pelvis', 'top of foot', 'elbow', 'left palm'],
    facts: [
      { touch: 'right palm', to: 'left back of hand' },
      { touch: 'forehead', to: 'right hand', from: 'up' },
    ],
  },
} satisfies PoseSource;
