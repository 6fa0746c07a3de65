import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'plough',
  nameEnglish: 'Plough',
  nameSanskrit: 'Halasana',
  aliases: ['plow', 'plow pose', 'halasan', 'legs over head'],
  difficulty: 'advanced',
  family: 'inversion',
  bodyAreas: ['back', 'hamstrings', 'shoulders'],
  twoSided: false,
  imageDescription:
    'A person rests on the shoulders on a folded blanket, with the hips high, straight legs reaching over the head to put the toes on the mat, and the arms stretched the other way.',
  steps: [
    'Learn this pose with a teacher. Lie on your back with your shoulders on a firm folded blanket and your head on the mat.',
    'Press your arms down, lift your legs and roll your hips up over your shoulders.',
    'Support your back with your hands, and lower your toes to the mat beyond your head.',
    'If your toes reach, lay your arms down behind your back. Straighten your knees and lift your hips.',
    'Look straight up and never turn your head. Breathe evenly, and come down at once if your neck hurts.',
    'Bend your knees and roll your back slowly down, using your arms as brakes.',
  ],
  cue: 'Lift your hips, keep your throat soft and your head still.',
  benefits: [
    'Stretches the back and the backs of the legs.',
    'Stretches the fronts of the shoulders.',
  ],
  mistakes: [
    'Forcing the toes to the mat.',
    'Turning the head.',
    'Rolling past the shoulders onto the neck.',
  ],
  easier: {
    text: 'Rest your feet on the seat of a steady chair beyond your head, and keep your hands on your back. Your neck still bends a long way, so keep the blanket under your shoulders.',
    imageDescription:
      'A person rests on the shoulders on a folded blanket, with the hands supporting the back and straight legs reaching over the head to a chair seat.',
    posture: {
      camera: { turn: -76, tilt: 8 },
      range: 'advanced',
      pelvis: { up: 'down 5 forward', front: 'back' },
      spine: { bend: 18 },
      head: { bend: 70 },
      arms: { upper: 'forward', lower: 'up 35 back 15 in', palm: 'back', fingers: 'up' },
      legs: { upper: 'back 2 in', toes: 'down' },
      mat: ['back of head'],
      facts: [{ touch: 'palm', to: 'trunk' }],
      props: [
        {
          prop: 'blanket',
          under: ['shoulder', 'elbow'],
          layers: 1,
          shift: { cm: 8, toward: 'forward' },
        },
        { prop: 'chair', facing: 'forward', seat: ['toes'] },
      ],
    },
  },
  startsFrom: 'shoulderstand',
  counterPose: 'fish',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: [
    'full-inversion',
    'weight-on-head-or-neck',
    'rounded-forward-fold',
    'strong-abdominal-work',
  ],
  cautions: [
    {
      condition: 'lower-back',
      level: 'avoid',
      advice: 'Lie with your legs up a wall instead.',
    },
    {
      condition: 'shoulder',
      level: 'avoid',
      advice: 'Lie with your legs up a wall instead.',
    },
    {
      condition: 'hip',
      level: 'modify',
      advice:
        'Rest your feet on a chair, so that your hips bend less. After a hip replacement, keep to the limits your surgeon gave you.',
    },
  ],
  posture: {
    camera: { turn: -80, tilt: 8 },
    range: 'advanced',
    pelvis: { up: 'down 15 forward', front: 'back' },
    spine: { bend: 25 },
    head: { bend: 70 },
    arms: { upper: 'forward 8 down', fingers: 'forward' },
    legs: { upper: 'back 32 down 2 in', toes: 'down' },
    mat: ['palm', 'back of head', 'toes'],
    props: [
      { prop: 'blanket', under: ['shoulder'], layers: 1, shift: { cm: 22, toward: 'forward' } },
    ],
  },
} satisfies PoseSource;
