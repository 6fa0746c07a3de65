import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'half-splits',
  nameEnglish: 'Half Splits',
  nameSanskrit: 'Ardha Hanumanasana',
  aliases: [
    'splits',
    'half split',
    'half monkey',
    "runner's stretch",
    'kneeling hamstring stretch',
  ],
  difficulty: 'beginner',
  family: 'kneeling',
  bodyAreas: ['hamstrings', 'hips'],
  twoSided: true,
  imageDescription:
    'A person kneels on the left knee with the right leg straight out in front, toes up, and leans over it with a long back and fingertips on the mat.',
  steps: [
    'From your hands and knees, step your right foot forward between your hands.',
    'Draw your hips back until they are above your left knee.',
    'Slide your right heel forward until the leg is as straight as is comfortable, toes pointing up.',
    'With your fingertips on the mat or on blocks, lengthen your back and tip forward from your hips.',
    'Breathe slowly, feeling the stretch along the back of your right thigh.',
    'To come out, bend your right knee, put your hands down and step back to all fours.',
  ],
  cue: 'Hips back, toes up, and a long spine.',
  benefits: [
    'Stretches the hamstrings and calf of the front leg.',
    'Teaches you to fold from the hips with a long back.',
  ],
  mistakes: [
    'Rounding the back to bring the head to the knee.',
    'Sitting back on the heel, or locking the front knee.',
  ],
  easier: {
    text: 'Put your hands on tall blocks and keep your front knee a little bent.',
    imageDescription:
      'A person kneels on the left knee with the right leg forward and slightly bent, back long and each hand on a tall block.',
    posture: {
      camera: { turn: -72, tilt: 10 },
      pelvis: { up: 'forward 40 up', front: 'down' },
      spine: { bend: 3 },
      head: { gaze: 'down 45 forward' },
      arms: { upper: 'down 8 out', fingers: 'forward' },
      rightLeg: { upper: 'forward 20 down', lower: 'forward 40 down', toes: 'up 35 forward' },
      leftLeg: { upper: 'down', lower: 'back' },
      mat: ['left shin', 'right heel'],
      facts: [
        { stack: 'left hip', over: 'left knee' },
        { bend: 'right knee', degrees: 22 },
      ],
      props: [{ prop: 'block', under: 'palm', height: 'high' }],
    },
  },
  startsFrom: 'low-lunge',
  counterPose: 'table-top',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['kneeling', 'deep-hip-bend'],
  advice: {
    knee: 'Pad your back knee and keep your front knee soft, or stretch one leg out while sitting on a chair.',
  },
  cautions: [
    {
      condition: 'lower-back',
      level: 'modify',
      advice: 'Rest your hands lightly on blocks, bend your front knee and keep your back long.',
    },
    {
      condition: 'osteoporosis',
      level: 'modify',
      advice: 'Stay high, with your hands on a chair, and do not let your back round.',
    },
    {
      condition: 'pregnancy',
      level: 'modify',
      advice: 'Set your front foot out to the side to leave room for your belly, and use blocks.',
    },
  ],
  posture: {
    camera: { turn: -74, tilt: 14 },
    pelvis: { up: 'forward 22 up', front: 'down' },
    spine: { bend: 10 },
    head: { gaze: 'down 35 forward' },
    arms: {
      upper: 'down 8 out',
      palm: 'back 30 down',
      fingers: 'down 30 forward',
      hand: 'fingertips',
    },
    rightLeg: { upper: 'forward 29 down', toes: 'up 12 forward' },
    leftLeg: { upper: 'down', lower: 'back' },
    mat: ['left shin', 'right heel', 'fingertips'],
    facts: [{ stack: 'left hip', over: 'left knee' }],
  },
} satisfies PoseSource;
