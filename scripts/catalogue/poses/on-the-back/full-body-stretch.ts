import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'full-body-stretch',
  nameEnglish: 'Full Body Stretch',
  nameSanskrit: 'Supta Tadasana',
  aliases: [
    'supta urdhva hastasana',
    'reclining mountain',
    'morning stretch',
    'lying stretch',
    'pencil stretch',
    'yastikasana',
  ],
  difficulty: 'beginner',
  family: 'on-the-back',
  bodyAreas: ['whole-body', 'shoulders'],
  twoSided: false,
  imageDescription:
    'A person lies on their back in one long line, arms stretched overhead along the floor, legs together and toes pointed.',
  steps: [
    'Lie on your back with your legs straight and together.',
    'Breathe in and take your arms overhead, towards the floor behind you.',
    'Reach your fingers one way and your toes the other.',
    'Keep your lower ribs soft, and breathe into the sides of your chest.',
    'Breathe out, bring your arms back to your sides and relax.',
  ],
  cue: 'Grow longer from your fingers to your toes.',
  benefits: ['Stretches the shoulders, ribs, belly and the tops of the feet.'],
  mistakes: [
    'Arching the lower back to get the hands down.',
    'Pointing the toes so hard that the feet cramp.',
  ],
  easier: { text: 'Bend your knees, and take your arms wider or rest them on a cushion.' },
  startsFrom: 'corpse',
  counterPose: 'knees-to-chest',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['lying-on-back', 'arms-overhead'],
  posture: {
    camera: { turn: -58, tilt: 38 },
    pelvis: { up: 'back', front: 'up' },
    arms: { upper: 'back 6 out 5 down', shrug: 15 },
    legs: { upper: 'forward 4 down 2 in', kneecap: 'up', point: 60 },
    mat: ['sacrum', 'upper back', 'back of head', 'heel', 'back of hand'],
  },
} satisfies PoseSource;
