import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'side-lying-rest',
  nameEnglish: 'Side-Lying Rest',
  nameSanskrit: 'Parsva Savasana',
  aliases: [
    'side savasana',
    'side lying savasana',
    'parshva shavasana',
    'pregnancy rest',
    'prenatal relaxation',
    'side corpse',
  ],
  difficulty: 'beginner',
  family: 'on-the-back',
  bodyAreas: ['whole-body'],
  twoSided: false,
  imageDescription:
    'A person rests on their left side with knees bent, their head on folded blankets and the top leg lying along a bolster.',
  steps: [
    'Lie on your left side with your knees bent, or on your other side if that is more comfortable.',
    'Put folded blankets or a pillow under your head, so that your neck is level.',
    'Bring your top leg forward, and rest its knee and ankle on a bolster or pillows.',
    'Let your arms rest in front of you. Close your eyes and let your breath slow down.',
    'Press your top hand into the floor, and come slowly up to sitting.',
  ],
  cue: 'Let the cushions take your weight.',
  benefits: [
    'Lets the whole body rest without lying on the back or belly, which suits later pregnancy.',
    'Supports the top leg, so that it does not drag on the hip and lower back.',
  ],
  mistakes: ['Letting the head hang with nothing under it.', 'Lying on top of the lower arm.'],
  easier: {
    text: 'Add a pillow behind your back and a thin one under your belly, or lie on a bed.',
  },
  startsFrom: null,
  counterPose: null,
  defaultHoldSec: 180,
  suggestedMaxHoldSec: 600,
  mechanics: [],
  posture: {
    camera: { turn: -8, tilt: 42 },
    pelvis: { up: 'left', front: 'forward' },
    spine: { bend: 10 },
    leftArm: { upper: 'forward 10 right', lower: 'forward 15 left', hand: 'relaxed', reach: 20 },
    rightArm: {
      upper: 'right 35 forward 20 down',
      lower: 'down 45 forward 30 left',
      palm: 'down',
      hand: 'relaxed',
    },
    leftLeg: { upper: 'right 12 forward 5 down', lower: 'right 25 back', point: 25 },
    rightLeg: { upper: 'right 65 forward', lower: 'right', point: 25 },
    mat: ['hips', 'left shoulder', 'left knee', 'left foot', 'left back of hand', 'right hand'],
    props: [
      { prop: 'blanket', under: ['left ear'], layers: 2, shift: { cm: 7, toward: 'left' } },
      { prop: 'bolster', under: ['right knee', 'right ankle'], across: true },
    ],
  },
} satisfies PoseSource;
