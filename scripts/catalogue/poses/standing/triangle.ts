import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'triangle',
  nameEnglish: 'Triangle',
  nameSanskrit: 'Utthita Trikonasana',
  aliases: ['trikonasana', 'trikonasan', 'extended triangle'],
  difficulty: 'beginner',
  family: 'standing',
  bodyAreas: ['hamstrings', 'hips', 'back'],
  twoSided: true,
  imageDescription:
    'A person stands with straight legs wide apart, tipped sideways with the right hand on the right shin and the left arm pointing straight up.',
  steps: [
    "Face the long edge of your mat and step your feet about a leg's length apart.",
    'Turn your right foot out to point at the end of the mat, and your left foot slightly in.',
    'Breathe in and lift your arms out to shoulder height.',
    'Breathe out, reach out over your right leg and tip from the hip. Rest your right hand lightly on your shin.',
    'Point your left arm at the ceiling. Keep both legs straight, but not locked.',
    'Look ahead or up at your top hand, and breathe into your ribs.',
    'Press into your feet and breathe in to come up, then lower your arms.',
  ],
  cue: 'Keep both sides of your waist long and your chest open.',
  benefits: [
    'Stretches the backs and insides of the thighs.',
    'Strengthens the legs and the sides of the trunk.',
  ],
  mistakes: [
    'Reaching for the floor, so that the chest turns down.',
    'Leaning on the front knee, or locking it.',
  ],
  easier: {
    text: 'Rest your lower hand on a tall block or the seat of a chair, and keep your top hand on your hip.',
    imageDescription:
      'A person tips sideways over the straight right leg, with the right hand on a tall block and the left hand on the hip.',
    posture: {
      camera: { turn: -6, tilt: 10 },
      pelvis: { up: 'up 58 right', front: 'forward 15 down' },
      spine: { side: -17, twist: 18 },
      head: { gaze: 'forward' },
      rightArm: { upper: 'down 8 back', fingers: 'right' },
      leftArm: {
        upper: 'left 45 up 15 back',
        lower: 'down 25 left 15 forward',
        palm: 'down',
        fingers: 'forward 20 left 25 down',
        hand: 'relaxed',
      },
      rightLeg: { upper: 'down 36 right', kneecap: 'right 36 up', toes: 'right' },
      leftLeg: { upper: 'down 26 left', toes: 'forward 12 right' },
      mat: ['sole'],
      facts: [{ touch: 'left palm', to: 'hips', from: 'up 30 left' }],
      props: [{ prop: 'block', under: 'right palm', height: 'high' }],
    },
  },
  startsFrom: 'mountain',
  counterPose: 'mountain',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['side-bend', 'neck-turned-or-tipped', 'unsteady-stance'],
  advice: {
    'lower-back':
      'Rest your lower hand on the seat of a chair, and tip from your hip with a straight spine.',
    osteoporosis:
      'Rest your lower hand on the seat of a chair, and tip from your hip with a straight spine.',
    neck: 'Look straight ahead or down at your front foot.',
    balance: 'Stand with your back near a wall, and rest your lower hand on a chair.',
    pregnancy: 'Stand with your back near a wall, and rest your lower hand on a chair.',
  },
  cautions: [
    {
      condition: 'knee',
      level: 'modify',
      advice:
        'Keep a small bend in your front knee, and rest your hand on a block rather than your leg.',
    },
    { condition: 'hip', level: 'modify', advice: 'Take a shorter stance and tip only halfway.' },
  ],
  posture: {
    camera: { turn: -6, tilt: 10 },
    pelvis: { up: 'up 58 right 4 forward', front: 'forward 15 down' },
    spine: { side: -17, twist: 18 },
    head: { gaze: 'forward 30 up' },
    rightArm: { upper: 'down 6 forward', palm: 'back', fingers: 'down' },
    leftArm: { upper: 'up', palm: 'forward' },
    rightLeg: { upper: 'down 39 right', kneecap: 'right 39 up', toes: 'right' },
    leftLeg: { upper: 'down 28 left', toes: 'forward 12 right' },
    mat: ['sole'],
    facts: [
      { touch: 'right palm', to: 'right shin', from: 'forward 20 right' },
      { aim: 'left arm', along: 'up' },
    ],
  },
} satisfies PoseSource;
