import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'warrior-3',
  nameEnglish: 'Warrior III',
  nameSanskrit: 'Virabhadrasana III',
  aliases: [
    'warrior 3',
    'warrior three',
    'third warrior',
    'virabhadrasana 3',
    'virabhadrasana c',
    'flying warrior',
  ],
  difficulty: 'intermediate',
  family: 'balance',
  bodyAreas: ['hamstrings', 'hips', 'core', 'back'],
  twoSided: true,
  imageDescription:
    'A person balances on the straight right leg, with the arms, body and left leg in one level line, like a letter T.',
  steps: [
    'Stand tall, raise your arms beside your ears and touch your left toes to the mat behind you.',
    'Soften your right knee and shift your weight onto that foot.',
    'Breathe out and tip forward from your hips, lifting your left leg until your body and leg are level.',
    'Straighten your right leg without locking it. Point your left toes at the floor, to keep your hips level.',
    'Reach your fingers forward and your heel back. Look at the floor and breathe evenly.',
    'Bend your right knee and breathe in to come upright, lowering your foot and your arms.',
  ],
  cue: 'One long line from your fingers to your heel, hips level.',
  benefits: [
    'Strengthens the standing leg, the buttocks and the back.',
    'Stretches the back of the standing thigh.',
    'Trains balance.',
  ],
  mistakes: [
    'Rolling the lifted hip up towards the ceiling.',
    'Dropping the chest lower than the lifted leg.',
    'Locking the standing knee.',
  ],
  easier: {
    text: 'Rest both hands on the back of a sturdy chair that cannot slide, and lift your leg only as high as your hips stay level.',
    imageDescription:
      'A person stands on the right leg, tipped forward with both hands on the back of a chair and the left leg lifted behind, below hip height.',
    posture: {
      camera: { turn: -76, tilt: 8 },
      pelvis: { up: 'forward 28 up', front: 'down' },
      spine: { bend: -3 },
      arms: { upper: 'forward 30 down 5 in', palm: 'down', fingers: 'forward', hand: 'relaxed' },
      rightLeg: { upper: 'down', toes: 'forward' },
      leftLeg: { upper: 'back 28 down', kneecap: 'down' },
      mat: ['right sole'],
      facts: [{ level: 'hip line' }],
      props: [{ prop: 'chair', facing: 'forward', backrest: ['palm'] }],
    },
  },
  startsFrom: 'mountain',
  counterPose: 'standing-forward-bend',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: ['one-leg-balance', 'arms-overhead'],
  advice: {
    balance: 'Keep both hands on the back of a sturdy chair, and lift your leg only a little.',
    pregnancy: 'Keep both hands on the back of a sturdy chair, and lift your leg only a little.',
    shoulder: 'Reach your arms back along your sides.',
  },
  cautions: [
    {
      condition: 'lower-back',
      level: 'modify',
      advice: 'Rest your hands on the back of a chair, and tip only halfway.',
    },
    {
      condition: 'knee',
      level: 'modify',
      advice:
        'Keep a small bend in your standing knee, and hold a chair so that it does not wobble.',
    },
  ],
  posture: {
    camera: { turn: -76, tilt: 8 },
    pelvis: { up: 'forward 5 up', front: 'down' },
    spine: { bend: -3 },
    arms: { upper: 'forward 4 up', palm: 'in' },
    rightLeg: { upper: 'down 4 forward', toes: 'forward' },
    leftLeg: { upper: 'back', kneecap: 'down', toes: 'down 15 back' },
    mat: ['right sole'],
    facts: [{ level: 'left leg' }, { level: 'hip line' }],
  },
} satisfies PoseSource;
