import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'lizard',
  nameEnglish: 'Lizard',
  nameSanskrit: 'Utthan Pristhasana',
  aliases: ['lizard lunge', 'dragon', 'gecko', 'uttana pristhasana', 'utthan pristasana'],
  difficulty: 'intermediate',
  family: 'kneeling',
  bodyAreas: ['hips', 'thighs', 'hamstrings'],
  twoSided: true,
  imageDescription:
    'A person is in a long, low lunge with both forearms on the mat inside the right foot, and the left leg straight behind with its knee lifted.',
  steps: [
    'From your hands and knees, step your right foot to the outside of your right hand.',
    'Slide your left knee back and let your hips sink, with your right knee above its ankle.',
    'If your back can stay long, lower your forearms to the mat.',
    'Tuck your left toes and straighten that leg. Reach your chest forward and breathe slowly.',
    'To come out, lower your left knee, press up onto your hands and step your right foot back.',
  ],
  cue: 'Reach your chest forward and your back heel away.',
  benefits: [
    'Stretches the front of the back hip, and the inner thigh and hamstrings of the front leg.',
    'Strengthens the legs and shoulders.',
  ],
  mistakes: [
    'Rounding the back and hanging the head to get the elbows down.',
    'Letting the front heel lift.',
  ],
  easier: {
    text: 'Keep your back knee on the mat and your arms straight, with your hands on blocks.',
    imageDescription:
      'A person lunges with the left knee on the mat and both hands on blocks inside the right foot, arms straight.',
    posture: {
      camera: { turn: 32, tilt: 16 },
      range: 'advanced',
      pelvis: { up: 'forward 42 up', front: 'down' },
      spine: { bend: -5 },
      head: { gaze: 'down 45 forward' },
      arms: { upper: 'down', fingers: 'forward' },
      rightLeg: { upper: 'forward 32 out 15 up', lower: 'down', toes: 'forward 15 out' },
      leftLeg: { upper: 'back 42 down', lower: 'back' },
      mat: ['right sole', 'left shin'],
      facts: [
        { stack: 'right knee', over: 'right ankle' },
        { stack: 'shoulder', over: 'wrist' },
      ],
      props: [{ prop: 'block', under: 'palm', height: 'low' }],
    },
  },
  startsFrom: 'low-lunge',
  counterPose: 'childs-pose',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['kneeling', 'loaded-knee-bend', 'extreme-hip-range', 'weight-on-forearms'],
  advice: {
    knee: 'Pad your back knee, and stay high with your hands on blocks or a chair.',
    ankle: 'Keep your back knee down and your front heel under its knee.',
  },
  cautions: [
    {
      condition: 'wrist',
      level: 'modify',
      advice: 'Put your forearms on blocks rather than leaning on your hands.',
    },
    {
      condition: 'lower-back',
      level: 'modify',
      advice: 'Keep your hands on blocks, so that your back stays long.',
    },
    {
      condition: 'osteoporosis',
      level: 'modify',
      advice: 'Keep your hands on blocks, and do not let your back round.',
    },
  ],
  posture: {
    camera: { turn: -68, tilt: 14 },
    range: 'advanced',
    pelvis: { up: 'forward 12 up', front: 'down' },
    spine: { bend: 3 },
    head: { gaze: 'down 30 forward' },
    arms: { upper: 'down', lower: 'forward', fingers: 'forward', palm: 'down' },
    rightLeg: { upper: 'forward 24 out 20 up', lower: 'down', toes: 'forward 15 out' },
    leftLeg: { upper: 'back 12 down', toes: 'down' },
    mat: ['forearm', 'palm', 'right sole', 'left ball of foot'],
    facts: [
      { stack: 'right knee', over: 'right ankle' },
      { stack: 'shoulder', over: 'elbow' },
      { place: 'right elbow', cm: 6, toward: 'forward', of: 'right ankle' },
    ],
  },
} satisfies PoseSource;
