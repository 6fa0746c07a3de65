import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'legs-on-chair',
  nameEnglish: 'Legs on a Chair',
  nameSanskrit: 'Chair Viparita Karani',
  aliases: ['legs up the chair', 'calves on chair', 'chair savasana', '90 90 rest', 'back rest'],
  difficulty: 'beginner',
  family: 'chair',
  bodyAreas: ['back', 'whole-body'],
  twoSided: false,
  imageDescription:
    'A person lies on their back with their calves resting on the seat of a chair and their arms relaxed on the mat, palms up.',
  steps: [
    'Sit on the mat, side-on to the front of a sturdy chair.',
    'Lower onto your side, then roll onto your back and lift your calves onto the seat.',
    'Shuffle in until the seat carries your legs from knees to heels.',
    'Rest your arms a little away from your sides, palms up.',
    'Let your lower back settle, and breathe slowly into your belly.',
    'Draw your knees in, roll onto your side and pause before you sit up.',
  ],
  cue: 'Let the chair carry the whole weight of your legs.',
  benefits: [
    'Lets the lower back and hips relax.',
    'Rests tired legs without stretching the backs of the thighs.',
  ],
  mistakes: [
    'Lying so far away that only the heels are supported.',
    'Getting up quickly afterwards.',
  ],
  easier: {
    text: 'Put a folded blanket under your head, and use something lower, such as a sofa cushion or bolster, under your calves.',
    poseId: 'constructive-rest',
  },
  startsFrom: null,
  counterPose: null,
  defaultHoldSec: 120,
  suggestedMaxHoldSec: 600,
  mechanics: ['lying-on-back', 'mild-inversion'],
  advice: {
    glaucoma:
      'Raise your head on a folded blanket, keep the rest short and come out slowly if pressure builds in your head.',
    'high-blood-pressure':
      'Raise your head on a folded blanket, keep the rest short and come out slowly if pressure builds in your head.',
    heart:
      'Raise your head on a folded blanket, keep the rest short and come out slowly if pressure builds in your head.',
  },
  posture: {
    camera: { turn: -108, tilt: 18 },
    pelvis: { up: 'back', front: 'up' },
    arms: { upper: 'forward 32 out', palm: 'up', hand: 'relaxed' },
    legs: { upper: 'up 12 forward', lower: 'forward', point: 8 },
    mat: ['sacrum', 'upper back', 'back of head', 'back of hand'],
    facts: [{ level: 'shin' }],
    props: [
      { prop: 'chair', facing: 'back', seat: ['calf'], shift: { cm: 14, toward: 'forward' } },
    ],
  },
} satisfies PoseSource;
