import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'upward-extended-legs',
  nameEnglish: 'Upward Extended Legs',
  nameSanskrit: 'Urdhva Prasarita Padasana',
  aliases: ['leg raise', 'leg lift', 'double leg raise', 'raised legs', 'upward extended feet'],
  difficulty: 'intermediate',
  family: 'on-the-back',
  bodyAreas: ['core', 'thighs', 'hamstrings'],
  twoSided: false,
  imageDescription:
    'A person lies on their back with both legs straight up above the hips and arms by their sides, palms down.',
  steps: [
    'Lie on your back with your arms by your sides, palms down.',
    'Bring your knees over your hips, and firm your belly.',
    'Breathe out and straighten your legs towards the ceiling, heels above your hips.',
    'Keep the back of your pelvis on the mat and your neck soft, and breathe evenly.',
    'Bend your knees and lower your feet one at a time.',
  ],
  cue: 'Reach up through your heels and keep your back down.',
  benefits: [
    'Strengthens the belly and the fronts of the hips and thighs.',
    'Stretches the backs of the legs.',
  ],
  mistakes: ['Letting the legs drift down until the lower back arches.', 'Holding the breath.'],
  easier: {
    text: 'Keep your knees bent, raise one leg at a time, or rest your legs against a wall.',
    poseId: 'legs-up-the-wall',
  },
  startsFrom: 'knees-to-chest',
  counterPose: 'knees-to-chest',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['lying-on-back', 'strong-abdominal-work', 'mild-inversion'],
  cautions: [
    {
      condition: 'lower-back',
      level: 'modify',
      advice: 'Raise one leg at a time, with the other knee bent and its foot flat.',
    },
  ],
  posture: {
    camera: { turn: -76, tilt: 14 },
    pelvis: { up: 'back', front: 'up' },
    arms: { upper: 'forward 10 out 8 down', lower: 'forward 10 out 2 down', fingers: 'forward' },
    legs: { upper: 'up 2 in', point: 0 },
    mat: ['sacrum', 'upper back', 'back of head', 'palm'],
    facts: [{ stack: 'ankle', over: 'hip' }],
  },
} satisfies PoseSource;
