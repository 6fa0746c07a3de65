import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'dolphin',
  nameEnglish: 'Dolphin',
  nameSanskrit: 'Ardha Pincha Mayurasana',
  aliases: ['ardh pincha mayurasana', 'forearm dog', 'forearm downward dog', 'catur svanasana'],
  difficulty: 'intermediate',
  family: 'inversion',
  bodyAreas: ['shoulders', 'arms', 'core', 'hamstrings'],
  twoSided: false,
  imageDescription:
    'A person makes an upside-down V on forearms and the balls of their feet, with hips high and head clear of the mat.',
  steps: [
    'From your hands and knees, lower your forearms to the mat, with your elbows under your shoulders.',
    'Keep your forearms parallel and your palms flat, and tuck your toes under.',
    'Breathe out, lift your knees and send your hips up and back.',
    'Press your forearms down, so that your head hangs clear of the mat.',
    'Straighten your legs only as far as your back stays long, and breathe slowly.',
    'Breathe out and lower your knees to the mat.',
  ],
  cue: 'Press your forearms down. Keep your head off the mat.',
  benefits: [
    'Strengthens the shoulders, arms and upper back, with no weight on the wrists.',
    'Stretches the calves and the backs of the thighs.',
  ],
  mistakes: [
    'Letting the elbows slide apart.',
    'Resting the head on the mat.',
    'Rounding the back to straighten the legs.',
  ],
  easier: {
    text: 'Keep your knees well bent, or stand and press your forearms on a wall as you walk back.',
  },
  startsFrom: 'table-top',
  counterPose: 'childs-pose',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['head-below-heart', 'arms-loaded-overhead'],
  advice: {
    'high-blood-pressure':
      'Put your forearms on a wall, so that your head stays level with your heart.',
    heart: 'Put your forearms on a wall, so that your head stays level with your heart.',
  },
  cautions: [
    {
      condition: 'pregnancy',
      level: 'modify',
      advice:
        'Take your feet wider and stay for only a few breaths, or put your forearms on a wall.',
    },
    {
      condition: 'neck',
      level: 'modify',
      advice: 'Keep your head in line with your spine, and come down if it sinks to the mat.',
    },
  ],
  posture: {
    camera: { turn: -76, tilt: 10 },
    pelvis: { up: 'forward 55 down', front: 'down 55 back' },
    arms: { upper: 'down 30 forward', lower: 'forward', fingers: 'forward', shrug: 12 },
    legs: { upper: 'down 32 back', toes: 'forward 20 down' },
    mat: ['elbow', 'palm', 'ball of foot'],
    facts: [
      { place: 'elbow', cm: 10, toward: 'forward', of: 'shoulder' },
      { lift: 'head', cm: 3 },
    ],
  },
} satisfies PoseSource;
