import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'koundinya-2',
  nameEnglish: 'Koundinya II',
  nameSanskrit: 'Eka Pada Koundinyasana II',
  aliases: ['koundinya 2', 'eka pada koundinyasana 2', 'flying splits', 'hurdler', 'hurdler pose'],
  difficulty: 'advanced',
  family: 'arm-support',
  bodyAreas: ['arms', 'core', 'hamstrings', 'hips'],
  twoSided: true,
  imageDescription:
    'A person balances on the hands with bent elbows, the right leg stretched forward and out over the right upper arm and the left leg stretched back, clear of the mat.',
  steps: [
    'Learn this pose with a teacher. Start in a long lunge, with your right foot outside your right hand and your back knee lifted.',
    'Tuck your right shoulder under your right thigh, and plant your hands a little wider than your shoulders.',
    'Bend your elbows, rest your thigh on your upper arm and straighten your right leg forward and out.',
    'Lean your chest forward until your left foot lifts, and stretch that leg back.',
    'Keep your shoulders level, look a little ahead and keep breathing.',
    'Lower your left foot, step your right foot back and rest on your knees.',
  ],
  cue: 'Reach your legs apart and keep your chest lifted.',
  benefits: [
    'Strengthens the arms, wrists, shoulders and belly.',
    'Stretches the back and inside of the front thigh.',
  ],
  mistakes: [
    'Dropping the shoulders below the elbows.',
    'Hopping the back foot up instead of leaning forward.',
    'Letting the thigh slide off the arm.',
  ],
  easier: {
    text: 'Stay in Lizard, with both feet on the mat, to prepare your hips.',
    poseId: 'lizard',
  },
  startsFrom: 'lizard',
  counterPose: 'childs-pose',
  defaultHoldSec: 10,
  suggestedMaxHoldSec: 20,
  mechanics: [
    'full-weight-on-hands',
    'strong-abdominal-work',
    'risk-of-fall',
    'extreme-hip-range',
    'loaded-knee-bend',
    'straining',
  ],
  advice: {
    knee: 'Stay in a shallow lunge with your hands on blocks, and leave out the balance.',
  },
  cautions: [
    {
      condition: 'neck',
      level: 'modify',
      advice: 'Look at the mat close to your hands, and do not lift your chin.',
    },
    {
      condition: 'lower-back',
      level: 'modify',
      advice: 'Stay in the lunge with your back long, and leave out the balance.',
    },
  ],
  posture: {
    camera: { turn: 40, tilt: 14 },
    range: 'advanced',
    pelvis: { up: 'forward 4 down', front: 'down 15 right' },
    spine: { bend: 5, twist: 12 },
    head: { gaze: 'down 55 forward' },
    arms: { upper: 'back 12 down', lower: 'down', fingers: 'forward' },
    rightLeg: { upper: 'forward 48 right 2 up', point: 45 },
    leftLeg: { upper: 'back 11 up', point: 55 },
    mat: ['palm'],
    facts: [
      { touch: 'right thigh', to: 'right upper arm', from: 'up' },
      { lift: 'foot', cm: 20 },
      { apart: 'wrist', cm: 46 },
      { level: 'shoulder line' },
      { level: 'right leg' },
    ],
  },
} satisfies PoseSource;
