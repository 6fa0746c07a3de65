import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'yogic-sleep',
  nameEnglish: 'Yogic Sleep',
  nameSanskrit: 'Yoganidrasana',
  aliases: ['yoga nidrasana', 'sleeping yogi', 'legs behind head'],
  difficulty: 'advanced',
  family: 'on-the-back',
  bodyAreas: ['hips', 'hamstrings', 'back'],
  twoSided: false,
  imageDescription:
    'A person lies curled on their back with both feet behind the head, shoulders in front of the legs and hands reaching round the hips.',
  steps: [
    'Learn this pose with a teacher, and only once one leg goes behind your head with ease.',
    'Lie on your back, lift your head and work one leg behind its shoulder, then the other.',
    'Bring your ankles together behind your head, turning from the hips and never from the knees.',
    'Lift your chest between your thighs, and wrap your arms round your hips.',
    'Rest your head on your ankles and breathe slowly.',
    'Free your arms, ease one leg out at a time with your hands, and lie flat.',
  ],
  cue: 'Keep your chest broad and your breath slow.',
  benefits: [
    'Stretches the hips, the backs of the thighs and the whole back to the end of their range.',
  ],
  mistakes: [
    'Letting the legs push the neck forward.',
    'Hauling on the feet so that the knees twist.',
  ],
  easier: {
    text: 'Keep your head on the mat and hold your feet above you, with your knees wide.',
    poseId: 'happy-baby',
  },
  startsFrom: 'happy-baby',
  counterPose: 'bridge',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 45,
  mechanics: [
    'lying-on-back',
    'extreme-hip-range',
    'lotus-legs',
    'rounded-forward-fold',
    'weight-on-head-or-neck',
    'arms-bound',
    'mild-inversion',
    'straining',
  ],
  cautions: [
    {
      condition: 'lower-back',
      level: 'avoid',
      advice: 'Lie with your knees bent and your feet flat instead.',
    },
    {
      condition: 'pregnancy',
      level: 'avoid',
      advice: 'Rest on your side with a cushion between your knees instead.',
    },
    {
      condition: 'hernia',
      level: 'avoid',
      advice: 'Choose a pose that leaves your belly free of pressure instead.',
    },
  ],
  posture: {
    camera: { turn: -62, tilt: 32 },
    range: 'advanced',
    pelvis: { up: 'down 35 back', front: 'back 35 up' },
    spine: { bend: 95 },
    head: { bend: 10 },
    arms: { upper: 'forward 45 out 10 down', lower: 'forward 45 in 10 down', hand: 'relaxed' },
    legs: { upper: 'back 35 down 28 out', lower: 'back 32 in 5 up', point: 0, toes: 'out 30 up' },
    mat: ['trunk'],
    facts: [{ together: 'heel' }, { touch: 'foot', to: 'head' }, { touch: 'palm', to: 'hips' }],
  },
} satisfies PoseSource;
