import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'wide-legged-forward-bend',
  nameEnglish: 'Wide-Legged Forward Bend',
  nameSanskrit: 'Prasarita Padottanasana',
  aliases: [
    'prasarita padottanasana a',
    'prasarita padottanasana i',
    'wide leg forward fold',
    'wide-legged forward fold',
    'standing straddle',
  ],
  difficulty: 'beginner',
  family: 'standing',
  bodyAreas: ['hamstrings', 'thighs', 'back'],
  twoSided: false,
  imageDescription:
    'A person stands with straight legs wide apart, folded forward with the head hanging down and both palms on the mat.',
  steps: [
    'Face the long edge of your mat and step your feet wide apart.',
    'Make your feet parallel and put your hands on your hips. Breathe in and lift your chest.',
    'Breathe out and tip forward from your hips with a long back, softening your knees if you need to.',
    'Put your hands on the mat or on blocks, shoulder-width apart.',
    'Let your elbows bend back and your head hang, and breathe slowly.',
    'Bend your knees, bring your hands to your hips and rise slowly as you breathe in.',
  ],
  cue: 'Hips over your heels, head heavy.',
  benefits: ['Stretches the backs and insides of the thighs.', 'Lets the back and neck lengthen.'],
  mistakes: [
    'Taking the feet so wide that they slide or the ankles roll.',
    'Leaning back into locked knees.',
    'Resting weight on the head.',
  ],
  easier: {
    text: 'Put your hands on tall blocks under your shoulders, and stay halfway down with a flat back.',
    imageDescription:
      'A person stands with legs wide apart and a flat back, each hand on a tall block under the shoulder.',
    posture: {
      camera: { turn: -42, tilt: 12 },
      pelvis: { up: 'forward', front: 'down' },
      head: { gaze: 'down 10 forward' },
      arms: { upper: 'down', fingers: 'forward' },
      legs: { upper: 'down 30 out', toes: 'forward' },
      mat: ['sole'],
      facts: [{ stack: 'shoulder', over: 'wrist' }],
      props: [{ prop: 'block', under: 'palm', height: 'high' }],
    },
  },
  startsFrom: 'five-pointed-star',
  counterPose: 'mountain',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['head-below-heart', 'rounded-forward-fold'],
  advice: {
    'high-blood-pressure':
      'Rest your hands on the seat of a chair, keep your head no lower than your heart and rise slowly.',
    heart:
      'Rest your hands on the seat of a chair, keep your head no lower than your heart and rise slowly.',
    pregnancy:
      'Rest your hands on the seat of a chair, keep your head no lower than your heart and rise slowly.',
    glaucoma: 'Put your hands on a wall at chest height and lean in with a straight back instead.',
    osteoporosis:
      'Put your hands on a wall at chest height and lean in with a straight back instead.',
  },
  cautions: [
    {
      condition: 'shoulder',
      level: 'modify',
      advice: 'Rest your hands lightly on blocks or a chair, without leaning on your arms.',
    },
    {
      condition: 'wrist',
      level: 'modify',
      advice: 'Rest your fingertips on blocks, and carry your weight in your legs.',
    },
    {
      condition: 'balance',
      level: 'modify',
      advice: 'Keep your hands on a sturdy chair, and pause halfway as you come up.',
    },
    { condition: 'hip', level: 'modify', advice: 'Take a narrower stance and fold only halfway.' },
  ],
  posture: {
    camera: { turn: -28, tilt: 10 },
    pelvis: { up: 'forward 40 down', front: 'down 40 back' },
    spine: { bend: 35 },
    head: { bend: 5 },
    arms: { upper: 'down 45 back', lower: 'down 20 forward', fingers: 'forward' },
    legs: { upper: 'down 32 out', toes: 'forward' },
    mat: ['sole', 'palm'],
    facts: [{ apart: 'wrist', cm: 40 }],
  },
} satisfies PoseSource;
