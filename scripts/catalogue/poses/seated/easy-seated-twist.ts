import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'easy-seated-twist',
  nameEnglish: 'Easy Seated Twist',
  nameSanskrit: 'Parivrtta Sukhasana',
  aliases: ['cross legged twist', 'easy twist', 'revolved easy pose', 'parivritta sukhasana'],
  difficulty: 'beginner',
  family: 'seated',
  bodyAreas: ['back', 'neck', 'hips'],
  twoSided: true,
  imageDescription:
    'A person sits cross-legged and turns to the right, with the left hand on the right knee and the right hand on the mat behind.',
  steps: [
    'Sit with your shins crossed, on a folded blanket if your back rounds.',
    'Put your right hand on the mat behind you, and your left hand on your right knee.',
    'Breathe in and sit tall.',
    'Breathe out and turn your ribs, then your shoulders, to the right.',
    'Look gently towards your right shoulder, and keep breathing evenly.',
    'Breathe in and turn back to face the front.',
  ],
  cue: 'Lengthen as you breathe in, and turn as you breathe out.',
  benefits: [
    'Keeps the upper and middle back turning freely.',
    'Stretches the waist, neck and outer hips.',
  ],
  mistakes: ['Leaning back onto the rear hand.', 'Pulling on the knee, or turning only the head.'],
  easier: {
    text: 'Sit on a chair with your feet flat, and make the same turn there.',
    poseId: 'chair-twist',
  },
  startsFrom: 'easy-pose',
  counterPose: 'easy-pose',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['knees-out', 'gentle-twist', 'neck-turned-or-tipped'],
  advice: {
    knee: 'Sit higher with a cushion under each knee, or do this on a chair with your feet flat.',
    hip: 'Do this on a chair with your feet flat and your legs uncrossed.',
  },
  posture: {
    camera: { turn: -22, tilt: 12 },
    spine: { twist: -56 },
    head: { twist: -32 },
    leftArm: {
      upper: 'down 35 right 20 forward',
      lower: 'right 40 down 20 forward',
      palm: 'down',
      hand: 'relaxed',
      reach: 18,
    },
    rightArm: { upper: 'down 22 back 4 out', fingers: 'back 15 right' },
    rightLeg: { upper: 'forward 36 out 15 up', lower: 'in 2 back 20 down', point: 40 },
    leftLeg: { upper: 'forward 36 out 15 up', lower: 'in 26 back 20 down', point: 40 },
    mat: ['seat', 'foot', 'right palm'],
    facts: [
      { touch: 'left palm', to: 'right thigh', from: 'up' },
      { aim: 'trunk', along: 'up' },
      { aim: 'hip line', along: 'left' },
      { aim: 'right thigh', along: 'forward 35 right 8 up' },
      { aim: 'left thigh', along: 'forward 35 left 8 up' },
    ],
  },
} satisfies PoseSource;
