import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'knees-to-chest',
  nameEnglish: 'Knees to Chest',
  nameSanskrit: 'Pavanamuktasana',
  aliases: [
    'apanasana',
    'pawanmuktasana',
    'pavan muktasana',
    'wind relieving',
    'knee hug',
    'double knee to chest',
  ],
  difficulty: 'beginner',
  family: 'on-the-back',
  bodyAreas: ['back', 'hips'],
  twoSided: false,
  imageDescription:
    'A person lies on their back with both knees drawn towards the chest, a hand on each shin and their head on the mat.',
  steps: [
    'Lie on your back with your knees bent and your feet flat.',
    'Lift one knee towards your chest, then the other.',
    'Hold your shins just below the knees, and draw your legs gently closer as you breathe out.',
    'Let your head and shoulders rest on the mat, and breathe into your back.',
    'Let go, and lower your feet to the mat one at a time.',
  ],
  cue: 'Keep your head down and let your lower back widen.',
  benefits: [
    'Gently stretches the lower back and buttocks.',
    'Gives the back a rest after backbends.',
  ],
  mistakes: ['Lifting the head and hunching the shoulders.', 'Pulling on the kneecaps.'],
  easier: {
    text: 'Hold the backs of your thighs, or draw in one knee at a time.',
    poseId: 'one-knee-to-chest',
  },
  startsFrom: 'constructive-rest',
  counterPose: 'constructive-rest',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 120,
  mechanics: ['lying-on-back', 'knee-folded', 'gentle-rounding', 'deep-hip-bend'],
  advice: {
    knee: 'Hold the backs of your thighs instead of your shins, and let your lower legs hang.',
    pregnancy:
      'Take your knees wide of your belly. After 16 weeks, stay only briefly, and roll onto your side if you feel faint.',
    'lower-back': 'Draw in one knee at a time, and stop if pain spreads down a leg.',
    osteoporosis:
      'Draw in one knee at a time, keep your head and hips on the mat, and do not rock.',
  },
  posture: {
    camera: { turn: -72, tilt: 20 },
    pelvis: { up: 'back 18 down', front: 'up' },
    spine: { bend: 20 },
    head: { gaze: 'up' },
    arms: {
      upper: 'forward 35 up 18 out',
      lower: 'up 15 forward 25 in',
      palm: 'down 30 back',
      fingers: 'in 15 up',
      hand: 'cupped',
    },
    legs: { upper: 'back 38 up 2 out', lower: 'forward 10 down 2 in', point: 30 },
    mat: ['lower back', 'upper back', 'back of head'],
    facts: [
      { touch: 'palm', to: 'shin', from: 'up' },
      { place: 'wrist', cm: 9, toward: 'forward', of: 'knee' },
    ],
  },
} satisfies PoseSource;
