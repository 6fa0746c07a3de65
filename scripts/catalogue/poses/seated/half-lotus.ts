import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'half-lotus',
  nameEnglish: 'Half Lotus',
  nameSanskrit: 'Ardha Padmasana',
  aliases: ['ardh padmasana', 'ardha padmasan', 'half lotus position'],
  difficulty: 'intermediate',
  family: 'seated',
  bodyAreas: ['hips', 'feet', 'back'],
  twoSided: true,
  imageDescription:
    'A person sits upright with one foot on top of the opposite thigh and the other on the mat beneath, hands resting on their knees.',
  steps: [
    'Sit with your legs loosely crossed and your left foot drawn in under your right thigh.',
    'Fold your right knee fully, and let the thigh turn out from the hip.',
    'Cradle your right ankle from below, and lay the foot high on your left thigh. Stop if you feel it in the knee.',
    'Rest your hands on your knees without pressing.',
    'Sit tall and breathe slowly.',
    'To come out, lift your right foot off with your hands and straighten your legs.',
  ],
  cue: 'Let your hips soften. Your knees should feel nothing.',
  benefits: [
    'Stretches the outer hip and the ankle of the top leg.',
    'Trains an upright seat for meditation.',
  ],
  mistakes: [
    'Pulling on the foot or pressing the top knee down.',
    'Resting only the toes on the thigh, so that the ankle bends sideways.',
  ],
  easier: {
    text: 'Leave both feet on the mat, and sit on a folded blanket.',
    poseId: 'easy-pose',
  },
  startsFrom: 'easy-pose',
  counterPose: 'staff',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 90,
  mechanics: ['lotus-legs'],
  advice: {
    knee: 'Sit on a chair with your feet flat, or with your legs loosely crossed if that is comfortable, instead.',
    ankle:
      'Sit on a chair with your feet flat, or with your legs loosely crossed if that is comfortable, instead.',
    hip: 'Sit on a chair with your feet flat and your legs uncrossed instead.',
  },
  posture: {
    camera: { turn: 0, tilt: 22 },
    range: 'advanced',
    head: { gaze: 'forward' },
    arms: {
      upper: 'down 15 forward 18 out',
      lower: 'forward 35 down 14 out',
      palm: 'down',
      hand: 'relaxed',
    },
    rightLeg: {
      upper: 'forward 42 out 2 up',
      lower: 'in 30 back 18 up',
      sole: 'up 30 back',
      point: 45,
    },
    leftLeg: { upper: 'forward 38 out 4 down', lower: 'in 14 back 3 down', point: 45 },
    mat: ['seat', 'left knee', 'left foot'],
    facts: [
      { apart: 'knee', cm: 54 },
      { aim: 'shoulder line', along: 'left' },
      { touch: 'right top of foot', to: 'left thigh', from: 'up' },
      { place: 'right ankle', cm: 4, toward: 'left', of: 'left hip' },
      { touch: 'palm', to: 'knee', from: 'up 15 back' },
      { aim: 'trunk', along: 'up' },
    ],
  },
} satisfies PoseSource;
