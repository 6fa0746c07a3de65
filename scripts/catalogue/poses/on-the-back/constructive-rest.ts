import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'constructive-rest',
  nameEnglish: 'Constructive Rest',
  nameSanskrit: 'Bent-Knee Savasana',
  aliases: ['semi supine', 'semi-supine', 'hook lying', 'knees bent rest', 'back rest'],
  difficulty: 'beginner',
  family: 'on-the-back',
  bodyAreas: ['back', 'hips'],
  twoSided: false,
  imageDescription:
    'A person lies on their back with knees bent and leaning together, feet flat and apart, and hands resting on the belly.',
  steps: [
    'Lie on your back with your knees bent and your feet flat.',
    'Step your feet a little wider than your hips, and let your knees lean against each other.',
    'Rest your hands on your belly and your elbows on the mat.',
    'Let your back be heavy, and feel your breath lift and lower your hands.',
    'Roll onto your side, and push yourself slowly up to sitting.',
  ],
  cue: 'Let your knees hold each other up, and your back rest.',
  benefits: [
    'Lets the lower back and the fronts of the hips rest.',
    'Makes it easy to feel the breath in the belly.',
  ],
  mistakes: [
    'Pressing the lower back flat instead of letting it settle.',
    'Placing the feet so far away that the legs have to work.',
  ],
  easier: {
    text: 'Put a folded blanket under your head. If your legs will not relax, rest your calves on a chair.',
    poseId: 'legs-on-chair',
  },
  startsFrom: null,
  counterPose: null,
  defaultHoldSec: 120,
  suggestedMaxHoldSec: 600,
  mechanics: ['lying-on-back'],
  advice: { pregnancy: 'After 16 weeks, rest on your side with a cushion between your knees.' },
  posture: {
    camera: { turn: -66, tilt: 22 },
    pelvis: { up: 'back', front: 'up' },
    arms: {
      upper: 'forward 42 out 8 down',
      lower: 'in 45 up 10 forward',
      palm: 'down',
      fingers: 'in 20 forward',
    },
    legs: { upper: 'forward 45 up 5 in', lower: 'down 35 forward 12 out', toes: 'forward' },
    mat: ['sacrum', 'upper back', 'back of head', 'sole', 'elbow'],
    facts: [
      { together: 'knee' },
      { apart: 'ankle', cm: 32 },
      { touch: 'palm', to: 'trunk', from: 'up' },
      { place: 'wrist', cm: 16, toward: 'back', of: 'hip' },
    ],
  },
} satisfies PoseSource;
