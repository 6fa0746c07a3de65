import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'reclining-bound-angle',
  nameEnglish: 'Reclining Bound Angle',
  nameSanskrit: 'Supta Baddha Konasana',
  aliases: [
    'reclined butterfly',
    'reclining butterfly',
    'lying butterfly',
    'reclined cobbler',
    'sleeping goddess',
    'supta badha konasana',
  ],
  difficulty: 'beginner',
  family: 'on-the-back',
  bodyAreas: ['hips', 'thighs'],
  twoSided: false,
  imageDescription:
    'A person lies on their back with the soles of their feet together, knees open to the sides and arms resting palms up.',
  steps: [
    'Lie on your back with your knees bent and your feet flat.',
    'Let your knees open to the sides, and bring the soles of your feet together.',
    'Slide your feet away from you until your knees and lower back feel easy.',
    'Rest your arms away from your sides, palms up, and breathe into your belly.',
    'Lift your knees together with your hands, and put your feet flat.',
  ],
  cue: 'Let your knees hang. There is no need to press.',
  benefits: [
    'Gently stretches the inner thighs and groin.',
    'Gives you a still position for slow breathing.',
  ],
  mistakes: [
    'Pushing the knees towards the floor.',
    'Pulling the heels so close that the lower back arches.',
  ],
  easier: {
    text: 'Lie back along a bolster with your hips on the mat. Put a folded blanket under your head and a block under each knee.',
    imageDescription:
      'A person reclines along a bolster with their head on a folded blanket, soles together and each open knee resting on a block.',
    posture: {
      camera: { turn: -52, tilt: 28 },
      pelvis: { up: 'back 40 up', front: 'up' },
      spine: { bend: -30 },
      arms: { upper: 'forward 35 out 35 down', lower: 'forward 45 out 5 down', hand: 'relaxed' },
      legs: { upper: 'out 40 forward 18 up', lower: 'in 35 forward 18 down', sole: 'in' },
      mat: ['hips', 'back of hand', 'outer foot'],
      facts: [{ together: 'sole' }],
      props: [
        {
          prop: 'bolster',
          under: ['upper back'],
          blanketUnder: 'back of head',
          shift: { cm: 2, toward: 'back' },
        },
        { prop: 'block', under: 'outer knee', height: 'medium' },
      ],
    },
  },
  startsFrom: 'constructive-rest',
  counterPose: 'knees-to-chest',
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 300,
  mechanics: ['lying-on-back', 'knees-out'],
  advice: {
    pregnancy:
      'After 16 weeks, prop your back up on a steep slope of cushions, and support both knees.',
  },
  posture: {
    camera: { turn: -66, tilt: 45 },
    pelvis: { up: 'back', front: 'up' },
    arms: { upper: 'forward 35 out 10 down', lower: 'forward 40 out 2 down', hand: 'relaxed' },
    legs: { upper: 'out 38 forward 12 up', lower: 'in 35 forward 12 down', sole: 'in' },
    mat: ['sacrum', 'upper back', 'back of head', 'back of hand', 'outer foot'],
    facts: [{ together: 'sole' }],
  },
} satisfies PoseSource;
