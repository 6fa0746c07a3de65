import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'humble-warrior',
  nameEnglish: 'Humble Warrior',
  nameSanskrit: 'Baddha Virabhadrasana',
  aliases: ['devotional warrior', 'bound warrior', 'bowing warrior'],
  difficulty: 'intermediate',
  family: 'standing',
  bodyAreas: ['shoulders', 'hips', 'thighs'],
  twoSided: true,
  imageDescription:
    'A person lunges with the right knee bent and bows down inside it, head low, with the hands clasped behind the back and lifted towards the ceiling.',
  steps: [
    'Take a long step back with your left foot and put the heel down, toes turned out. Keep your feet wide from side to side.',
    'Bend your right knee until it is above your ankle.',
    'Interlace your fingers behind your back. Breathe in and lift your chest.',
    'Breathe out and bow forward, bringing your right shoulder inside your right knee.',
    'Let your head hang, lift your hands towards the ceiling and breathe steadily.',
    'Press into both feet, breathe in to rise slowly and release your hands.',
  ],
  cue: 'Strong legs, heavy head, hands lifting away.',
  benefits: ['Stretches the chest, shoulders and outer hip.', 'Strengthens the legs.'],
  mistakes: [
    'Lying on the front thigh.',
    'Swinging the hips out to the side.',
    'Forcing the arms over the head.',
  ],
  easier: {
    text: 'Hold a strap between your hands and bow only halfway, or stay upright.',
    poseId: 'warrior-1',
  },
  startsFrom: 'warrior-1',
  counterPose: 'mountain',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: [
    'loaded-knee-bend',
    'arms-bound',
    'head-below-heart',
    'rounded-forward-fold',
    'deep-hip-bend',
    'unsteady-stance',
  ],
  advice: {
    'lower-back': 'Tip only a little way forward, with your back long and your hands on your hips.',
  },
  posture: {
    camera: { turn: -74, tilt: 8 },
    range: 'advanced',
    pelvis: { up: 'forward 10 down 10 left', front: 'down' },
    spine: { bend: 38 },
    head: { bend: 12 },
    arms: { upper: 'up 20 forward 16 in', palm: 'in', hand: 'interlaced', reach: -15 },
    rightLeg: { upper: 'forward 12 down 18 out', lower: 'down', toes: 'forward 10 out' },
    leftLeg: { upper: 'down 52 back 5 out', toes: 'forward 45 left' },
    mat: ['sole'],
    facts: [
      { bend: 'right knee', degrees: 80 },
      { stack: 'right knee', over: 'right ankle' },
      { together: 'palm' },
    ],
  },
} satisfies PoseSource;
