import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'shoulder-pressing',
  nameEnglish: 'Shoulder-Pressing',
  nameSanskrit: 'Bhujapidasana',
  aliases: ['arm pressure pose', 'shoulder press', 'bhuja pidasana', 'bhujapeedasana'],
  difficulty: 'advanced',
  family: 'arm-support',
  bodyAreas: ['arms', 'core', 'hips', 'hands'],
  twoSided: false,
  imageDescription:
    'A person balances on their hands with legs wrapped over the upper arms and ankles crossed in the air in front.',
  steps: [
    'Learn this pose with a teacher. Warm up well, and put a cushion on the mat behind you.',
    'Stand with your feet wider than your hips, bend your knees and fold forward.',
    'Work each shoulder behind its knee, and plant your palms behind your heels, fingers forward.',
    'Sit back onto your upper arms, and squeeze them with your thighs.',
    'Lift your feet and cross your ankles in front of you.',
    'Press the mat away, look ahead and breathe evenly.',
    'Breathe out, uncross your ankles and set your feet down.',
  ],
  cue: 'Hug your arms with your legs, and keep breathing.',
  benefits: [
    'Strengthens the wrists, arms, belly and inner thighs.',
    'Trains balance on the hands.',
  ],
  mistakes: [
    'Resting the legs on the elbows instead of high on the arms.',
    'Letting the fingers lift, so that all the weight falls on the wrists.',
  ],
  easier: {
    text: 'Keep your feet on the mat in a deep squat, and press your arms and knees against each other.',
    poseId: 'garland',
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
    'knee-folded',
    'straining',
  ],
  advice: {
    knee: 'Leave your ankles uncrossed, and come down if you feel any twist in a knee.',
  },
  cautions: [
    {
      condition: 'lower-back',
      level: 'avoid',
      advice: 'Choose a pose that does not round your back under load instead.',
    },
  ],
  posture: {
    camera: { turn: -20, tilt: 10 },
    range: 'advanced',
    pelvis: { up: 'up 45 forward', front: 'forward' },
    spine: { bend: 42 },
    head: { gaze: 'forward 15 down' },
    arms: {
      upper: 'down 30 back',
      lower: 'down 8 forward',
      fingers: 'forward',
      hand: 'spread',
      reach: 20,
    },
    rightLeg: { upper: 'forward 30 out 12 up', lower: 'in 42 forward 12 down', point: 30 },
    leftLeg: { upper: 'forward 30 out 12 up', lower: 'in 35 forward 35 down', point: 30 },
    mat: ['palm'],
    facts: [
      { touch: 'thigh', to: 'back of arm' },
      { touch: 'right ankle', to: 'left ankle', from: 'up' },
      { place: 'right ankle', cm: 2, toward: 'left', of: 'left ankle' },
      { lift: 'hips', cm: 20 },
      { lift: 'foot', cm: 10 },
      { apart: 'wrist', cm: 34 },
    ],
  },
} satisfies PoseSource;
