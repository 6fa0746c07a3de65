import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'upward-plank',
  nameEnglish: 'Upward Plank',
  nameSanskrit: 'Purvottanasana',
  aliases: ['reverse plank', 'inclined plane', 'poorvottanasana', 'east stretch'],
  difficulty: 'intermediate',
  family: 'arm-support',
  bodyAreas: ['shoulders', 'chest', 'arms', 'hamstrings', 'back'],
  twoSided: false,
  imageDescription:
    'A person faces the ceiling on straight arms, with legs straight, toes pointed to the mat and their body in one long slope.',
  steps: [
    'Sit with your legs straight and together.',
    "Put your hands on the mat a hand's length behind your hips, with your fingers pointing towards your feet.",
    'Breathe in, press into your hands and heels, and lift your hips high.',
    'Keep your legs straight and reach the soles of your feet towards the mat.',
    'Lift your chest, look up without dropping your head, and breathe evenly.',
    'Breathe out, tuck your chin and lower your hips.',
  ],
  cue: 'Hips high, legs long, chest lifted.',
  benefits: [
    'Strengthens the arms, back, buttocks and backs of the thighs.',
    'Stretches the chest, shoulders and fronts of the ankles.',
  ],
  mistakes: ['Letting the hips sag.', 'Letting the feet roll outwards.', 'Dropping the head back.'],
  easier: {
    text: 'Bend your knees and keep your feet flat, in Reverse Table.',
    poseId: 'reverse-table',
  },
  startsFrom: 'staff',
  counterPose: 'seated-forward-bend',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 40,
  mechanics: ['full-weight-on-hands', 'neck-turned-or-tipped', 'gentle-backbend'],
  advice: {
    neck: 'Keep your chin a little tucked and look towards your feet.',
    'lower-back': 'Bend your knees, and lift no higher than a straight line.',
  },
  cautions: [
    {
      condition: 'knee',
      level: 'modify',
      advice: 'Bend your knees and keep your feet flat, as in Reverse Table.',
    },
    {
      condition: 'ankle',
      level: 'modify',
      advice: 'Bend your knees and keep your feet flat, as in Reverse Table.',
    },
    {
      condition: 'pregnancy',
      level: 'modify',
      advice: 'Leave your hips on the mat and lift only your chest.',
    },
    {
      condition: 'hernia',
      level: 'modify',
      advice: 'Leave your hips on the mat and lift only your chest.',
    },
    {
      condition: 'high-blood-pressure',
      level: 'modify',
      advice: 'Stay for only a few breaths, and never hold your breath.',
    },
    {
      condition: 'heart',
      level: 'modify',
      advice: 'Stay for only a few breaths, and never hold your breath.',
    },
  ],
  posture: {
    camera: { turn: -80, tilt: 10 },
    range: 'advanced',
    pelvis: { up: 'back 23 up', front: 'up' },
    spine: { bend: -8 },
    head: { gaze: 'up' },
    arms: { upper: 'down', fingers: 'forward', reach: -12 },
    legs: { upper: 'forward 22 down 2 in', point: 62 },
    mat: ['palm', 'sole'],
    facts: [{ stack: 'shoulder', over: 'wrist' }],
  },
} satisfies PoseSource;
