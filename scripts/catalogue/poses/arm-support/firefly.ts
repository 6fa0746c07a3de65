import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'firefly',
  nameEnglish: 'Firefly',
  nameSanskrit: 'Tittibhasana',
  aliases: ['titibhasana', 'tittibhasan', 'insect pose', 'straddle arm balance'],
  difficulty: 'advanced',
  family: 'arm-support',
  bodyAreas: ['arms', 'core', 'hamstrings', 'hands'],
  twoSided: false,
  imageDescription:
    'A person balances on their hands with thighs resting high on the upper arms and both legs straight, reaching forward in a V.',
  steps: [
    'Learn this pose with a teacher. Warm up well, and put a cushion on the mat behind you.',
    'Stand with your feet wider than your hips, bend your knees and fold forward.',
    'Work each shoulder under its thigh, and plant your palms behind your heels, fingers forward.',
    'Sit back onto your upper arms until your feet lift.',
    'Squeeze your arms with your thighs, and straighten your legs, then your elbows.',
    'Look ahead and keep breathing.',
    'Breathe out, bend your knees and set your feet down.',
  ],
  cue: 'Press the mat away and reach through your feet.',
  benefits: [
    'Strengthens the wrists, arms and belly.',
    'Stretches the backs and insides of the thighs.',
  ],
  mistakes: [
    'Starting with the legs low on the arms, so that they slide off.',
    'Dropping the hips suddenly and falling backwards.',
  ],
  easier: {
    text: 'Keep your knees bent and cross your ankles in front of your arms, in Shoulder-Pressing.',
    poseId: 'shoulder-pressing',
  },
  startsFrom: 'garland',
  counterPose: 'kneeling-wrist-stretch',
  defaultHoldSec: 10,
  suggestedMaxHoldSec: 30,
  mechanics: [
    'full-weight-on-hands',
    'extreme-hip-range',
    'rounded-forward-fold',
    'strong-abdominal-work',
    'risk-of-fall',
    'straining',
  ],
  cautions: [
    {
      condition: 'knee',
      level: 'modify',
      advice: 'Keep your knees a little bent, and put your feet down softly.',
    },
    {
      condition: 'lower-back',
      level: 'avoid',
      advice: 'Choose a pose that does not round your back under load instead.',
    },
  ],
  posture: {
    camera: { turn: -72, tilt: 12 },
    range: 'advanced',
    pelvis: { up: 'up 40 forward', front: 'forward' },
    spine: { bend: 45 },
    head: { gaze: 'forward 10 down' },
    arms: { upper: 'down 3 back', fingers: 'forward', hand: 'spread', reach: 20 },
    legs: { upper: 'forward 30 out 20 up', point: 50 },
    mat: ['palm'],
    facts: [
      { touch: 'thigh', to: 'back of arm' },
      { lift: 'hips', cm: 22 },
      { apart: 'wrist', cm: 36 },
    ],
  },
} satisfies PoseSource;
