import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'half-locust',
  nameEnglish: 'Half Locust',
  nameSanskrit: 'Ardha Salabhasana',
  aliases: ['ardha shalabhasana', 'one-legged locust', 'prone leg lift'],
  difficulty: 'beginner',
  family: 'on-the-front',
  bodyAreas: ['back', 'hips', 'hamstrings'],
  twoSided: true,
  imageDescription:
    'A person lies face down with arms by their sides, the left leg on the mat and the straight right leg lifted behind them.',
  steps: [
    'Lie on your front with your forehead on the mat and your arms by your sides, palms down.',
    'Press both hip bones into the mat and lengthen your right leg.',
    'Breathe in and lift your right leg, with the knee straight.',
    'Lift only as high as your right hip stays down. Let your left leg rest, and breathe evenly.',
    'Breathe out and lower your right leg slowly.',
  ],
  cue: 'Long leg, both hips on the mat.',
  benefits: [
    'Strengthens the buttock, lower back and back of the thigh.',
    'Trains the leg to move while the pelvis stays still.',
  ],
  mistakes: ['Rolling the hip off the mat to lift higher.', 'Bending the lifted knee.'],
  easier: {
    text: 'Rest your forehead on your hands, and lift your leg only just clear of the mat.',
  },
  startsFrom: 'crocodile',
  counterPose: 'crocodile',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 45,
  mechanics: ['lying-on-belly', 'gentle-backbend'],
  advice: {
    'lower-back': 'Put a folded blanket under your hips, and lift your leg only a few centimetres.',
    pregnancy:
      'Stand holding the back of a chair and slide one foot a little way behind you instead.',
    hernia: 'Stand holding the back of a chair and slide one foot a little way behind you instead.',
  },
  posture: {
    camera: { turn: -76, tilt: 12 },
    pelvis: { up: 'forward 6 down', front: 'down' },
    spine: { bend: -10 },
    head: { gaze: 'down 10 forward' },
    arms: { upper: 'back 10 out 8 down', palm: 'down', fingers: 'back' },
    leftLeg: { upper: 'back 4 down', point: 65 },
    rightLeg: { upper: 'back 22 up', point: 60 },
    mat: ['front of pelvis', 'chest', 'forehead', 'left top of foot', 'palm'],
    facts: [{ lift: 'right foot', cm: 30 }],
  },
} satisfies PoseSource;
