import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'standing-knee-hug',
  nameEnglish: 'Standing Knee Hug',
  nameSanskrit: 'Standing Pavanamuktasana',
  aliases: [
    'standing knee to chest',
    'standing wind-relieving pose',
    'knee hug',
    'standing knee lift',
  ],
  difficulty: 'beginner',
  family: 'balance',
  bodyAreas: ['hips', 'feet', 'core'],
  twoSided: true,
  imageDescription:
    'A person stands tall on the left leg, holding the bent right knee up in front with both hands.',
  steps: [
    'Stand tall near a wall, and fix your eyes on something still.',
    'Shift your weight onto your left foot.',
    'Breathe in, lift your right knee and hold it with both hands, just below the kneecap.',
    'Breathe out and draw the knee gently up towards your chest.',
    'Keep your back upright and your shoulders low, and breathe evenly.',
    'Let go and lower your right foot slowly.',
  ],
  cue: 'Bring your knee to you, and stay tall.',
  benefits: [
    'Trains balance for walking and stairs.',
    'Stretches the buttock of the lifted leg.',
    'Strengthens the standing ankle and hip.',
  ],
  mistakes: ['Stooping to meet the knee.', 'Leaning backwards, or locking the standing knee.'],
  easier: {
    text: 'Keep one hand on a wall and hold behind your thigh with the other, or lift your knee while you sit on a chair.',
    poseId: 'chair-knee-lift',
  },
  startsFrom: 'mountain',
  counterPose: 'mountain',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: ['one-leg-balance', 'knee-folded', 'deep-hip-bend'],
  advice: {
    knee: 'Hold behind your thigh, and let your lower leg hang.',
    pregnancy: 'Keep one hand on a wall, and lift your knee low and out to the side of your belly.',
  },
  posture: {
    camera: { turn: -62, tilt: 6 },
    pelvis: { up: 'up 6 back', front: 'forward' },
    spine: { bend: 6 },
    head: { gaze: 'forward' },
    arms: {
      upper: 'down 42 forward',
      lower: 'forward 25 in 10 down',
      palm: 'back',
      fingers: 'in',
      hand: 'cupped',
    },
    leftLeg: { upper: 'down', toes: 'forward' },
    rightLeg: { upper: 'forward 38 up 6 in', lower: 'down 5 back', point: 20 },
    mat: ['left sole'],
    facts: [
      { touch: 'right palm', to: 'right shin', from: 'forward 50 right' },
      { touch: 'left palm', to: 'right shin', from: 'forward 50 left' },
      { aim: 'trunk', along: 'up' },
    ],
  },
} satisfies PoseSource;
