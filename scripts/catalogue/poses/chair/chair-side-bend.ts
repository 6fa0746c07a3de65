import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'chair-side-bend',
  nameEnglish: 'Chair Side Bend',
  nameSanskrit: 'Chair Parsva Urdhva Hastasana',
  aliases: [
    'chair side stretch',
    'desk side stretch',
    'chair crescent',
    'chair parshva urdhva hastasana',
  ],
  difficulty: 'beginner',
  family: 'chair',
  bodyAreas: ['back', 'shoulders'],
  twoSided: true,
  imageDescription:
    'A person sits on a chair and leans to the right, with the left arm reaching overhead and the right hand at the edge of the seat.',
  steps: [
    'Sit on a sturdy chair with your feet flat and hip-width apart.',
    'Hold the side of the seat with your right hand.',
    'Breathe in and raise your left arm beside your ear.',
    'Breathe out and lean to the right, keeping both sitting bones on the seat.',
    'Keep your chest facing forward, and breathe into your left ribs.',
    'Breathe in to come upright, and lower your arm.',
  ],
  cue: 'Keep your left hip heavy and breathe into your ribs.',
  benefits: [
    'Stretches the side of the waist, the ribs and the shoulder.',
    'Moves the spine sideways from a steady seat.',
  ],
  mistakes: ['Lifting one hip off the seat.', 'Tipping forward so that the arm hides the face.'],
  easier: {
    text: 'Rest your left hand on your hip instead of raising it, and lean only a little.',
  },
  startsFrom: 'chair-mountain',
  counterPose: 'chair-mountain',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: ['side-bend', 'arms-overhead'],
  posture: {
    camera: { turn: -14, tilt: 8 },
    spine: { side: -36 },
    head: { side: -5 },
    leftArm: { upper: 'up 38 right', lower: 'up 52 right', palm: 'right 45 down', shrug: 12 },
    rightArm: {
      upper: 'down 25 out 20 back',
      lower: 'down 20 in 15 forward',
      palm: 'in',
      hand: 'cupped',
    },
    legs: { upper: 'forward 9 down 3 out', lower: 'down', toes: 'forward' },
    mat: ['sole'],
    facts: [
      { stack: 'knee', over: 'ankle' },
      { aim: 'hip line', along: 'left' },
      { place: 'right palm', cm: 15, toward: 'right', of: 'right hip' },
      { place: 'right palm', cm: 7, toward: 'down', of: 'right hip' },
    ],
    props: [{ prop: 'chair', facing: 'forward', seat: ['seat'] }],
  },
} satisfies PoseSource;
