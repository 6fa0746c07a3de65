import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'supine-twist',
  nameEnglish: 'Supine Twist',
  nameSanskrit: 'Supta Matsyendrasana',
  aliases: [
    'twist',
    'reclining twist',
    'reclined twist',
    'lying twist',
    'supine spinal twist',
    'belly twist',
    'jathara parivartanasana',
  ],
  difficulty: 'beginner',
  family: 'on-the-back',
  bodyAreas: ['back', 'chest', 'hips'],
  twoSided: true,
  imageDescription:
    'A person lies on their back with arms spread wide, both bent knees lowered to the left and the head turned to the right.',
  steps: [
    'Lie on your back with your knees bent, and spread your arms at shoulder height, palms up.',
    'Lift your feet and bring your knees together above your hips.',
    'Breathe out and lower both knees to the left, one resting on the other.',
    'Let your right shoulder sink towards the mat, and turn your head gently to the right.',
    'Breathe slowly into your ribs.',
    'Bring your head and then your knees back to the middle, and put your feet down.',
  ],
  cue: 'Let your legs be heavy and your right shoulder sink.',
  benefits: [
    'Turns the spine while the floor carries your weight.',
    'Stretches the outer hip, waist and chest.',
  ],
  mistakes: [
    'Forcing the knees down while the far shoulder lifts.',
    'Dropping the legs instead of lowering them.',
  ],
  easier: {
    text: 'Lay a bolster on your left and rest your knees and shins on it, so that you turn less.',
    imageDescription:
      'A person lies on their back with arms wide and both bent legs resting on a bolster to their left.',
    posture: {
      camera: { turn: 4, tilt: 56 },
      pelvis: { up: 'back', front: 'left 35 up' },
      spine: { twist: -52 },
      head: { twist: -62 },
      arms: { upper: 'out 8 down', lower: 'out 2 down', hand: 'relaxed' },
      leftLeg: { upper: 'left 10 forward 18 up', lower: 'forward 8 down', point: 20 },
      rightLeg: { upper: 'left 10 forward 15 up', lower: 'forward 10 down', point: 20 },
      mat: ['hips', 'upper back', 'back of head', 'back of hand'],
      facts: [{ touch: 'right knee', to: 'left knee', from: 'up' }],
      props: [{ prop: 'bolster', under: ['left knee', 'left ankle'] }],
    },
  },
  startsFrom: 'constructive-rest',
  counterPose: 'knees-to-chest',
  defaultHoldSec: 45,
  suggestedMaxHoldSec: 120,
  mechanics: ['lying-on-back', 'gentle-twist', 'neck-turned-or-tipped'],
  advice: {
    'lower-back': 'Keep your feet on the mat, and lower your knees only part way, onto a bolster.',
    osteoporosis: 'Keep your feet on the mat, and tip your knees only a little way.',
    pregnancy:
      'Keep your feet down and apart, and tip your knees only a little. After 16 weeks, stay on your back only briefly.',
    neck: 'Keep looking at the ceiling.',
  },
  cautions: [
    {
      condition: 'hip',
      level: 'modify',
      advice:
        'Put a cushion between your knees. After a hip replacement, keep to the limits your surgeon gave you.',
    },
  ],
  posture: {
    camera: { turn: 4, tilt: 56 },
    pelvis: { up: 'back', front: 'left 15 up' },
    spine: { twist: -66 },
    head: { twist: -62 },
    arms: { upper: 'out 8 down', lower: 'out 2 down', hand: 'relaxed' },
    leftLeg: { upper: 'left 5 forward 5 down', lower: 'forward', point: 20 },
    rightLeg: { upper: 'left 5 forward 15 down', lower: 'forward 3 down', point: 20 },
    mat: ['hips', 'upper back', 'back of head', 'back of hand', 'left knee', 'left foot'],
    facts: [
      { touch: 'right knee', to: 'left knee', from: 'up' },
      { touch: 'right foot', to: 'left foot', from: 'up' },
    ],
  },
} satisfies PoseSource;
