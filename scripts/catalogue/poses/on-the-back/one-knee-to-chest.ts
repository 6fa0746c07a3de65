import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'one-knee-to-chest',
  nameEnglish: 'One Knee to Chest',
  nameSanskrit: 'Eka Pada Pavanamuktasana',
  aliases: [
    'ardha pavanamuktasana',
    'ardh pavan muktasana',
    'ardha apanasana',
    'half wind relieving',
    'single knee to chest',
  ],
  difficulty: 'beginner',
  family: 'on-the-back',
  bodyAreas: ['hips', 'back'],
  twoSided: true,
  imageDescription:
    'A person lies on their back holding the right knee towards the chest with both hands, the left leg straight along the mat.',
  steps: [
    'Lie on your back with your knees bent and your feet flat.',
    'Bring your right knee towards your chest, and hold the shin with both hands.',
    'Slide your left leg out along the mat, toes pointing up.',
    'Rest your head and shoulders, and ease the knee closer as you breathe out.',
    'Let go, and lower your right foot to the mat.',
  ],
  cue: 'Draw your right knee in and keep your left leg long.',
  benefits: [
    'Stretches the buttock and lower back on the bent side.',
    'Lengthens the front of the hip of the straight leg.',
  ],
  mistakes: ['Lifting the head to meet the knee.', 'Rolling onto one hip.'],
  easier: {
    text: 'Keep your left knee bent with the foot flat, and hold the back of your right thigh.',
  },
  startsFrom: 'constructive-rest',
  counterPose: 'constructive-rest',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 90,
  mechanics: ['lying-on-back', 'knee-folded', 'deep-hip-bend'],
  advice: {
    knee: 'Hold the back of your thigh instead of your shin, and let your lower leg hang.',
    pregnancy:
      'Draw your knee to the side of your belly. After 16 weeks, stay only briefly, and roll onto your side if you feel faint.',
  },
  posture: {
    camera: { turn: -76, tilt: 16 },
    pelvis: { up: 'back 8 down', front: 'up' },
    spine: { bend: 10 },
    head: { gaze: 'up' },
    arms: { palm: 'down 30 back', hand: 'cupped' },
    rightArm: { upper: 'forward 42 up 10 out', lower: 'up 35 forward 30 in', fingers: 'in 30 up' },
    leftArm: {
      upper: 'up 40 forward 12 in',
      lower: 'up 45 forward 35 in',
      fingers: 'in 20 forward',
    },
    rightLeg: { upper: 'back 38 up', lower: 'forward', point: 25 },
    leftLeg: { upper: 'forward 4 down', kneecap: 'up', point: 15 },
    mat: ['sacrum', 'upper back', 'back of head', 'left heel'],
    facts: [
      { touch: 'right palm', to: 'right shin' },
      { touch: 'left palm', to: 'right shin' },
    ],
  },
} satisfies PoseSource;
