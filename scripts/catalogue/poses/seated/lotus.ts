import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'lotus',
  nameEnglish: 'Lotus',
  nameSanskrit: 'Padmasana',
  aliases: ['full lotus', 'padmasan', 'kamalasana', 'lotus position'],
  difficulty: 'advanced',
  family: 'seated',
  bodyAreas: ['hips', 'feet', 'back'],
  twoSided: true,
  imageDescription:
    'A person sits upright with legs crossed and each foot on top of the opposite thigh, hands resting palm up on their knees.',
  steps: [
    'Learn this pose with a teacher, and stop at once if you feel anything in your knees.',
    'Sit tall, fold your right knee fully and let the thigh turn out from the hip.',
    'Cradle your right ankle from below, and lay the foot high on your left thigh.',
    'Fold your left leg in the same way, and lay that foot on your right thigh.',
    'Rest your wrists on your knees, palms up, thumbs and index fingers touching. Breathe slowly.',
    'To come out, lift each foot off with your hands, top leg first, and slowly straighten your legs.',
  ],
  cue: 'Sit tall and still. Come out if your knees complain.',
  benefits: [
    'Stretches the hips and ankles.',
    'Gives a steady seat for meditation to those whose hips allow it.',
  ],
  mistakes: [
    'Pulling the feet up when the hips do not turn far enough, which twists the knees.',
    'Pushing the knees down, or letting the ankles bend sideways.',
  ],
  easier: {
    text: 'Cross your legs loosely at the shins. It serves just as well for breathing and meditation.',
    poseId: 'easy-pose',
  },
  startsFrom: 'half-lotus',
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
    camera: { turn: 0, tilt: 18 },
    range: 'advanced',
    head: { gaze: 'forward' },
    arms: {
      upper: 'down 36 forward 20 out',
      palm: 'up',
      fingers: 'forward 25 out 30 down',
      hand: 'chin',
    },
    rightLeg: {
      upper: 'forward 36 out 5 down',
      lower: 'in 24 back 22 up',
      sole: 'up 30 back',
      point: 45,
    },
    leftLeg: { upper: 'forward 36 out', lower: 'in 20 back 22 up', sole: 'up 30 back', point: 35 },
    mat: ['seat', 'right knee'],
    facts: [
      { aim: 'shoulder line', along: 'left' },
      { touch: 'right top of foot', to: 'left thigh', from: 'up' },
      { touch: 'left top of foot', to: 'right thigh', from: 'up' },
      { touch: 'wrist', to: 'knee', from: 'up 45 out 15 forward' },
      { aim: 'trunk', along: 'up' },
    ],
  },
} satisfies PoseSource;
