import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'warrior-2',
  nameEnglish: 'Warrior II',
  nameSanskrit: 'Virabhadrasana II',
  aliases: ['warrior 2', 'warrior two', 'second warrior', 'virabhadrasana 2', 'virabhadrasana b'],
  difficulty: 'beginner',
  family: 'standing',
  bodyAreas: ['thighs', 'hips', 'shoulders'],
  twoSided: true,
  imageDescription:
    'A person stands with feet wide, the right knee bent above the ankle and arms stretched out at shoulder height, looking over the right hand.',
  steps: [
    'Face the long edge of your mat and step your feet wide apart.',
    'Turn your right foot out to point at the end of the mat, and your left foot slightly in.',
    'Breathe in and lift your arms out to shoulder height, palms down.',
    'Breathe out and bend your right knee until it is above your ankle, pointing over your middle toes.',
    'Keep your body upright, look over your right hand and breathe steadily.',
    'Breathe in to straighten your knee, then lower your arms and step your feet together.',
  ],
  cue: 'Front knee over your ankle, arms long, shoulders low.',
  benefits: [
    'Strengthens the thighs, buttocks and shoulders.',
    'Stretches the inner thighs.',
    'Builds stamina for standing.',
  ],
  mistakes: [
    'Letting the front knee drift in towards the big toe.',
    'Leaning the body over the front leg.',
    'Letting the back arm droop.',
  ],
  easier: {
    text: 'Sit with your front thigh across the seat of a sturdy chair, so that it takes the weight off your knee.',
    imageDescription:
      'A person sits on the front of a chair with the right knee bent, the left leg straight out to the side and the arms stretched out at shoulder height.',
    posture: {
      camera: { turn: -8, tilt: 10 },
      pelvis: { up: 'up 5 forward', front: 'forward 12 right' },
      spine: { bend: -5, twist: 12 },
      head: { gaze: 'right' },
      arms: { upper: 'out', palm: 'down' },
      rightLeg: { upper: 'right 8 down 12 forward', lower: 'down', toes: 'right 12 forward' },
      leftLeg: { upper: 'left 38 down 8 forward', toes: 'forward 12 right' },
      mat: ['sole'],
      facts: [
        { stack: 'right knee', over: 'right ankle' },
        { aim: 'left foot', along: 'forward' },
        { level: 'shoulder line' },
        { place: 'left ankle', cm: 22, toward: 'forward', of: 'left hip' },
        { level: 'arm' },
        { aim: 'trunk', along: 'up' },
      ],
      props: [
        { prop: 'chair', facing: 'forward', seat: ['seat'], shift: { cm: 8, toward: 'back' } },
      ],
    },
  },
  startsFrom: 'mountain',
  counterPose: 'mountain',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['loaded-knee-bend', 'neck-turned-or-tipped'],
  advice: {
    knee: 'Bend your front knee only a little, or rest that thigh on the seat of a chair.',
    neck: 'Look the way your chest faces, without turning your head.',
  },
  cautions: [
    {
      condition: 'hip',
      level: 'modify',
      advice: 'Take a shorter stance, and let your back hip roll forward as much as it needs to.',
    },
    { condition: 'shoulder', level: 'modify', advice: 'Keep your hands on your hips.' },
  ],
  posture: {
    camera: { turn: -6, tilt: 10 },
    pelvis: { up: 'up 5 forward', front: 'forward 14 right' },
    spine: { bend: -5, twist: 14 },
    head: { gaze: 'right' },
    arms: { upper: 'out', palm: 'down' },
    rightLeg: { upper: 'right 12 down', lower: 'down', toes: 'right' },
    leftLeg: { upper: 'down 51 left', toes: 'forward 12 right' },
    mat: ['sole'],
    facts: [
      { stack: 'right knee', over: 'right ankle' },
      { level: 'arm' },
      { aim: 'trunk', along: 'up' },
    ],
  },
} satisfies PoseSource;
