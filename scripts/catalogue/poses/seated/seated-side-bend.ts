import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'seated-side-bend',
  nameEnglish: 'Seated Side Bend',
  nameSanskrit: 'Parsva Sukhasana',
  aliases: [
    'cross legged side stretch',
    'seated side stretch',
    'easy pose side bend',
    'parshva sukhasana',
  ],
  difficulty: 'beginner',
  family: 'seated',
  bodyAreas: ['back', 'shoulders', 'hips'],
  twoSided: true,
  imageDescription:
    'A person sits cross-legged on a folded blanket and leans to the right, with the right hand on the mat and the left arm reaching over the head.',
  steps: [
    'Sit tall with your shins crossed, on a folded blanket if your knees are above your hips.',
    'Put your right hand on the mat beside you. Breathe in and raise your left arm beside your ear.',
    'Breathe out and lean to the right, sliding your right hand away and softening that elbow.',
    'Keep your left sitting bone down and your chest facing forward.',
    'Breathe into your left ribs.',
    'Breathe in to come upright, and lower your arm.',
  ],
  cue: 'Stay heavy in your left hip as you reach over.',
  benefits: [
    'Stretches the side of the waist, the ribs and the shoulder.',
    'Moves the spine sideways.',
  ],
  mistakes: ['Letting the opposite hip lift off the mat.', 'Rolling the chest towards the floor.'],
  easier: {
    text: 'Sit on a chair, hold the seat with one hand and lean only a little.',
    poseId: 'chair-side-bend',
  },
  startsFrom: 'easy-pose',
  counterPose: 'easy-pose',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['knees-out', 'side-bend', 'arms-overhead'],
  advice: {
    knee: 'Sit higher with a cushion under each knee, or do this on a chair with your feet flat.',
    hip: 'Do this on a chair with your feet flat and your legs uncrossed.',
  },
  posture: {
    camera: { turn: -20, tilt: 14 },
    spine: { side: -44 },
    head: { side: -4 },
    leftArm: { upper: 'up 45 right', lower: 'up 60 right', palm: 'down 30 right', shrug: 12 },
    rightArm: { upper: 'down 15 out 15 back', lower: 'down 50 out', fingers: 'right' },
    rightLeg: { upper: 'forward 36 out', lower: 'in 2 back 8 down', point: 40 },
    leftLeg: { upper: 'forward 36 out', lower: 'in 26 back 8 down', point: 40 },
    mat: ['foot', 'right palm'],
    facts: [
      { place: 'knee', cm: 1, toward: 'down', of: 'hip' },
      { aim: 'hip line', along: 'left' },
    ],
    props: [{ prop: 'blanket', under: ['seat'], across: true, shift: { cm: 11, toward: 'back' } }],
  },
} satisfies PoseSource;
