import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'corpse',
  nameEnglish: 'Corpse',
  nameSanskrit: 'Savasana',
  aliases: [
    'yoga nidra',
    'shavasana',
    'shavasan',
    'final relaxation',
    'relaxation',
    'final rest',
    'lying down',
    'mrtasana',
  ],
  difficulty: 'beginner',
  family: 'on-the-back',
  bodyAreas: ['whole-body'],
  twoSided: false,
  imageDescription:
    'A person lies flat on their back with legs a little apart, arms away from their sides and palms up.',
  steps: [
    'Lie on your back and stretch your legs out, a little apart. Let your feet fall outwards.',
    'Rest your arms a little away from your sides, palms up.',
    'Close your eyes, and let your jaw, shoulders and belly go soft.',
    'Let your breath come and go by itself. When your mind wanders, notice the next breath.',
    'To come out, move your fingers and toes, roll onto your side and sit up slowly.',
  ],
  cue: 'There is nothing to do. Let the floor hold you.',
  benefits: [
    'Lets your muscles rest and your breath settle after practice.',
    'Trains you to notice tension and let it go.',
  ],
  mistakes: [
    'Getting cold. Put on socks or a blanket first.',
    'Letting the chin tip up. A folded blanket under the head helps.',
    'Getting up in a hurry.',
  ],
  easier: {
    text: 'Put a bolster or rolled blanket under your knees, so that your lower back can settle.',
    imageDescription:
      'A person lies on their back with a bolster under their knees, heels on the mat and palms up.',
    posture: {
      camera: { turn: -72, tilt: 24 },
      pelvis: { up: 'back', front: 'up' },
      arms: { upper: 'forward 20 out 10 down', lower: 'forward 24 out 2 down', hand: 'relaxed' },
      legs: { upper: 'forward 20 up 6 out', lower: 'forward 24 down 6 out', point: 25 },
      mat: ['sacrum', 'upper back', 'back of head', 'heel', 'back of hand'],
      props: [{ prop: 'bolster', under: ['knee'], across: true }],
    },
  },
  startsFrom: null,
  counterPose: null,
  defaultHoldSec: 180,
  suggestedMaxHoldSec: 600,
  mechanics: ['lying-on-back'],
  advice: { pregnancy: 'After 16 weeks, lie on your side with a cushion between your knees.' },
  cautions: [
    {
      condition: 'lower-back',
      level: 'modify',
      advice: 'Put a bolster under your knees, or bend them and keep your feet flat on the mat.',
    },
  ],
  posture: {
    camera: { turn: -66, tilt: 32 },
    pelvis: { up: 'back', front: 'up' },
    arms: { upper: 'forward 20 out 10 down', lower: 'forward 24 out 2 down', hand: 'relaxed' },
    legs: { upper: 'forward 7 out 4 down', kneecap: 'up 28 out', point: 25 },
    mat: ['sacrum', 'upper back', 'back of head', 'heel', 'back of hand'],
  },
} satisfies PoseSource;
