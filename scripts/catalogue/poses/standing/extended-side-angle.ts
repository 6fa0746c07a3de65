import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'extended-side-angle',
  nameEnglish: 'Extended Side Angle',
  nameSanskrit: 'Utthita Parsvakonasana',
  aliases: ['side angle', 'parsvakonasana', 'parshvakonasana', 'utthita parshvakonasana'],
  difficulty: 'beginner',
  family: 'standing',
  bodyAreas: ['thighs', 'hips', 'back'],
  twoSided: true,
  imageDescription:
    'A person lunges sideways with the right forearm on the bent right thigh and the left arm reaching over the ear, in line with the straight left leg.',
  steps: [
    'Face the long edge of your mat and step your feet wide apart.',
    'Turn your right foot out to point at the end of the mat, and your left foot slightly in.',
    'Breathe out and bend your right knee until it is above your ankle.',
    'Lean out over that leg and rest your right forearm lightly on your thigh.',
    'Reach your left arm over your ear, palm down, making one long line from your left heel to your fingers.',
    'Turn your chest away from the floor, and breathe into your top ribs.',
    'Press into your feet and breathe in to come up, then straighten your knee and lower your arms.',
  ],
  cue: 'One long line from your back heel to your fingertips.',
  benefits: [
    'Stretches the whole side of the body and the inner thighs.',
    'Strengthens the thighs and buttocks.',
  ],
  mistakes: [
    'Slumping onto the forearm, so that the shoulder meets the ear.',
    'Letting the front knee drift in.',
    'Lifting the outer edge of the back foot.',
  ],
  easier: {
    text: 'Sit with your front thigh across the seat of a sturdy chair, so that it takes your weight, and lean over from there.',
    imageDescription:
      'A person sits astride a chair with the left leg straight, the right forearm on the right thigh and the left arm reaching over the ear.',
    posture: {
      camera: { turn: -10, tilt: 10 },
      pelvis: { up: 'up 25 right 10 forward', front: 'forward 15 right' },
      spine: { side: -25, twist: 14 },
      head: { gaze: 'forward 15 up' },
      rightArm: { upper: 'down 8 forward', lower: 'forward 25 left', palm: 'up', hand: 'relaxed' },
      leftArm: { upper: 'right 40 up', palm: 'down 40 right', fingers: 'right 40 up' },
      rightLeg: { upper: 'right 8 down 15 forward', lower: 'down', toes: 'right 15 forward' },
      leftLeg: { upper: 'left 38 down', kneecap: 'forward', toes: 'forward 15 right' },
      mat: ['sole'],
      facts: [
        { stack: 'right knee', over: 'right ankle' },
        { touch: 'right forearm', to: 'right thigh', from: 'up' },
      ],
      props: [
        { prop: 'chair', facing: 'forward', seat: ['seat'], shift: { cm: 8, toward: 'back' } },
      ],
    },
  },
  startsFrom: 'warrior-2',
  counterPose: 'five-pointed-star',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['loaded-knee-bend', 'side-bend', 'arms-overhead', 'unsteady-stance'],
  advice: {
    knee: 'Bend your front knee only a little, or rest that thigh on the seat of a chair.',
    shoulder: 'Keep your top hand on your hip.',
    'lower-back':
      'Stay high, with your hand on your thigh, and tip from your hip with a straight spine.',
    osteoporosis:
      'Stay high, with your hand on your thigh, and tip from your hip with a straight spine.',
  },
  cautions: [
    { condition: 'hip', level: 'modify', advice: 'Take a shorter stance and lean only halfway.' },
  ],
  posture: {
    camera: { turn: -10, tilt: 10 },
    pelvis: { up: 'up 42 right 5 forward', front: 'forward 12 down' },
    spine: { side: -14, twist: 14 },
    head: { gaze: 'forward 15 up' },
    rightArm: { upper: 'down 8 forward', lower: 'forward 25 left', palm: 'up', hand: 'relaxed' },
    leftArm: { upper: 'right 40 up', palm: 'down 40 right', fingers: 'right 40 up' },
    rightLeg: { upper: 'right 14 down', lower: 'down', toes: 'right' },
    leftLeg: { upper: 'down 51 left', toes: 'forward 12 right' },
    mat: ['sole'],
    facts: [
      { stack: 'right knee', over: 'right ankle' },
      { touch: 'right forearm', to: 'right thigh', from: 'up' },
    ],
  },
} satisfies PoseSource;
