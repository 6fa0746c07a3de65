import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'scorpion',
  nameEnglish: 'Scorpion',
  nameSanskrit: 'Vrschikasana',
  aliases: ['vrischikasana', 'vrishchikasana', 'vrschikasana i', 'forearm scorpion'],
  difficulty: 'advanced',
  family: 'inversion',
  bodyAreas: ['back', 'shoulders', 'chest', 'core'],
  twoSided: false,
  imageDescription:
    'A person balances on the forearms with the head lifted, the back deeply arched and the knees bent, so that the feet hang above the head.',
  steps: [
    'Learn this pose with a teacher. Begin only when your Forearm Stand is steady, with your teacher beside you.',
    'From Forearm Stand, press your forearms down and look ahead of your hands.',
    'Draw your chest forward between your upper arms, and let your whole back arch.',
    'Bend your knees and lower your feet towards your head, with your big toes together.',
    'Keep lifting out of your shoulders, and go only as far as you can still breathe evenly.',
    'Straighten your legs upwards, lower one foot at a time, and rest with your head down.',
  ],
  cue: 'Lift out of your shoulders and spread the arch along your back.',
  benefits: [
    'Strengthens the shoulders and back.',
    'Stretches the chest, belly and fronts of the hips.',
  ],
  mistakes: [
    'Bending only in the lower back.',
    'Sinking into the shoulders.',
    'Throwing the head back to meet the feet.',
  ],
  easier: {
    text: 'Stay in Forearm Stand by a wall, with your legs straight, and practise the arch separately in Bridge.',
    poseId: 'forearm-stand',
  },
  startsFrom: 'forearm-stand',
  counterPose: 'childs-pose',
  defaultHoldSec: 10,
  suggestedMaxHoldSec: 20,
  mechanics: ['full-inversion', 'arms-loaded-overhead', 'deep-backbend', 'risk-of-fall'],
  cautions: [
    {
      condition: 'neck',
      level: 'avoid',
      advice: 'Lie with your legs up a wall instead.',
    },
    {
      condition: 'hip',
      level: 'avoid',
      advice: 'Choose a pose that keeps your hips in their everyday range instead.',
    },
    {
      condition: 'knee',
      level: 'modify',
      advice: 'Bend your knees less, and do not pull your feet towards your head.',
    },
  ],
  posture: {
    camera: { turn: -78, tilt: 8 },
    range: 'advanced',
    pelvis: { up: 'down 35 back', front: 'back 35 up' },
    spine: { bend: -95 },
    head: { gaze: 'forward 25 down' },
    arms: { upper: 'down 8 back', lower: 'forward', fingers: 'forward' },
    legs: { upper: 'forward 38 up 8 out', lower: 'down 8 forward 14 in', point: 60 },
    mat: ['elbow', 'palm'],
    facts: [
      { lift: 'head', cm: 14 },
      { apart: 'elbow', cm: 36 },
      { apart: 'wrist', cm: 34 },
      { together: 'big toe' },
      { place: 'big toe', cm: 17, toward: 'up', of: 'head' },
    ],
  },
} satisfies PoseSource;
