import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'eight-limbed-salute',
  nameEnglish: 'Eight-Limbed Salute',
  nameSanskrit: 'Ashtanga Namaskara',
  aliases: [
    'knees chest chin',
    'ashtangasana',
    'ashtanga namaskar',
    'eight-point pose',
    'caterpillar',
  ],
  difficulty: 'intermediate',
  family: 'on-the-front',
  bodyAreas: ['arms', 'back', 'chest'],
  twoSided: false,
  imageDescription:
    'A person rests toes, knees, hands, chest and chin on the mat, with hips lifted and elbows bent close to their ribs.',
  steps: [
    'From Plank, lower your knees to the mat and keep your toes tucked.',
    'Breathe out and bend your elbows straight back, close to your ribs.',
    'Keep your hips high as you lower your chest between your hands.',
    'Touch your chin lightly to the mat. Carry your weight in your hands and knees, and breathe softly.',
    'Breathe in, slide forward and lie on your front.',
  ],
  cue: 'Hips high, elbows in, chin light.',
  benefits: [
    'Strengthens the arms and chest for lowering from Plank.',
    'Arches the upper and middle back.',
  ],
  mistakes: ['Dropping weight onto the chin.', 'Letting the elbows flare out.'],
  easier: {
    text: 'Keep your knees down and lower only halfway, looking at the mat.',
  },
  startsFrom: 'plank',
  counterPose: 'childs-pose',
  defaultHoldSec: 10,
  suggestedMaxHoldSec: 20,
  mechanics: ['kneeling', 'weight-on-hands', 'gentle-backbend', 'neck-bent-hard', 'mild-inversion'],
  advice: {
    ankle: 'Untuck your toes and rest the tops of your feet on the mat.',
    'lower-back': 'Lower your hips and chest together, so that your back stays straight.',
  },
  cautions: [
    {
      condition: 'neck',
      level: 'avoid',
      advice: 'Stay on your hands and knees, with your neck in line with your spine, instead.',
    },
    {
      condition: 'pregnancy',
      level: 'avoid',
      advice: 'Stay on your hands and knees, with your belly clear of the mat, instead.',
    },
  ],
  posture: {
    camera: { turn: -82, tilt: 10 },
    range: 'advanced',
    pelvis: { up: 'forward 48 down', front: 'down 48 back' },
    spine: { bend: -45 },
    head: { bend: -50 },
    arms: { upper: 'back 35 up 15 out', lower: 'down 25 forward', fingers: 'forward' },
    legs: { upper: 'back 42 down', lower: 'back 18 up', toes: 'down' },
    mat: ['ball of foot', 'knee', 'palm', 'chest', 'chin'],
    facts: [{ place: 'wrist', cm: 4, toward: 'back', of: 'shoulder' }],
  },
} satisfies PoseSource;
