import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'chair-hamstring-stretch',
  nameEnglish: 'Chair Hamstring Stretch',
  nameSanskrit: 'Chair Ardha Hanumanasana',
  aliases: [
    'seated hamstring stretch',
    'chair leg stretch',
    'chair half splits',
    'desk leg stretch',
  ],
  difficulty: 'beginner',
  family: 'chair',
  bodyAreas: ['hamstrings'],
  twoSided: true,
  imageDescription:
    'A person sits at the front of a chair with the right leg straight, heel down and toes up, leaning forward with a long back and hands on the left thigh.',
  steps: [
    'Sit near the front edge of a sturdy chair, with your feet flat.',
    'Straighten your right leg, with the heel on the floor and the toes pointing up.',
    'Rest both hands on your left thigh, and breathe in to sit tall.',
    'Breathe out and tip forward from your hips, keeping your back long.',
    'Stop at a mild stretch behind your right thigh, and breathe evenly.',
    'Breathe in to sit up, and draw your right foot back.',
  ],
  cue: 'Back long, toes up, and only a mild stretch.',
  benefits: [
    'Stretches the back of the thigh and the calf.',
    'Teaches you to bend from the hips with a long back.',
  ],
  mistakes: ['Rounding the back to get lower.', 'Pressing on the straight knee.'],
  easier: {
    text: 'Keep your right knee a little bent and your foot relaxed, and stay nearly upright.',
  },
  startsFrom: 'chair-mountain',
  counterPose: 'chair-mountain',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: [],
  cautions: [
    {
      condition: 'lower-back',
      level: 'modify',
      advice:
        'Bend the outstretched knee and stay nearly upright. Stop if pain or tingling runs down the leg.',
    },
    {
      condition: 'hip',
      level: 'modify',
      advice:
        'Stay nearly upright. After a hip replacement, keep to the limits your surgeon gave you.',
    },
    {
      condition: 'osteoporosis',
      level: 'modify',
      advice: 'Tip only from your hips, and stop before your back begins to round.',
    },
  ],
  posture: {
    camera: { turn: -80, tilt: 8 },
    pelvis: { up: 'up 28 forward', front: 'forward' },
    head: { bend: -8 },
    leftLeg: { upper: 'forward 9 down', lower: 'down', toes: 'forward' },
    rightLeg: { upper: 'forward 34 down', point: -10 },
    leftArm: {
      upper: 'down 20 back 15 out',
      lower: 'forward 35 down 20 in',
      palm: 'down',
      hand: 'relaxed',
    },
    rightArm: { upper: 'down 5 out', lower: 'in 35 down 35 forward', palm: 'down', hand: 'cupped' },
    mat: ['left sole', 'right heel'],
    facts: [
      { stack: 'left knee', over: 'left ankle' },
      { touch: 'left palm', to: 'left front of thigh' },
      { touch: 'right palm', to: 'left top of knee' },
      { aim: 'trunk', along: 'up 28 forward' },
      { level: 'hip line' },
    ],
    props: [{ prop: 'chair', facing: 'forward', seat: ['seat'], shift: { cm: 4, toward: 'back' } }],
  },
} satisfies PoseSource;
