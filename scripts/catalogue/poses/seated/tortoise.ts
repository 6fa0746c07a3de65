import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'tortoise',
  nameEnglish: 'Tortoise',
  nameSanskrit: 'Kurmasana',
  aliases: ['turtle', 'koormasana', 'kurmasan'],
  difficulty: 'advanced',
  family: 'seated',
  bodyAreas: ['back', 'hamstrings', 'hips', 'shoulders'],
  twoSided: false,
  imageDescription:
    'A person sits folded low between their parted legs, with their arms threaded under their thighs and stretched out to the sides.',
  steps: [
    'Learn this pose with a teacher, and only when you are thoroughly warm.',
    'Sit with your feet a little wider than the mat and your knees bent.',
    'Fold forward, and slide one arm at a time under your thighs, palms down.',
    'Work your arms out to the sides until your legs rest above your elbows, near your shoulders.',
    'Slide your heels forward, lower your chest and breathe into your back.',
    'To come out, bend your knees, free one arm at a time and sit up slowly.',
  ],
  cue: 'Breathe into your back, and force nothing.',
  benefits: [
    'Stretches the whole back and the hamstrings.',
    'Stretches the hips and the backs of the shoulders.',
  ],
  mistakes: ['Pressing the legs down on the elbows.', 'Using the legs to force the back lower.'],
  easier: {
    text: 'Keep your arms in front of your legs, and fold only as far as your back stays long.',
    poseId: 'wide-angle-seated-forward-bend',
  },
  startsFrom: 'wide-angle-seated-forward-bend',
  counterPose: 'reverse-table',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['rounded-forward-fold', 'extreme-hip-range'],
  advice: {
    osteoporosis: 'Sit tall on a chair and straighten one leg at a time instead.',
  },
  cautions: [
    {
      condition: 'lower-back',
      level: 'avoid',
      advice: 'Sit tall on a chair and straighten one leg at a time instead.',
    },
    {
      condition: 'shoulder',
      level: 'avoid',
      advice: 'Fold forward with your hands on the mat in front of you instead.',
    },
    { condition: 'pregnancy', level: 'avoid', advice: 'Sit tall with your legs apart instead.' },
    {
      condition: 'hernia',
      level: 'avoid',
      advice: 'Sit tall on a chair and straighten one leg at a time instead.',
    },
    {
      condition: 'neck',
      level: 'modify',
      advice: 'Look at the mat, and keep the back of your neck long.',
    },
    { condition: 'glaucoma', level: 'avoid', advice: 'Sit tall with your legs apart instead.' },
  ],
  posture: {
    camera: { turn: -30, tilt: 26 },
    range: 'advanced',
    pelvis: { up: 'up 48 forward', front: 'forward' },
    spine: { bend: 66 },
    head: { bend: -30 },
    arms: { upper: 'out 8 back 16 down', palm: 'down' },
    legs: { upper: 'forward 22 out 16 up', lower: 'forward 14 out 20 down', toes: 'up' },
    mat: ['seat', 'heel', 'palm'],
    facts: [
      { touch: 'knee', to: 'upper arm', from: 'up' },
      { apart: 'wrist', cm: 132 },
    ],
  },
} satisfies PoseSource;
