import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'happy-baby',
  nameEnglish: 'Happy Baby',
  nameSanskrit: 'Ananda Balasana',
  aliases: ['anand balasana', 'baby pose', 'dead bug'],
  difficulty: 'beginner',
  family: 'on-the-back',
  bodyAreas: ['hips', 'thighs', 'back'],
  twoSided: false,
  imageDescription:
    'A person lies on their back with knees wide beside the ribs and soles facing up, holding the outer edge of each foot.',
  steps: [
    'Lie on your back and bring both knees towards your chest.',
    'Open your knees wider than your ribs, and turn your soles to the ceiling.',
    'Hold the outer edges of your feet, or your ankles if that keeps your head down.',
    'Draw your knees gently towards your armpits, with your feet above them.',
    'Let your tailbone sink towards the mat, and breathe slowly.',
    'Let go, bring your knees together and lower your feet.',
  ],
  cue: 'Soles to the ceiling, head and tailbone heavy.',
  benefits: ['Stretches the inner thighs, groin and buttocks.', 'Gently lengthens the lower back.'],
  mistakes: [
    'Lifting the head and shoulders to reach the feet.',
    'Pulling so hard that the hips roll high off the mat.',
  ],
  easier: {
    text: 'Loop a strap over each foot and hold one in each hand, so that your head and hips stay down. Without straps, hold the backs of your thighs.',
    imageDescription:
      'A person lies on their back with knees bent and wide and feet in the air, holding a strap looped over each foot.',
    posture: {
      camera: { turn: -52, tilt: 26 },
      pelvis: { up: 'back 10 down', front: 'up' },
      spine: { bend: 10 },
      head: { gaze: 'up' },
      arms: {
        upper: 'forward 25 up 12 out',
        lower: 'up 12 forward 8 out',
        palm: 'in',
        hand: 'fist',
      },
      legs: { upper: 'back 38 up 30 out', lower: 'up 25 forward', sole: 'up 10 forward' },
      mat: ['sacrum', 'upper back', 'back of head'],
      props: [
        {
          prop: 'strap',
          through: ['left palm', 'left outer foot', 'left sole', 'left inner foot', 'left palm'],
        },
        {
          prop: 'strap',
          through: [
            'right palm',
            'right outer foot',
            'right sole',
            'right inner foot',
            'right palm',
          ],
        },
      ],
    },
  },
  startsFrom: 'knees-to-chest',
  counterPose: 'constructive-rest',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 120,
  mechanics: ['lying-on-back', 'deep-hip-bend', 'gentle-rounding'],
  advice: {
    'lower-back': 'Hold the backs of your thighs, and keep the back of your pelvis on the mat.',
    osteoporosis:
      'Hold the backs of your thighs, keep the back of your pelvis on the mat, and do not rock.',
  },
  cautions: [
    {
      condition: 'knee',
      level: 'modify',
      advice: 'Hold the backs of your thighs, so that nothing pulls on your knees.',
    },
  ],
  posture: {
    camera: { turn: -60, tilt: 24 },
    range: 'advanced',
    pelvis: { up: 'back 18 down', front: 'up' },
    spine: { bend: 20 },
    head: { gaze: 'up' },
    arms: { upper: 'up 20 forward 14 out', palm: 'in 40 down', hand: 'grip', reach: 15 },
    legs: { upper: 'back 30 out 8 up', lower: 'up 15 forward', sole: 'up', toes: 'back' },
    mat: ['lower back', 'upper back', 'back of head'],
    facts: [{ touch: 'palm', to: 'outer foot' }],
  },
} satisfies PoseSource;
