import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'flying-pigeon',
  nameEnglish: 'Flying Pigeon',
  nameSanskrit: 'Eka Pada Galavasana',
  aliases: ['galavasana', 'ek pada galavasana', 'flying crow'],
  difficulty: 'advanced',
  family: 'arm-support',
  bodyAreas: ['arms', 'hips', 'core', 'shoulders'],
  twoSided: true,
  imageDescription:
    'A person balances on the hands with bent elbows, the right shin lying across both upper arms and the left leg stretched back and up.',
  steps: [
    'Learn this pose with a teacher. Stand with bent knees, and cross your right ankle over your left thigh, just above the knee.',
    'Fold forward and plant your hands shoulder-width apart.',
    'Rest your right shin high on the backs of both arms, and hook your right foot around your left arm.',
    'Bend your elbows and lean forward until your left foot lifts.',
    'Stretch your left leg back and up. Look a little ahead, and keep breathing.',
    'Bend your left knee, lower that foot, uncross your legs and stand up slowly.',
  ],
  cue: 'Keep your front foot hooked and reach through your back leg.',
  benefits: [
    'Strengthens the arms, wrists, shoulders and belly.',
    'Stretches the outer hip of the bent leg.',
  ],
  mistakes: [
    'Letting the hooked foot go slack, which twists the knee.',
    'Kicking the back leg out before the balance is steady.',
    'Dropping the head.',
  ],
  easier: {
    text: 'Stay on your standing foot in Standing Figure Four, and leave out the arm balance.',
    poseId: 'standing-figure-four',
  },
  startsFrom: 'standing-figure-four',
  counterPose: 'childs-pose',
  defaultHoldSec: 10,
  suggestedMaxHoldSec: 20,
  mechanics: [
    'full-weight-on-hands',
    'strong-abdominal-work',
    'risk-of-fall',
    'lotus-legs',
    'extreme-hip-range',
    'gentle-rounding',
    'straining',
  ],
  cautions: [
    {
      condition: 'lower-back',
      level: 'avoid',
      advice: 'Stretch your hip sitting on a chair, with your back long, instead.',
    },

    {
      condition: 'neck',
      level: 'modify',
      advice: 'Look at the mat close to your hands, and do not lift your chin.',
    },
  ],
  posture: {
    camera: { turn: 126, tilt: 5 },
    range: 'advanced',
    pelvis: { up: 'forward 20 down', front: 'down' },
    spine: { bend: 22 },
    head: { gaze: 'down 25 forward' },
    arms: { upper: 'back 20 down', lower: 'down', fingers: 'forward' },
    rightLeg: {
      upper: 'down 35 forward 20 right',
      lower: 'left',
      toes: 'forward 25 down 35 left',
      point: -15,
    },
    leftLeg: { upper: 'back 30 up', point: 55 },
    mat: ['palm'],
    facts: [
      { touch: 'right knee', to: 'right upper arm' },
      { aim: 'upper arm', along: 'back 28 down' },
      { place: 'right ankle', cm: 12, toward: 'up', of: 'left elbow' },
      { touch: 'right foot', to: 'left upper arm' },
      { place: 'right ankle', cm: 1, toward: 'left', of: 'left elbow' },
      { lift: 'left foot', cm: 60 },
      { apart: 'wrist', cm: 34 },
      { level: 'shoulder line' },
    ],
  },
} satisfies PoseSource;
