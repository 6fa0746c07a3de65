import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'peacock',
  nameEnglish: 'Peacock',
  nameSanskrit: 'Mayurasana',
  aliases: ['mayurasan', 'mayoorasana'],
  difficulty: 'advanced',
  family: 'arm-support',
  bodyAreas: ['arms', 'core', 'hands', 'back'],
  twoSided: false,
  imageDescription:
    'A person balances level with the mat on their hands, with fingers pointing back, elbows pressed into their belly and straight legs in the air.',
  steps: [
    'Learn this pose with a teacher, with a cushion on the floor under your face.',
    'Kneel with your knees wide. Put your hands close together on the mat, with your fingers pointing back towards your feet.',
    'Bend your elbows, draw them together and rest your firm belly on them.',
    'Step your legs back until they are straight and together.',
    'Look ahead and ease your weight forward until your feet float. Keep breathing.',
    'Lower your feet, then your knees, and take your weight off your wrists.',
  ],
  cue: 'Elbows in, belly firm, legs long.',
  benefits: ['Strengthens the wrists, arms, belly and back.', 'Trains fine control of balance.'],
  mistakes: [
    'Letting the elbows slide apart.',
    'Kicking the feet up instead of leaning forward.',
    'Holding the breath.',
  ],
  easier: {
    text: 'Keep your toes on the mat, or build strength first in Four-Limbed Staff.',
    poseId: 'four-limbed-staff',
  },
  startsFrom: 'table-top',
  counterPose: 'childs-pose',
  defaultHoldSec: 10,
  suggestedMaxHoldSec: 30,
  mechanics: ['full-weight-on-hands', 'strong-abdominal-work', 'risk-of-fall', 'straining'],
  cautions: [
    { condition: 'knee', level: 'modify', advice: 'Kneel on a folded blanket as you set up.' },
    { condition: 'lower-back', level: 'modify', advice: 'Keep your toes on the mat.' },
  ],
  posture: {
    camera: { turn: -74, tilt: 6 },
    range: 'advanced',
    pelvis: { up: 'forward 3 up', front: 'down' },
    spine: { bend: 14 },
    head: { gaze: 'down 50 forward' },
    arms: {
      upper: 'back 35 down 20 in',
      lower: 'down 30 back',
      fingers: 'back',
      reach: 15,
      shrug: -8,
    },
    legs: { upper: 'back 4 up 2 in', point: 60 },
    mat: ['palm'],
    facts: [
      { touch: 'elbow', to: 'trunk', from: 'down' },
      { lift: 'foot', cm: 25 },
      { apart: 'wrist', cm: 13 },
    ],
  },
} satisfies PoseSource;
