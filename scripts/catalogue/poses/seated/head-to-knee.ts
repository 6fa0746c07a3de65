import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'head-to-knee',
  nameEnglish: 'Head to Knee',
  nameSanskrit: 'Janu Sirsasana',
  aliases: [
    'janu shirshasana',
    'janu sirsasana a',
    'head to knee forward bend',
    'one leg forward fold',
    'seated hamstring stretch',
  ],
  difficulty: 'beginner',
  family: 'seated',
  bodyAreas: ['hamstrings', 'back', 'hips'],
  twoSided: true,
  imageDescription:
    'A person sits with one leg straight and the other knee out to the side, sole against the inner thigh, folded forward and holding the far foot.',
  steps: [
    'Sit with your legs straight out in front of you.',
    'Bend your right knee out to the side, and rest the sole against your left inner thigh.',
    'Point your left toes up. Breathe in, sit tall and face your left foot.',
    'Breathe out and tip forward from your hips over your left leg.',
    'Hold your shin or foot, and breathe slowly. Your head need not reach your knee.',
    'To come out, sit up on a breath in, lift your right knee with your hand and straighten the leg.',
  ],
  cue: 'Reach your chest towards your toes, and keep your shoulders soft.',
  benefits: [
    'Stretches the hamstrings and calf of the straight leg.',
    'Stretches the back and the inner thigh of the bent leg.',
  ],
  mistakes: [
    'Rounding the back to force the head down.',
    'Pressing the foot against the side of the straight knee.',
  ],
  easier: {
    text: 'Sit on a folded blanket, loop a strap round your left foot and lean forward only a little, with a long back.',
    imageDescription:
      'A person sits tall on a folded blanket with one knee out to the side, holding a strap looped round the foot of the straight leg.',
    posture: {
      camera: { turn: -60, tilt: 18 },
      pelvis: { up: 'up 14 forward', front: 'forward' },
      head: { gaze: 'forward 10 down' },
      leftArm: { upper: 'down 22 forward', lower: 'forward 22 down', palm: 'in', hand: 'fist' },
      rightArm: {
        upper: 'down 25 forward',
        lower: 'forward 22 down 22 in',
        palm: 'in',
        hand: 'fist',
      },
      leftLeg: { upper: 'forward 7 down', toes: 'up' },
      rightLeg: {
        upper: 'out 26 forward 6 down',
        lower: 'in 5 back 8 down',
        sole: 'in',
        point: 30,
      },
      mat: ['left heel', 'right foot'],
      facts: [{ touch: 'right sole', to: 'left inner thigh' }],
      props: [
        {
          prop: 'strap',
          through: ['left palm', 'left outer foot', 'left sole', 'left inner foot', 'right palm'],
        },
        { prop: 'blanket', under: ['seat'], across: true, shift: { cm: 2, toward: 'back' } },
      ],
    },
  },
  startsFrom: 'staff',
  counterPose: 'reverse-table',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 90,
  mechanics: ['rounded-forward-fold', 'knees-out', 'deep-hip-bend'],
  advice: {
    'lower-back':
      'Use a strap, soften your straight knee and stay nearly upright. Stop if pain runs down a leg.',
    knee: 'Bend your folded knee less, with the foot beside your other calf, and put a cushion under that thigh.',

    osteoporosis: 'Sit tall on a chair and straighten one leg at a time instead.',
  },
  posture: {
    camera: { turn: -58, tilt: 16 },
    pelvis: { up: 'up 54 forward', front: 'forward' },
    spine: { bend: 16, side: 4 },
    head: { bend: -4 },
    arms: {
      upper: 'forward 40 down 16 out',
      lower: 'forward 8 in',
      palm: 'in',
      fingers: 'forward',
      hand: 'grip',
    },
    leftLeg: { upper: 'forward 3 down', toes: 'up' },
    rightLeg: { upper: 'out 28 forward 3 down', lower: 'in 3 back 3 down', sole: 'in', point: 30 },
    mat: ['seat', 'left heel', 'right knee', 'right foot'],
    facts: [
      { touch: 'left palm', to: 'left outer foot' },
      { touch: 'right palm', to: 'left inner foot' },
      { touch: 'right sole', to: 'left thigh' },
    ],
  },
} satisfies PoseSource;
