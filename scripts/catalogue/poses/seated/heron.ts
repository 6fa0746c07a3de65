import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'heron',
  nameEnglish: 'Heron',
  nameSanskrit: 'Krounchasana',
  aliases: ['kraunchasana', 'krauncasana', 'seated leg lift'],
  difficulty: 'intermediate',
  family: 'seated',
  bodyAreas: ['hamstrings', 'thighs', 'feet'],
  twoSided: true,
  imageDescription:
    'A person sits with one leg folded back beside the hip and the other straight and raised high, holding its foot in both hands.',
  steps: [
    'Sit with your legs straight. Fold your right leg back, with the foot beside your hip and the toes pointing behind you.',
    'Settle both hips on the mat, and stop if your right knee hurts.',
    'Bend your left knee and hold that foot in both hands.',
    'Breathe in, lean back slightly and straighten your left leg upwards.',
    'Lift your chest, draw the leg gently towards you and breathe evenly.',
    'To come out, lower your left leg, lean to the left and bring your right leg forward.',
  ],
  cue: 'Lift your chest towards your raised leg.',
  benefits: [
    'Stretches the hamstrings and calf of the raised leg.',
    'Stretches the front of the thigh and ankle of the folded leg.',
  ],
  mistakes: [
    'Rounding the back to straighten the leg.',
    'Letting the folded foot turn out, which twists the knee.',
  ],
  easier: {
    text: 'Sit on a block and hold a strap round your raised foot, or raise the leg while lying on your back.',
    poseId: 'reclining-hand-to-big-toe',
  },
  startsFrom: 'staff',
  counterPose: 'downward-dog',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['deep-knee-bend', 'deep-hip-bend', 'rounded-forward-fold'],
  advice: {
    knee: 'Sit tall on a chair and straighten one leg at a time instead.',
    osteoporosis: 'Sit tall on a chair and straighten one leg at a time instead.',
    'lower-back': 'Use a strap, keep your raised knee bent and your back long.',
    pregnancy: 'Use a strap and keep the leg low, well clear of your belly.',
  },
  posture: {
    camera: { turn: -72, tilt: 10 },
    range: 'advanced',
    pelvis: { up: 'up 12 back', front: 'forward' },
    spine: { bend: 10 },
    head: { gaze: 'forward 25 up' },
    arms: {
      upper: 'forward 25 up 10 out',
      lower: 'up 40 forward 15 in',
      palm: 'in',
      hand: 'grip',
      fingers: 'forward 25 up',
    },
    leftLeg: { upper: 'up 28 forward 4 in', point: 5 },
    rightLeg: { upper: 'forward 5 down', lower: 'back 17 out', sole: 'up', point: 70 },
    mat: ['seat', 'right shin'],
    facts: [
      { touch: 'left palm', to: 'left outer foot' },
      { touch: 'right palm', to: 'left inner foot' },
    ],
  },
} satisfies PoseSource;
