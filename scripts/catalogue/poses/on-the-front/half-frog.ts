import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'half-frog',
  nameEnglish: 'Half Frog',
  nameSanskrit: 'Ardha Bhekasana',
  aliases: ['ardh bhekasana', 'prone quad stretch', 'one-legged frog'],
  difficulty: 'intermediate',
  family: 'on-the-front',
  bodyAreas: ['thighs', 'hips', 'chest', 'back'],
  twoSided: true,
  imageDescription:
    'A person lies on their front, propped on the left forearm, with the right hand pressing the right foot towards the hip.',
  steps: [
    'Lie on your front and prop yourself on your forearms. Angle your left forearm in across the mat.',
    'Bend your right knee, reach back with your right hand and hold the top of the foot.',
    'Breathe out and ease your heel towards the outside of your right hip. Bend your elbow, and turn your fingers forward if they go easily.',
    'Keep your right knee in line with your hip, and both hip bones on the mat.',
    'Turn your chest to face ahead, and breathe into the stretch at the front of your thigh.',
    'Let go of your foot slowly, straighten your leg and lower your chest.',
  ],
  cue: 'Hips down. Feel it in your thigh, never in your knee.',
  benefits: [
    'Stretches the front of the thigh, hip and ankle.',
    'Opens the chest and the front of the shoulder.',
  ],
  mistakes: [
    'Forcing the foot down until the knee hurts.',
    'Letting the bent knee slide out to the side.',
    'Sinking into the supporting shoulder.',
  ],
  easier: {
    text: 'Rest your forehead on your forearm, and draw your foot in with a strap round the ankle.',
  },
  startsFrom: 'sphinx',
  counterPose: 'crocodile',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: [
    'lying-on-belly',
    'gentle-backbend',
    'weight-on-forearms',
    'arms-bound',
    'knee-folded',
  ],
  advice: {
    shoulder:
      'Keep your chest down and hold a strap round your ankle, so that you need not reach back.',
    'lower-back': 'Keep your chest down, with your forehead on your forearm.',
  },
  cautions: [
    {
      condition: 'knee',
      level: 'avoid',
      advice: 'Keep both legs straight and rest on your forearms in Sphinx instead.',
    },
    { condition: 'ankle', level: 'modify', advice: 'Hold your shin and leave your foot relaxed.' },
  ],
  posture: {
    camera: { turn: -100, tilt: 14 },
    range: 'advanced',
    pelvis: { up: 'forward 8 up', front: 'down' },
    spine: { bend: -48 },
    head: { gaze: 'forward' },
    leftArm: { upper: 'down', lower: 'forward 35 in', fingers: 'forward 35 in' },
    rightArm: {
      upper: 'back 15 up 10 out',
      lower: 'down 30 back',
      palm: 'down 40 forward',
      fingers: 'forward 30 up',
      hand: 'cupped',
      reach: -12,
    },
    leftLeg: { upper: 'back 4 down', point: 65 },
    rightLeg: { upper: 'back 3 down 3 out', lower: 'forward 36 up 9 out', point: 60 },
    mat: ['front of pelvis', 'left top of foot', 'right knee', 'left elbow', 'left palm'],
    facts: [
      { touch: 'right palm', to: 'right top of foot' },
      { stack: 'left shoulder', over: 'left elbow' },
    ],
  },
} satisfies PoseSource;
