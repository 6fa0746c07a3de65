import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'legs-up-the-wall',
  nameEnglish: 'Legs Up the Wall',
  nameSanskrit: 'Viparita Karani',
  aliases: ['legs up wall', 'legs on the wall', 'viparita karni', 'vipareeta karani', 'waterfall'],
  difficulty: 'beginner',
  family: 'wall',
  bodyAreas: ['hamstrings', 'back', 'whole-body'],
  twoSided: false,
  imageDescription:
    'A person lies on their back with the hips near a wall and both legs resting straight up it, arms relaxed on the mat with the palms up.',
  steps: [
    'Sit on the floor, side-on to a wall, with one hip close to it.',
    'Lean back on your hands, and swing your legs up the wall as you lie down.',
    'Shuffle away from the wall until your hips rest on the floor and the backs of your legs feel easy.',
    'Rest your arms a little away from your sides, palms up.',
    'Let your legs be heavy, close your eyes and breathe slowly.',
    'Bend your knees, roll onto your side and pause before you sit up.',
  ],
  cue: 'Let the wall hold your legs. Breathe slowly.',
  benefits: [
    'Rests tired legs and feet.',
    'Gently stretches the backs of the legs.',
    'Gives you time to slow your breathing.',
  ],
  mistakes: [
    'Lying so close to the wall that the tailbone lifts.',
    'Staying on when the feet tingle or go numb.',
    'Getting up quickly.',
  ],
  easier: {
    text: 'Lie further from the wall, with your knees softly bent and a folded blanket under your head. Or rest your calves on a chair.',
    poseId: 'legs-on-chair',
    imageDescription:
      'A person lies well back from a wall with a folded blanket under the head, knees bent and heels resting on the wall.',
    posture: {
      camera: { turn: -106, tilt: 12 },
      pelvis: { up: 'back', front: 'up' },
      head: { bend: 15 },
      arms: { upper: 'forward 22 out', palm: 'up', hand: 'relaxed' },
      legs: { upper: 'up 15 forward', lower: 'up 50 forward', point: 5 },
      mat: ['sacrum', 'upper back', 'back of hand'],
      props: [
        { prop: 'wall', at: 'forward', touching: ['heel'] },
        {
          prop: 'blanket',
          under: ['back of head'],
          across: true,
          shift: { cm: 5, toward: 'back' },
        },
      ],
    },
  },
  startsFrom: null,
  counterPose: 'constructive-rest',
  defaultHoldSec: 120,
  suggestedMaxHoldSec: 600,
  mechanics: ['mild-inversion', 'lying-on-back'],
  advice: {
    glaucoma:
      'Put a pillow under your head and nothing under your hips. Keep it short, and come down if pressure builds in your head.',
    'high-blood-pressure':
      'Put a pillow under your head and nothing under your hips. Keep it short, and come down if pressure builds in your head.',
    heart:
      'Put a pillow under your head and nothing under your hips. Keep it short, and come down if pressure builds in your head.',
  },
  posture: {
    camera: { turn: -106, tilt: 12 },
    pelvis: { up: 'back', front: 'up' },
    arms: { upper: 'forward 22 out', palm: 'up', hand: 'relaxed' },
    legs: { upper: 'up 8 forward', point: 10 },
    mat: ['sacrum', 'upper back', 'back of head', 'back of hand'],
    props: [{ prop: 'wall', at: 'forward', touching: ['heel'] }],
  },
} satisfies PoseSource;
