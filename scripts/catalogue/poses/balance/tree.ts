import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'tree',
  nameEnglish: 'Tree',
  nameSanskrit: 'Vrksasana',
  aliases: ['vrikshasana', 'vriksasana', 'vrikshasan', 'one leg balance'],
  difficulty: 'beginner',
  family: 'balance',
  bodyAreas: ['feet', 'hips', 'core'],
  twoSided: true,
  imageDescription:
    'A person balances on the left leg with the right foot against the inner calf, well below the knee, the right knee out to the side and palms together at the chest.',
  steps: [
    'Stand tall and fix your eyes on something still in front of you.',
    'Shift your weight onto your left foot, and turn your right knee out to the side.',
    'Place your right sole against your left inner calf, or higher up on your thigh. Keep it off the knee.',
    'Press your foot and leg into each other, and bring your palms together at your chest.',
    'Breathe evenly. If you wobble, touch your toes down and start again.',
    'Turn your right knee forward and lower your foot as you breathe out.',
  ],
  cue: 'Keep your eyes on one spot. Wobbling is part of it.',
  benefits: [
    'Trains balance and concentration.',
    'Strengthens the foot, ankle and hip of the standing leg.',
  ],
  mistakes: [
    'Pressing the foot against the side of the knee.',
    'Letting the standing hip jut out sideways.',
    'Holding the breath.',
  ],
  easier: {
    text: 'Keep your toes on the mat with your heel resting against your ankle, and put one hand on a wall.',
    imageDescription:
      'A person stands on the left leg with one hand on a wall, the right toes on the mat and the right heel against the left ankle.',
    posture: {
      camera: { turn: -16, tilt: 6 },
      leftArm: { upper: 'down 35 out', lower: 'out 25 up', palm: 'out', fingers: 'up' },
      rightArm: { upper: 'down 42 out 20 back', lower: 'down 45 in 25 forward', palm: 'in' },
      leftLeg: { upper: 'down 2 in', toes: 'forward' },
      rightLeg: { upper: 'down 28 out 14 forward', lower: 'down 32 in 14 back', point: 25 },
      mat: ['left sole', 'right ball of foot'],
      facts: [
        { touch: 'right heel', to: 'left shin' },
        { touch: 'right palm', to: 'right waist' },
        { aim: 'trunk', along: 'up' },
        { bend: 'right knee', degrees: 56 },
        { aim: 'right thigh', along: 'down 25 out 17 forward' },
      ],
      props: [{ prop: 'wall', at: 'left', touching: ['left palm'] }],
    },
  },
  startsFrom: 'mountain',
  counterPose: 'mountain',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['one-leg-balance', 'knees-out'],
  advice: {
    knee: 'Keep your toes on the mat and your heel against your ankle, with the knee turned out only a little.',
    hip: 'Keep your toes on the mat and your heel against your ankle, with the knee turned out only a little.',
    balance: 'Keep one hand on a wall, and leave the toes of your lifted foot on the mat.',
    pregnancy: 'Keep one hand on a wall, and leave the toes of your lifted foot on the mat.',
  },
  posture: {
    camera: { turn: -8, tilt: 6 },
    arms: {
      upper: 'down 25 out 15 forward',
      lower: 'in 35 forward 12 up',
      palm: 'in',
      fingers: 'up',
    },
    leftLeg: { upper: 'down 4 in', toes: 'forward' },
    rightLeg: {
      upper: 'down 42 out 22 forward',
      lower: 'in 30 down 15 back',
      sole: 'in',
      toes: 'down',
    },
    mat: ['left sole'],
    facts: [
      { touch: 'right sole', to: 'left shin', from: 'right' },
      { place: 'right heel', cm: 11, toward: 'down', of: 'left knee' },
      { level: 'hip line' },
      { together: 'palm' },
      { aim: 'trunk', along: 'up' },
      { level: 'shoulder line' },
    ],
  },
} satisfies PoseSource;
