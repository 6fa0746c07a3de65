import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'side-crow',
  nameEnglish: 'Side Crow',
  nameSanskrit: 'Parsva Bakasana',
  aliases: ['parshva bakasana', 'parsva kakasana', 'side crane', 'twisted crow'],
  difficulty: 'advanced',
  family: 'arm-support',
  bodyAreas: ['arms', 'core', 'shoulders', 'hands'],
  twoSided: true,
  imageDescription:
    'A person balances on the hands with bent elbows, both knees bent and stacked to the right, and the outer left thigh resting on the right upper arm.',
  steps: [
    'Learn this pose with a teacher. Squat with your knees together, and turn your chest to the left.',
    'Bring your right upper arm against the outside of your left thigh, and plant your hands shoulder-width apart.',
    'Lift your hips, bend your elbows straight back and lean onto the shelf of your right arm.',
    'Keep leaning until both feet lift, with your knees and feet together.',
    'Look a little ahead of your hands, and keep breathing.',
    'Shift your weight back, lower your feet and untwist.',
  ],
  cue: 'Keep your knees together and your elbows over your wrists.',
  benefits: ['Strengthens the arms, wrists and sides of the waist.', 'Trains balance in a twist.'],
  mistakes: [
    'Twisting too little for the thigh to rest on the arm.',
    'Letting the free elbow splay out.',
    'Dropping the head.',
  ],
  easier: {
    text: 'Practise the same twist with both feet on the mat, in Revolved Chair.',
    poseId: 'revolved-chair',
  },
  startsFrom: 'garland',
  counterPose: 'childs-pose',
  defaultHoldSec: 10,
  suggestedMaxHoldSec: 20,
  mechanics: [
    'full-weight-on-hands',
    'strong-abdominal-work',
    'risk-of-fall',
    'deep-twist',
    'closed-twist',
    'deep-hip-bend',
    'deep-knee-bend',
    'straining',
  ],
  cautions: [
    {
      condition: 'lower-back',
      level: 'avoid',
      advice: 'Do an easy seated twist with a long back instead.',
    },

    {
      condition: 'neck',
      level: 'modify',
      advice: 'Look at the mat close to your hands, and do not lift your chin.',
    },
  ],
  advice: {
    ankle: 'Start with a rolled blanket under your heels, and come down softly.',
  },
  posture: {
    camera: { turn: -28, tilt: 12 },
    range: 'advanced',
    pelvis: { up: 'forward 10 down 15 left', front: 'right 15 down' },
    spine: { bend: 25, twist: 70 },
    head: { gaze: 'down 45 forward' },
    arms: { upper: 'back 20 down', lower: 'down', fingers: 'forward' },
    leftLeg: { upper: 'right 45 forward 12 down', lower: 'back 5 left', point: 40 },
    rightLeg: { upper: 'right 45 forward 15 down', lower: 'back 5 left', point: 40 },
    mat: ['palm'],
    facts: [
      { touch: 'left outer thigh', to: 'right upper arm', from: 'up' },
      { together: 'knee' },
      { together: 'foot' },
      { lift: 'foot', cm: 20 },
      { apart: 'wrist', cm: 42 },
      { level: 'shoulder line' },
    ],
  },
} satisfies PoseSource;
