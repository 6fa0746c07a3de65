import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'sphinx',
  nameEnglish: 'Sphinx',
  nameSanskrit: 'Salamba Bhujangasana',
  aliases: ['backbend', 'supported cobra', 'forearm cobra', 'sphynx'],
  difficulty: 'beginner',
  family: 'on-the-front',
  bodyAreas: ['back', 'chest'],
  twoSided: false,
  imageDescription:
    'A person lies on their front, propped on their forearms with elbows under their shoulders, looking ahead.',
  steps: [
    'Lie on your front with your legs long and about hip-width apart.',
    'Prop yourself on your forearms, with your elbows under your shoulders and your palms flat.',
    'Press your forearms and the tops of your feet down, and draw your chest forward.',
    'Look ahead with a long neck, and breathe slowly into your belly.',
    'Breathe out, slide your elbows wide and rest your forehead on your hands.',
  ],
  cue: 'Press your forearms down and keep your neck long.',
  benefits: [
    'Gently arches the spine, the opposite of sitting at a desk.',
    'Stretches the belly and works the upper back.',
  ],
  mistakes: ['Sagging between the shoulders.', 'Clenching the buttocks.'],
  easier: {
    text: 'Slide your elbows further forward, so that your chest is lower and your back arches less.',
  },
  startsFrom: null,
  counterPose: 'childs-pose',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 120,
  mechanics: ['lying-on-belly', 'gentle-backbend', 'weight-on-forearms'],
  advice: {
    pregnancy: 'Stand with your forearms on a wall and lift your breastbone a little instead.',
    hernia: 'Stand with your forearms on a wall and lift your breastbone a little instead.',
    'lower-back':
      'Slide your elbows forward until the arch is comfortable, and come down if your back pinches.',
    shoulder: 'Rest your chest on a bolster, so that your arms carry less weight.',
  },
  posture: {
    camera: { turn: -68, tilt: 10 },
    pelvis: { up: 'forward 10 up', front: 'down' },
    spine: { bend: -42 },
    head: { gaze: 'forward' },
    arms: { upper: 'down', lower: 'forward', fingers: 'forward' },
    legs: { upper: 'back 4 down', toes: 'back' },
    mat: ['front of pelvis', 'top of foot', 'elbow', 'palm'],
    facts: [{ stack: 'shoulder', over: 'elbow' }],
  },
} satisfies PoseSource;
