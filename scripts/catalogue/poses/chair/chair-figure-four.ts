import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'chair-figure-four',
  nameEnglish: 'Chair Figure Four',
  nameSanskrit: 'Chair Kapotasana',
  aliases: [
    'chair pigeon',
    'seated pigeon',
    'seated figure 4',
    'piriformis stretch',
    'desk hip stretch',
  ],
  difficulty: 'beginner',
  family: 'chair',
  bodyAreas: ['hips'],
  twoSided: true,
  imageDescription:
    'A person sits on a chair with the right ankle across the left thigh and the right knee out to the side, hands resting on that leg.',
  steps: [
    'Sit towards the front of a sturdy chair, with your feet flat.',
    'Lift your right leg and rest the ankle on your left thigh, just above the knee.',
    'Draw your right toes back, and let that knee sink out to the side.',
    'Rest your hands on your right knee and shin, without pressing.',
    'Breathe in to sit tall. Breathe out and tip forward a little, until you feel your outer hip stretch.',
    'Sit upright and lift your right foot down to the floor.',
  ],
  cue: 'Feel it in your hip, never in your knee.',
  benefits: [
    'Stretches the buttock and outer hip.',
    'Keeps the hip turning outwards, as it does when you put on a sock.',
  ],
  mistakes: ['Pushing the raised knee down.', 'Rounding the back to lean further.'],
  easier: {
    text: 'Stretch your left leg forward and cross your right ankle over its shin, low down.',
  },
  startsFrom: 'chair-mountain',
  counterPose: 'chair-mountain',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 90,
  mechanics: ['knees-out', 'deep-hip-bend'],
  advice: {
    knee: 'Cross your legs at the ankles instead, and stop if you feel any pull inside the knee.',
    hip: 'Cross only at the ankles and stay upright. After a hip replacement, leave this out until your surgeon allows crossed legs.',
  },
  cautions: [
    {
      condition: 'pregnancy',
      level: 'modify',
      advice:
        'Stay upright, and leave this pose out if you have pain at the front or back of your pelvis.',
    },
  ],
  posture: {
    camera: { turn: -16, tilt: 14 },
    pelvis: { up: 'up 10 forward', front: 'forward' },
    head: { gaze: 'forward' },
    leftLeg: { upper: 'forward 9 down', lower: 'down', toes: 'forward' },
    rightLeg: { upper: 'forward 46 out 5 up', lower: 'in 3 up', point: 0 },
    rightArm: {
      upper: 'down 12 out',
      lower: 'forward 20 down 15 out',
      palm: 'down',
      hand: 'cupped',
    },
    leftArm: { upper: 'down 10 out', lower: 'forward 15 down 35 in', palm: 'down', hand: 'cupped' },
    mat: ['left sole'],
    facts: [
      { touch: 'right ankle', to: 'left top of knee', from: 'up' },
      { aim: 'left thigh', along: 'forward 9 down' },
      { stack: 'left knee', over: 'left ankle' },
      { touch: 'right palm', to: 'right knee', from: 'up' },
      { touch: 'left palm', to: 'right shin', from: 'up' },
    ],
    props: [{ prop: 'chair', facing: 'forward', seat: ['seat'] }],
  },
} satisfies PoseSource;
