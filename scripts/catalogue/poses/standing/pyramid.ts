import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'pyramid',
  nameEnglish: 'Pyramid',
  nameSanskrit: 'Parsvottanasana',
  aliases: ['parshvottanasana', 'intense side stretch', 'standing hamstring stretch'],
  difficulty: 'intermediate',
  family: 'standing',
  bodyAreas: ['hamstrings', 'hips', 'back'],
  twoSided: true,
  imageDescription:
    'A person stands with the right foot ahead of the left and both legs straight, folded over the front leg with fingertips on the mat.',
  steps: [
    "Stand with your hands on your hips, and step your left foot back about a leg's length.",
    'Put your left heel down with the toes turned out a little, and face both hips forward.',
    'Breathe in and lift your chest. Breathe out and tip forward over your right leg with a long back.',
    'Bring your fingertips to the mat or to blocks, on either side of your right foot.',
    'Keep both legs straight but not locked, let your head lower towards your shin and breathe slowly.',
    'Soften your front knee, bring your hands to your hips and breathe in to come up.',
  ],
  cue: 'Draw your front hip back and lengthen over the leg.',
  benefits: [
    'Stretches the back of the front thigh and both calves.',
    'Trains balance with the hips level.',
  ],
  mistakes: [
    'Locking the front knee.',
    'Letting the back hip swing open.',
    'Rounding the back to get the head to the leg.',
  ],
  easier: {
    text: 'Put your hands on tall blocks under your shoulders, and stay halfway down with a long back.',
    imageDescription:
      'A person stands with the right foot forward and a long, nearly level back, each hand on a tall block.',
    posture: {
      camera: { turn: -72, tilt: 8 },
      pelvis: { up: 'forward 4 down', front: 'down' },
      spine: { bend: 4 },
      head: { gaze: 'down' },
      arms: { upper: 'down 4 out', fingers: 'forward' },
      rightLeg: { upper: 'down 30 forward', toes: 'forward' },
      leftLeg: { upper: 'down 27 back', toes: 'forward 30 left' },
      mat: ['sole'],
      props: [{ prop: 'block', under: 'palm', height: 'high' }],
    },
  },
  startsFrom: 'mountain',
  counterPose: 'mountain',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['head-below-heart', 'rounded-forward-fold', 'unsteady-stance'],
  advice: {
    'high-blood-pressure':
      'Hold the back of a sturdy chair, keep your feet hip-width apart and tip only halfway.',
    heart: 'Hold the back of a sturdy chair, keep your feet hip-width apart and tip only halfway.',
    pregnancy:
      'Hold the back of a sturdy chair, keep your feet hip-width apart and tip only halfway.',
    balance:
      'Hold the back of a sturdy chair, keep your feet hip-width apart and tip only halfway.',
  },
  cautions: [
    { condition: 'hip', level: 'modify', advice: 'Take a shorter step and tip only halfway.' },
    { condition: 'knee', level: 'modify', advice: 'Keep a small bend in your front knee.' },
  ],
  posture: {
    camera: { turn: -80, tilt: 8 },
    pelvis: { up: 'forward 34 down', front: 'down 34 back' },
    spine: { bend: 26 },
    head: { bend: 8 },
    arms: {
      upper: 'down 35 back 10 out',
      lower: 'down 18 forward',
      palm: 'back 30 down',
      fingers: 'down 35 forward',
      hand: 'relaxed',
    },
    rightLeg: { upper: 'down 32 forward', toes: 'forward' },
    leftLeg: { upper: 'down 30 back', toes: 'forward 30 left' },
    mat: ['sole', 'fingertips'],
  },
} satisfies PoseSource;
