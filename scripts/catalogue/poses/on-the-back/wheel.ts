import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'wheel',
  nameEnglish: 'Wheel',
  nameSanskrit: 'Urdhva Dhanurasana',
  aliases: [
    'chakrasana',
    'chakrasan',
    'upward bow',
    'upward facing bow',
    'full wheel',
    'full bridge',
  ],
  difficulty: 'advanced',
  family: 'on-the-back',
  bodyAreas: ['back', 'chest', 'shoulders', 'arms', 'thighs'],
  twoSided: false,
  imageDescription:
    'A person arches high off the mat on their hands and feet, belly to the ceiling, arms straight and head hanging between them.',
  steps: [
    'Learn this pose with a teacher, and warm up your back and shoulders first.',
    'Lie on your back with your feet flat, hip-width apart and close to your hips.',
    'Put your palms beside your ears, fingers pointing towards your shoulders and elbows up.',
    'Breathe out, press into your feet and hands, and lift your hips and chest until your arms are straight.',
    'Keep your feet parallel, let your head hang and breathe steadily.',
    'Tuck your chin, bend your elbows and lower your shoulders, then your hips.',
  ],
  cue: 'Press the floor away and spread the arch along your back.',
  benefits: [
    'Strengthens the arms, legs and back.',
    'Stretches the chest, shoulders and the fronts of the hips.',
  ],
  mistakes: [
    'Letting the knees and feet splay out.',
    'Resting weight on the head.',
    'Bending only in the lower back.',
  ],
  easier: {
    text: 'Keep your head, shoulders and arms on the mat, and lift only your hips.',
    poseId: 'bridge',
  },
  startsFrom: 'bridge',
  counterPose: 'constructive-rest',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 30,
  mechanics: [
    'deep-backbend',
    'full-weight-on-hands',
    'arms-loaded-overhead',
    'head-below-heart',
    'risk-of-fall',
  ],
  cautions: [
    {
      condition: 'heart',
      level: 'avoid',
      advice: 'Sit tall and lift your breastbone a little instead.',
    },
    {
      condition: 'neck',
      level: 'avoid',
      advice: 'Choose a backbend in which your neck stays long, such as Sphinx, instead.',
    },
    {
      condition: 'knee',
      level: 'modify',
      advice: 'Set your feet further from your hips, and keep your knees in line with your toes.',
    },
  ],
  posture: {
    camera: { turn: -100, tilt: 8 },
    range: 'advanced',
    pelvis: { up: 'back 10 up', front: 'up' },
    spine: { bend: -85 },
    head: { bend: -40 },
    arms: { upper: 'down 8 back', fingers: 'forward' },
    legs: { upper: 'forward 35 down', lower: 'down 5 forward', toes: 'forward' },
    mat: ['palm', 'sole'],
  },
} satisfies PoseSource;
