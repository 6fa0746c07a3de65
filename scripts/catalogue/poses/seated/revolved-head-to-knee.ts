import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'revolved-head-to-knee',
  nameEnglish: 'Revolved Head to Knee',
  nameSanskrit: 'Parivrtta Janu Sirsasana',
  aliases: [
    'parivritta janu sirsasana',
    'revolved head to knee forward bend',
    'side bend over one leg',
  ],
  difficulty: 'intermediate',
  family: 'seated',
  bodyAreas: ['back', 'hamstrings', 'shoulders', 'hips'],
  twoSided: true,
  imageDescription:
    'A person sits with one leg straight out to the side and the other folded in, bending sideways over the straight leg with the top arm reaching overhead to the foot.',
  steps: [
    'Sit with your legs wide, and draw your left heel in towards your groin.',
    'Lean to the right, and slide your right arm along the inside of your right leg to hold the foot.',
    'Breathe in and raise your left arm.',
    'Breathe out and reach it over your ear, towards your right toes.',
    'Roll your chest towards the ceiling, and breathe into your left ribs.',
    'To come out, let go, turn your chest to the front and rise slowly on a breath in.',
  ],
  cue: 'Roll your top shoulder back and breathe into your ribs.',
  benefits: [
    'Stretches the side of the body from hip to armpit.',
    'Stretches the hamstrings and inner thigh of the straight leg.',
  ],
  mistakes: [
    'Turning the chest to the floor in order to reach the foot.',
    'Letting the head hang or the straight leg roll inwards.',
  ],
  easier: {
    text: 'Rest your right hand on your shin, and reach your left arm only part of the way over.',
    poseId: 'seated-side-bend',
  },
  startsFrom: 'head-to-knee',
  counterPose: 'staff',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: [
    'side-bend',
    'deep-twist',
    'knees-out',
    'deep-hip-bend',
    'arms-overhead',
    'neck-turned-or-tipped',
  ],
  advice: {
    'lower-back': 'Rest your lower hand on your shin, and lean only a little way.',
  },
  cautions: [
    {
      condition: 'pregnancy',
      level: 'modify',
      advice: 'Stay high, with your lower hand on your shin and room for your belly.',
    },
  ],
  posture: {
    camera: { turn: -8, tilt: 12 },
    range: 'advanced',
    pelvis: { up: 'up 22 right 8 forward', front: 'forward' },
    spine: { side: -56, twist: 25 },
    head: { twist: 25 },
    rightLeg: { upper: 'out 22 forward 3 down', toes: 'up' },
    leftLeg: { upper: 'out 30 forward 8 down', lower: 'in 3 forward 3 down', point: 35 },
    rightArm: {
      upper: 'down 35 right 30 forward',
      lower: 'right 10 up',
      hand: 'grip',
      palm: 'back',
    },
    leftArm: {
      upper: 'right 25 up',
      lower: 'right 40 down',
      hand: 'grip',
      palm: 'down',
      shrug: 15,
    },
    mat: ['right buttock', 'right heel', 'left knee', 'left foot'],
    facts: [
      { touch: 'right palm', to: 'right inner foot' },
      { touch: 'left hand', to: 'right toes' },
    ],
  },
} satisfies PoseSource;
