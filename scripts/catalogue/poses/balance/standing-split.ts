import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'standing-split',
  nameEnglish: 'Standing Split',
  nameSanskrit: 'Urdhva Prasarita Eka Padasana',
  aliases: ['standing splits', 'urdhva prasarita ekapadasana', 'one-legged forward bend'],
  difficulty: 'intermediate',
  family: 'balance',
  bodyAreas: ['hamstrings', 'hips', 'thighs'],
  twoSided: true,
  imageDescription:
    'A person folds down over the straight right leg with both hands on the mat, while the straight left leg reaches high towards the ceiling.',
  steps: [
    'From standing, fold forward and put your hands on the mat, a little ahead of your feet.',
    'Shift your weight onto your right foot.',
    'Breathe in and lift your left leg behind you, as high as it goes without your hip rolling open.',
    'Breathe out and let your chest sink towards your right leg. Keep that knee pointing forward, and unlocked.',
    'Let your head hang, reach up through your left foot and breathe evenly.',
    'Lower your left foot, bend both knees and come up slowly.',
  ],
  cue: 'Fold down as much as you reach up.',
  benefits: [
    'Stretches the back of the standing leg and the front of the lifted hip.',
    'Strengthens the buttocks and the standing ankle.',
  ],
  mistakes: [
    'Twisting the hips open to get the leg higher.',
    'Locking the standing knee.',
    'Kicking the leg up.',
  ],
  easier: {
    text: 'Put your hands on tall blocks, bend your standing knee and lift your leg only to hip height.',
    poseId: 'standing-forward-bend',
  },
  startsFrom: 'standing-forward-bend',
  counterPose: 'mountain',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: ['one-leg-balance', 'head-below-heart', 'rounded-forward-fold', 'extreme-hip-range'],
  advice: {
    balance:
      'Rest both hands on the seat of a sturdy chair, keep your head above your heart and lift your leg only a little.',
    pregnancy:
      'Rest both hands on the seat of a sturdy chair, keep your head above your heart and lift your leg only a little.',
    ankle:
      'Rest both hands on the seat of a sturdy chair, keep your head above your heart and lift your leg only a little.',
    'high-blood-pressure':
      'Rest both hands on the seat of a sturdy chair, keep your head above your heart and lift your leg only a little.',
    heart:
      'Rest both hands on the seat of a sturdy chair, keep your head above your heart and lift your leg only a little.',
  },
  cautions: [
    {
      condition: 'shoulder',
      level: 'modify',
      advice: 'Rest your hands lightly on blocks or a chair, without leaning on your arms.',
    },
    {
      condition: 'wrist',
      level: 'modify',
      advice: 'Rest your fingertips on blocks, and carry your weight in your standing leg.',
    },
  ],
  posture: {
    camera: { turn: -80, tilt: 6 },
    range: 'advanced',
    pelvis: { up: 'down 42 forward', front: 'back' },
    spine: { bend: 32 },
    head: { bend: 5 },
    arms: { upper: 'down 15 back 15 out', lower: 'down 20 forward', fingers: 'forward' },
    rightLeg: { upper: 'down', toes: 'forward' },
    leftLeg: { upper: 'up 25 back', point: 50 },
    mat: ['right sole', 'palm'],
    facts: [{ aim: 'left leg', along: 'up 25 back' }],
  },
} satisfies PoseSource;
