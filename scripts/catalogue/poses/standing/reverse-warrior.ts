import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'reverse-warrior',
  nameEnglish: 'Reverse Warrior',
  nameSanskrit: 'Viparita Virabhadrasana',
  aliases: ['peaceful warrior', 'exalted warrior', 'parsva virabhadrasana'],
  difficulty: 'beginner',
  family: 'standing',
  bodyAreas: ['thighs', 'back', 'shoulders'],
  twoSided: true,
  imageDescription:
    'A person lunges with the right knee bent and curves towards the straight left leg, the right arm reaching overhead and the left hand on the back leg.',
  steps: [
    'Face the long edge of your mat and step your feet wide apart.',
    'Turn your right foot out to point at the end of the mat, and your left foot slightly in.',
    'Bend your right knee until it is above your ankle, and rest your left hand lightly on your left thigh.',
    'Breathe in, reach your right arm up and curve sideways towards your back leg.',
    'Keep your right knee bent, look up towards your top arm and breathe into your right ribs.',
    'Breathe out to come upright, then lower your arm and straighten your knee.',
  ],
  cue: 'Keep your front knee bent as you reach up and over.',
  benefits: ['Stretches the side of the waist and ribs.', 'Strengthens the front thigh.'],
  mistakes: [
    'Straightening the front knee as you lean away.',
    'Leaning on the back knee with your hand.',
    'Arching backwards instead of bending sideways.',
  ],
  easier: {
    text: 'Take a shorter stance, put your back hand on your hip and reach straight up.',
    poseId: 'warrior-2',
  },
  startsFrom: 'warrior-2',
  counterPose: 'extended-side-angle',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: ['loaded-knee-bend', 'side-bend', 'arms-overhead', 'neck-turned-or-tipped'],
  advice: {
    neck: 'Look the way your chest faces, or down at your back foot.',
    shoulder: 'Keep your front hand on your hip or your shoulder.',
  },
  cautions: [
    {
      condition: 'hip',
      level: 'modify',
      advice: 'Take a shorter stance, and let your back hip roll forward as much as it needs to.',
    },
    {
      condition: 'balance',
      level: 'modify',
      advice: 'Stand with your back near a wall, and look ahead rather than up.',
    },
  ],
  posture: {
    camera: { turn: -6, tilt: 10 },
    pelvis: { up: 'up 5 forward 6 left', front: 'forward 14 right' },
    spine: { bend: -8, twist: 12, side: 44 },
    head: { gaze: 'up 45 right 35 forward' },
    rightArm: { upper: 'up 36 left', lower: 'up 56 left', palm: 'left 55 down' },
    leftArm: {
      upper: 'down 12 left 22 back',
      lower: 'down 8 right 25 forward',
      palm: 'right 45 down',
      fingers: 'down 45 left',
    },
    rightLeg: { upper: 'right 14 down', lower: 'down', toes: 'right' },
    leftLeg: { upper: 'down 51 left', toes: 'forward 12 right' },
    mat: ['sole'],
    facts: [
      { stack: 'right knee', over: 'right ankle' },
      { touch: 'left palm', to: 'left thigh', from: 'left 45 up' },
      { place: 'left wrist', cm: 16, toward: 'up', of: 'left knee' },
    ],
  },
} satisfies PoseSource;
