import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'revolved-triangle',
  nameEnglish: 'Revolved Triangle',
  nameSanskrit: 'Parivrtta Trikonasana',
  aliases: [
    'twisted triangle',
    'reverse triangle',
    'reversed trikonasana',
    'parivritta trikonasana',
  ],
  difficulty: 'intermediate',
  family: 'standing',
  bodyAreas: ['hamstrings', 'back', 'hips'],
  twoSided: true,
  imageDescription:
    'A person stands with straight legs, right foot forward, the trunk tipped forward and twisted to the right, left hand down by the front foot and right arm pointing up.',
  steps: [
    "Stand with your hands on your hips, and step your left foot back about a leg's length.",
    'Put your left heel down with the toes turned out a little, and face both hips forward.',
    'Breathe in and raise your left arm. Breathe out and tip forward with a long back.',
    'Put your left fingertips on the mat or on a block, outside your right foot.',
    'Turn your chest to the right and point your right arm at the ceiling.',
    'Press your back heel down, look to the side or up, and breathe evenly.',
    'Look down, unwind, soften your front knee and breathe in to come up.',
  ],
  cue: 'Lengthen as you breathe in, and turn as you breathe out.',
  benefits: [
    'Stretches the back of the front thigh and the outer hip.',
    'Turns the upper back and trains balance.',
  ],
  mistakes: [
    'Rounding the back to reach the floor.',
    'Flinging the top arm back instead of turning the chest.',
    'Letting the front hip swing out.',
  ],
  easier: {
    text: 'Put your lower hand on a tall block inside your front foot, and keep your top hand on your hip.',
    imageDescription:
      'A person stands with the right foot forward, twisting to the right with the left hand on a tall block and the right hand on the hip.',
    posture: {
      camera: { turn: -72, tilt: 8 },
      pelvis: { up: 'forward 10 up', front: 'down 10 right' },
      spine: { twist: -55 },
      head: { gaze: 'right 15 down' },
      leftArm: { upper: 'down', fingers: 'forward' },
      rightArm: {
        upper: 'back 45 up',
        lower: 'down 35 back',
        palm: 'down',
        fingers: 'right 30 back 25 down',
        hand: 'relaxed',
      },
      rightLeg: { upper: 'down 36 forward', toes: 'forward' },
      leftLeg: { upper: 'down 28 back', toes: 'forward 30 left' },
      mat: ['sole'],
      facts: [
        { place: 'left wrist', cm: 6, toward: 'forward', of: 'right ankle' },
        { touch: 'right palm', to: 'hips', from: 'right 45 up' },
      ],
      props: [{ prop: 'block', under: 'left palm', height: 'high' }],
    },
  },
  startsFrom: 'pyramid',
  counterPose: 'standing-forward-bend',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: [
    'deep-twist',
    'closed-twist',
    'neck-turned-or-tipped',
    'unsteady-stance',
    'mild-inversion',
    'deep-hip-bend',
  ],
  advice: {
    neck: 'Look down at your front foot.',
    'lower-back':
      'Rest your lower hand on the seat of a chair, keep your back long and turn only a little.',
  },
  cautions: [
    { condition: 'knee', level: 'modify', advice: 'Keep a small bend in your front knee.' },
    { condition: 'shoulder', level: 'modify', advice: 'Keep your top hand on your hip.' },
  ],
  posture: {
    camera: { turn: -80, tilt: 8 },
    pelvis: { up: 'forward 4 down', front: 'down 18 right' },
    spine: { bend: 6, twist: -64 },
    head: { gaze: 'right 25 up' },
    leftArm: { upper: 'down', palm: 'right', fingers: 'down', hand: 'relaxed' },
    rightArm: { upper: 'up', palm: 'right' },
    rightLeg: { upper: 'down 36 forward', toes: 'forward' },
    leftLeg: { upper: 'down 28 back', toes: 'forward 30 left' },
    mat: ['sole', 'left fingertips'],
    facts: [
      { place: 'left wrist', cm: 12, toward: 'forward', of: 'right ankle' },
      { place: 'left wrist', cm: 11, toward: 'right', of: 'right ankle' },
      { aim: 'right arm', along: 'up' },
    ],
  },
} satisfies PoseSource;
