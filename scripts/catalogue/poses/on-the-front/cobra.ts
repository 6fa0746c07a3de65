import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'cobra',
  nameEnglish: 'Cobra',
  nameSanskrit: 'Bhujangasana',
  aliases: ['serpent pose', 'bhujangasan'],
  difficulty: 'beginner',
  family: 'on-the-front',
  bodyAreas: ['back', 'chest'],
  twoSided: false,
  imageDescription:
    'A person lies on their front with hips and legs on the mat, chest lifted on their hands and elbows bent close to their ribs.',
  steps: [
    'Lie on your front with your legs long and the tops of your feet on the mat.',
    'Put your hands under your shoulders, with your elbows close to your ribs.',
    'Press your feet and hips down. Breathe in and lift your head and chest, using your back first.',
    'Press lightly into your hands to come a little higher, keeping your elbows bent and your hips on the mat.',
    'Draw your shoulders back, look ahead and breathe evenly.',
    'Breathe out and lower your chest, then your forehead.',
  ],
  cue: 'Hips down, shoulders back, chest forward.',
  benefits: ['Strengthens the muscles along the spine.', 'Stretches the chest and belly.'],
  mistakes: [
    'Straightening the arms until the hips lift or the lower back pinches.',
    'Hunching the shoulders up to the ears.',
    'Throwing the head back.',
  ],
  easier: {
    text: 'Lay a bolster across the mat under your chest and let it take your weight, with your hands resting on the mat in front. Or rest on your forearms in Sphinx.',
    poseId: 'sphinx',
    imageDescription:
      'A person lies on their front with their chest resting on a bolster, head lifted and hands on the mat in front.',
    posture: {
      camera: { turn: -74, tilt: 12 },
      pelvis: { up: 'forward 6 up', front: 'down' },
      spine: { bend: -34 },
      head: { gaze: 'forward 25 down' },
      arms: { upper: 'forward 20 down 18 out', lower: 'forward 30 down', fingers: 'forward' },
      legs: { upper: 'back 4 down', toes: 'back' },
      mat: ['front of pelvis', 'top of foot', 'palm'],
      facts: [{ aim: 'trunk', along: 'forward 35 up' }],
      props: [
        { prop: 'bolster', under: ['chest'], across: true, shift: { cm: 8, toward: 'forward' } },
      ],
    },
  },
  startsFrom: null,
  counterPose: 'childs-pose',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: ['lying-on-belly', 'gentle-backbend', 'weight-on-hands', 'neck-turned-or-tipped'],
  advice: {
    pregnancy: 'Stand with your hands on a wall and lift your breastbone a little instead.',
    hernia: 'Stand with your hands on a wall and lift your breastbone a little instead.',
    'lower-back': 'Keep your lowest ribs on the mat, and come down if your back pinches.',
    wrist: 'Rest on your forearms.',
    neck: 'Keep looking at the mat just ahead of you.',
  },
  cautions: [
    {
      condition: 'osteoporosis',
      level: 'modify',
      advice: 'Lift only as high as your back muscles take you, without pushing with your hands.',
    },
  ],
  posture: {
    camera: { turn: -72, tilt: 10 },
    pelvis: { up: 'forward 12 up', front: 'down' },
    spine: { bend: -48 },
    head: { gaze: 'forward' },
    arms: {
      shrug: -6,
      reach: -10,
      upper: 'down 45 back 5 out',
      lower: 'down 35 forward',
      fingers: 'forward',
    },
    legs: { upper: 'back 4 down', toes: 'back' },
    mat: ['front of pelvis', 'top of foot', 'palm'],
    facts: [{ place: 'wrist', cm: 2, toward: 'back', of: 'shoulder' }],
  },
} satisfies PoseSource;
