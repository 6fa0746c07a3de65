import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'chair-twist',
  nameEnglish: 'Chair Twist',
  nameSanskrit: 'Chair Bharadvajasana',
  aliases: [
    'twist',
    'seated chair twist',
    'desk twist',
    'office twist',
    'chair spinal twist',
    'chair bharadwajasana',
  ],
  difficulty: 'beginner',
  family: 'chair',
  bodyAreas: ['back', 'neck'],
  twoSided: true,
  imageDescription:
    'A person sits on a chair with knees facing forward and chest turned to the right, the left hand on the right thigh and the right hand on the seat behind.',
  steps: [
    'Sit towards the front of a sturdy chair, with your feet flat and your knees facing forward.',
    'Breathe in and sit tall.',
    'Breathe out and turn your ribs and shoulders to the right.',
    'Rest your left hand on your right thigh, and your right hand on the seat behind you.',
    'Look gently towards your right shoulder, and breathe evenly without pulling.',
    'Breathe in and turn back to face the front.',
  ],
  cue: 'Grow tall first, then turn. Keep your knees level.',
  benefits: [
    'Keeps the upper and middle back turning freely.',
    'Stretches the sides of the waist and neck.',
  ],
  mistakes: ['Hauling yourself round with the arms.', 'Letting one knee slide ahead of the other.'],
  easier: {
    text: 'Cross your arms over your chest and turn only as far as you can without their help.',
  },
  startsFrom: 'chair-mountain',
  counterPose: 'chair-mountain',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['gentle-twist', 'neck-turned-or-tipped'],
  posture: {
    camera: { turn: -46, tilt: 10 },
    spine: { twist: -60 },
    head: { twist: -45 },
    leftArm: { upper: 'down 30 right 15 forward', lower: 'right 40 down 15 forward', palm: 'down' },
    rightArm: { upper: 'down 20 back 10 out', lower: 'down', fingers: 'back 15 right' },
    legs: { upper: 'forward 9 down 3 out', lower: 'down', toes: 'forward' },
    mat: ['sole'],
    facts: [
      { touch: 'left palm', to: 'right thigh', from: 'up 35 right' },
      { stack: 'knee', over: 'ankle' },
      { aim: 'trunk', along: 'up' },
      { aim: 'hip line', along: 'left' },
      { place: 'right wrist', cm: 13, toward: 'back', of: 'right hip' },
    ],
    props: [
      {
        prop: 'chair',
        facing: 'forward',
        seat: ['seat', 'right palm'],
        shift: { cm: 3, toward: 'back' },
      },
    ],
  },
} satisfies PoseSource;
