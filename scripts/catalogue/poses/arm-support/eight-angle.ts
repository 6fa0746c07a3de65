import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'eight-angle',
  nameEnglish: 'Eight-Angle',
  nameSanskrit: 'Astavakrasana',
  aliases: ['ashtavakrasana', 'ashtavakrasan', 'eight angle', '8 angle', 'eight crooks'],
  difficulty: 'advanced',
  family: 'arm-support',
  bodyAreas: ['arms', 'core', 'hips', 'hamstrings'],
  twoSided: true,
  imageDescription:
    'A person balances on the hands with bent elbows and the chest low, both legs reaching out to the right around the right upper arm and the ankles crossed.',
  steps: [
    'Learn this pose with a teacher. Sit, and lift your right knee over your right upper arm, close to the shoulder.',
    'Plant your hands just ahead of your hips, and cross your left ankle over your right.',
    'Press down to lift your hips and legs off the mat.',
    'Lean your chest forward, bend your elbows and stretch both legs out to the right.',
    'Squeeze your arm between your thighs, keep your shoulders level and keep breathing.',
    'Lift your chest, bend your knees, sit down and uncross your ankles.',
  ],
  cue: 'Squeeze your arm with your thighs and reach through your feet.',
  benefits: [
    'Strengthens the arms, wrists, belly and inner thighs.',
    'Stretches the backs of the legs.',
  ],
  mistakes: [
    'Letting the leg slide down to the elbow.',
    'Dropping one shoulder towards the mat.',
    'Holding the breath.',
  ],
  easier: {
    text: 'Stay seated with your knee over your arm and your ankles crossed, and press into your hands without lifting your hips.',
  },
  startsFrom: 'staff',
  counterPose: 'reverse-table',
  defaultHoldSec: 10,
  suggestedMaxHoldSec: 20,
  mechanics: [
    'full-weight-on-hands',
    'strong-abdominal-work',
    'risk-of-fall',
    'deep-twist',
    'closed-twist',
    'extreme-hip-range',
    'straining',
  ],
  cautions: [
    {
      condition: 'lower-back',
      level: 'avoid',
      advice: 'Do an easy seated twist with a long back instead.',
    },

    {
      condition: 'neck',
      level: 'modify',
      advice: 'Look at the mat close to your hands, and do not lift your chin.',
    },
    {
      condition: 'knee',
      level: 'modify',
      advice: 'Stay seated, keep your knees bent and leave your ankles uncrossed.',
    },
  ],
  posture: {
    camera: { turn: -8, tilt: 8 },
    range: 'advanced',
    pelvis: { up: 'forward 15 up', front: 'right 15 down' },
    spine: { bend: 20, twist: 65 },
    head: { gaze: 'forward 35 down' },
    arms: { upper: 'back 15 down', lower: 'down', fingers: 'forward' },
    leftLeg: { upper: 'right 30 forward 5 down', lower: 'right 30 forward 15 up', point: 5 },
    rightLeg: { upper: 'right 35 forward', lower: 'right 28 forward 12 down', point: 5 },
    mat: ['palm'],
    facts: [
      { touch: 'right thigh', to: 'right upper arm', from: 'up' },
      { together: 'ankle' },
      { bend: 'knee', degrees: 6 },
      { lift: 'foot', cm: 12 },
      { lift: 'hips', cm: 10 },
      { apart: 'wrist', cm: 44 },
      { level: 'shoulder line' },
    ],
  },
} satisfies PoseSource;
