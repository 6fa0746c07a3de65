import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'kneeling-backbend',
  nameEnglish: 'Deep Kneeling Backbend',
  nameSanskrit: 'Kapotasana',
  aliases: ['kapotasan', 'kapotasana a', 'full camel'],
  difficulty: 'advanced',
  family: 'kneeling',
  bodyAreas: ['back', 'chest', 'shoulders', 'thighs'],
  twoSided: false,
  imageDescription:
    'A person kneels and arches right over backwards, with elbows on the mat, head close to the feet and hands holding the feet.',
  steps: [
    'Learn this pose with a teacher, and only once Camel and Wheel feel easy.',
    'Kneel up tall with your knees hip-width apart, and join your palms at your chest.',
    'Breathe in and lift your breastbone. Press your hips forward and arch back.',
    'Reach your arms overhead, and lower your hands to the mat behind your feet.',
    'Walk your hands in to hold your feet, and lower your elbows, shoulder-width apart.',
    'Keep lifting your hips, and breathe steadily.',
    'To come out, press your palms into the mat, then breathe in and rise, hips first and head last.',
  ],
  cue: 'Press your shins down, lift your hips and keep breathing.',
  benefits: [
    'Deeply stretches the fronts of the thighs, hips, chest and shoulders.',
    'Strengthens the thighs and back.',
  ],
  mistakes: [
    'Folding at the lower back instead of arching the whole spine.',
    'Letting the elbows splay, or resting weight on the head.',
  ],
  easier: {
    text: 'Stay in Camel, with your hands on your heels or on blocks.',
    poseId: 'camel',
  },
  startsFrom: 'camel',
  counterPose: 'childs-pose',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 30,
  mechanics: [
    'deep-knee-bend',
    'deep-backbend',
    'head-below-heart',
    'arms-loaded-overhead',
    'neck-bent-hard',
    'weight-on-hands',
    'extreme-hip-range',
    'risk-of-fall',
  ],
  cautions: [
    {
      condition: 'neck',
      level: 'avoid',
      advice: 'Sit tall and lift your breastbone, with your head upright, instead.',
    },
    {
      condition: 'heart',
      level: 'avoid',
      advice: 'Sit tall and lift your breastbone, with your head upright, instead.',
    },
  ],
  posture: {
    camera: { turn: -112, tilt: 14 },
    range: 'advanced',
    pelvis: { up: 'back 15 up', front: 'up' },
    spine: { bend: -112 },
    head: { bend: -40 },
    arms: {
      upper: 'down 12 back',
      lower: 'forward 10 up',
      palm: 'down',
      hand: 'cupped',
      shrug: 20,
    },
    legs: { upper: 'down', lower: 'back' },
    mat: ['shin', 'elbow'],
    facts: [
      { lift: 'head', cm: 7 },
      { touch: 'palm', to: 'foot' },
    ],
  },
} satisfies PoseSource;
