import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'shoulderstand',
  nameEnglish: 'Shoulderstand',
  nameSanskrit: 'Salamba Sarvangasana',
  aliases: ['sarvangasana', 'sarvangasan', 'shoulder stand', 'supported shoulderstand', 'candle'],
  difficulty: 'advanced',
  family: 'inversion',
  bodyAreas: ['shoulders', 'core', 'back'],
  twoSided: false,
  imageDescription:
    'A person balances on the shoulders and upper arms, which rest on a folded blanket, with the head on the mat, the hands supporting the back and both legs straight up.',
  steps: [
    'Learn this pose with a teacher. Lie on your back with your shoulders on a firm folded blanket and your head on the mat.',
    'Bend your knees, press your arms down and roll your hips up over your shoulders.',
    'Put your palms on your back, and draw your elbows in to shoulder width.',
    'Straighten your legs upwards, with your weight on your shoulders and upper arms.',
    'Look straight up and never turn your head. Breathe evenly, and come down at once if your neck hurts.',
    'Bend your knees towards your forehead, lay your arms down and roll your back slowly onto the mat.',
  ],
  cue: 'Keep your weight on your shoulders and your head still.',
  benefits: ['Strengthens the back and belly.', 'Stretches the fronts of the shoulders.'],
  mistakes: [
    'Turning the head.',
    'Resting the weight on the neck.',
    'Letting the elbows slide apart.',
  ],
  easier: {
    text: 'Lie with a bolster under the back of your pelvis and your arms on the mat, and raise your legs straight up. Your upper back stays down, so your neck carries no weight.',
    poseId: 'legs-up-the-wall',
    imageDescription:
      'A person lies on their back with the pelvis raised on a bolster, the arms resting on the mat and both legs straight up.',
    posture: {
      camera: { turn: -76, tilt: 10 },
      pelvis: { up: 'back 22 down', front: 'up' },
      spine: { bend: -10 },
      head: { gaze: 'up' },
      arms: { upper: 'forward 65 out', palm: 'up', hand: 'relaxed' },
      legs: { upper: 'up 2 in', point: 15 },
      mat: ['upper back', 'back of head', 'back of hand'],
      facts: [{ aim: 'leg', along: 'up 2 in' }],
      props: [{ prop: 'bolster', under: ['sacrum'], across: true }],
    },
  },
  startsFrom: 'bridge',
  counterPose: 'fish',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['full-inversion', 'weight-on-head-or-neck', 'strong-abdominal-work'],
  cautions: [
    {
      condition: 'shoulder',
      level: 'avoid',
      advice: 'Lie with your legs up a wall instead.',
    },
    {
      condition: 'lower-back',
      level: 'modify',
      advice: 'Keep your hips on a bolster, and bend your knees to raise and lower your legs.',
    },
    {
      condition: 'wrist',
      level: 'modify',
      advice: 'Rest your hips on a bolster, so that your hands carry no weight.',
    },
    {
      condition: 'balance',
      level: 'avoid',
      advice: 'Lie with your legs up a wall instead.',
    },
  ],
  posture: {
    camera: { turn: -76, tilt: 8 },
    range: 'advanced',
    pelvis: { up: 'down 5 back', front: 'back' },
    spine: { bend: 10 },
    head: { bend: 70 },
    arms: { upper: 'forward', lower: 'up 35 back 15 in', palm: 'back', fingers: 'up' },
    legs: { upper: 'up 2 in', point: 45 },
    mat: ['back of head'],
    facts: [
      { touch: 'palm', to: 'trunk' },
      { aim: 'leg', along: 'up 2 in' },
    ],
    props: [
      {
        prop: 'blanket',
        under: ['shoulder', 'elbow'],
        layers: 1,
        shift: { cm: 8, toward: 'forward' },
      },
    ],
  },
} satisfies PoseSource;
