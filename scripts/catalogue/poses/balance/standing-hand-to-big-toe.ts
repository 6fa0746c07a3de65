import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'standing-hand-to-big-toe',
  nameEnglish: 'Standing Hand to Big Toe',
  nameSanskrit: 'Utthita Hasta Padangusthasana',
  aliases: [
    'extended hand to big toe',
    'utthita padangusthasana',
    'utthita hasta padangustasana',
    'utthita hastapadangusthasana',
    'standing leg raise',
  ],
  difficulty: 'intermediate',
  family: 'balance',
  bodyAreas: ['hamstrings', 'hips', 'core', 'feet'],
  twoSided: true,
  imageDescription:
    'A person balances on the left leg with the left hand on the hip, holding the big toe of the straight right leg out in front.',
  steps: [
    'Stand tall with your left hand on your hip, and fix your eyes on something still.',
    'Lift your right knee, and hook the first two fingers of your right hand round your big toe.',
    'Breathe in and stand tall again on your left leg.',
    'Breathe out and press your right heel forward, straightening the leg only as far as your back stays long.',
    'Draw your right shoulder back, keep your hips level and breathe evenly.',
    'Bend your right knee, let go of your toe and lower your foot slowly.',
  ],
  cue: 'Stand tall and press out through your lifted heel.',
  benefits: [
    'Stretches the back of the lifted leg.',
    'Strengthens the standing leg and the front of the hip.',
    'Trains balance.',
  ],
  mistakes: [
    'Rounding the back to reach the toe.',
    'Hitching up the hip of the lifted leg.',
    'Bending the standing knee to lift the foot higher.',
  ],
  easier: {
    text: 'Loop a strap round your foot, hold an end in each hand and keep the leg low. Or simply hug your bent knee.',
    poseId: 'standing-knee-hug',
    imageDescription:
      'A person stands upright on the left leg, holding the straight right leg low in front with a strap round the foot.',
    posture: {
      camera: { turn: 58, tilt: 6 },
      head: { gaze: 'forward' },
      arms: { upper: 'down 25 forward', lower: 'forward 35 down 12 in', palm: 'in', hand: 'fist' },
      leftLeg: { upper: 'down', toes: 'forward' },
      rightLeg: { upper: 'down 58 forward 5 in', point: -5 },
      mat: ['left sole'],
      facts: [{ aim: 'trunk', along: 'up' }, { level: 'hip line' }],
      props: [
        {
          prop: 'strap',
          through: [
            'left palm',
            'right inner foot',
            'right sole',
            'right outer foot',
            'right palm',
          ],
        },
      ],
    },
  },
  startsFrom: 'mountain',
  counterPose: 'mountain',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: ['one-leg-balance', 'deep-hip-bend'],
  advice: {
    balance: 'Keep one hand on a wall, and rest your heel on the seat of a chair.',
    pregnancy: 'Keep one hand on a wall, and rest your heel on the seat of a chair.',
  },
  cautions: [
    {
      condition: 'lower-back',
      level: 'modify',
      advice: 'Keep your lifted knee bent and hold your thigh, so that your back does not round.',
    },
    {
      condition: 'osteoporosis',
      level: 'modify',
      advice:
        'Stand upright by a wall and rest your heel on a chair, without reaching for your toe.',
    },
  ],
  posture: {
    camera: { turn: 62, tilt: 6 },
    range: 'advanced',
    pelvis: { up: 'up 5 back', front: 'forward' },
    spine: { bend: 6 },
    head: { gaze: 'forward' },
    rightArm: { upper: 'forward', palm: 'in', hand: 'toeHold', reach: 8 },
    leftArm: { upper: 'down 38 out 12 back', lower: 'down 45 in 25 forward', palm: 'in' },
    leftLeg: { upper: 'down', toes: 'forward' },
    rightLeg: { upper: 'forward 30 up', point: -15 },
    mat: ['left sole'],
    facts: [
      { touch: 'right hand', to: 'right big toe' },
      { touch: 'left palm', to: 'left waist' },
      { aim: 'hip line', along: 'left' },
      { aim: 'shoulder line', along: 'left' },
    ],
  },
} satisfies PoseSource;
