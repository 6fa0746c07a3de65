import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'koundinya-1',
  nameEnglish: 'Koundinya I',
  nameSanskrit: 'Eka Pada Koundinyasana I',
  aliases: [
    'koundinya 1',
    'eka pada koundinyasana 1',
    'parivrtta eka pada koundinyasana',
    'ek pad koundinyasana',
    'kaundinyasana',
    'twisted flying splits',
  ],
  difficulty: 'advanced',
  family: 'arm-support',
  bodyAreas: ['arms', 'core', 'shoulders', 'hamstrings'],
  twoSided: true,
  imageDescription:
    'A person balances on the hands with bent elbows and a twisted waist, the left leg crossing under the body to reach out to the right and the right leg stretched back.',
  steps: [
    'Learn this pose with a teacher. Squat with your knees together, and turn your chest to the left.',
    'Bring your right upper arm against the outside of your left thigh, and plant your hands shoulder-width apart.',
    'Bend your elbows and lean forward until your feet lift into Side Crow.',
    'Straighten your left leg out to the right, and stretch your right leg back behind you.',
    'Keep your shoulders level, look a little ahead and keep breathing.',
    'Bend your knees back together, lower your feet and untwist.',
  ],
  cue: 'Reach through both legs and keep your shoulders lifted.',
  benefits: [
    'Strengthens the arms, wrists and sides of the waist.',
    'Stretches the outer hip and back of the thigh.',
  ],
  mistakes: [
    'Dropping the free shoulder.',
    'Letting the back leg hang.',
    'Straightening the legs before the balance is steady.',
  ],
  easier: {
    text: 'Keep both knees bent and together, in Side Crow.',
    poseId: 'side-crow',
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
    camera: { turn: -20, tilt: 10 },
    range: 'advanced',
    pelvis: { up: 'forward 12 down', front: 'right 25 down' },
    spine: { bend: 15, twist: 65 },
    head: { gaze: 'down 58 forward' },
    arms: { upper: 'back 12 down', lower: 'down', fingers: 'forward' },
    leftLeg: { upper: 'right 28 forward 8 up', point: 40 },
    rightLeg: { upper: 'back 8 up', point: 50 },
    mat: ['palm'],
    facts: [
      { touch: 'left outer thigh', to: 'right upper arm', from: 'up' },
      { lift: 'foot', cm: 20 },
      { apart: 'wrist', cm: 42 },
      { level: 'shoulder line' },
    ],
  },
} satisfies PoseSource;
