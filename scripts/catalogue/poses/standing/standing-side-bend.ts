import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'standing-side-bend',
  nameEnglish: 'Standing Side Bend',
  nameSanskrit: 'Parsva Urdhva Hastasana',
  aliases: [
    'side stretch',
    'standing crescent',
    'standing side stretch',
    'parsva tadasana',
    'tiryaka tadasana',
  ],
  difficulty: 'beginner',
  family: 'standing',
  bodyAreas: ['back', 'shoulders', 'core'],
  twoSided: true,
  imageDescription:
    'A person stands with the right hand on the hip and the left arm overhead, curving sideways to the right.',
  steps: [
    'Stand with your feet hip-width apart and your right hand on your hip.',
    'Breathe in and reach your left arm up beside your ear, palm facing in.',
    'Breathe out and lean up and over to the right, keeping your chest facing forward.',
    'Press down through your left foot, and breathe into your left ribs.',
    'Breathe in to come upright, then lower your arm.',
  ],
  cue: 'Reach up and over, with both feet heavy.',
  benefits: [
    'Stretches the side of the waist, the ribs and the shoulder.',
    'Moves the spine sideways, which daily life seldom does.',
  ],
  mistakes: [
    'Rolling the top shoulder forward, so that the chest turns down.',
    'Sinking into the lower side of the waist.',
  ],
  easier: {
    text: 'Keep both hands on your hips and lean only a little, or do the stretch sitting on a chair.',
    poseId: 'chair-side-bend',
  },
  startsFrom: 'mountain',
  counterPose: 'mountain',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: ['side-bend', 'arms-overhead'],
  advice: { shoulder: 'Keep both hands on your hips as you lean.' },
  posture: {
    camera: { turn: -4, tilt: 6 },
    pelvis: { up: 'up 7 right', front: 'forward' },
    spine: { side: -40 },
    rightArm: {
      upper: 'down 25 out 40 back',
      lower: 'in 30 down 25 forward',
      palm: 'in',
      fingers: 'forward 45 down',
    },
    leftArm: { upper: 'up 42 right', lower: 'up 62 right', palm: 'right 60 down' },
    legs: { upper: 'down 3 right', toes: 'forward' },
    mat: ['sole'],
    facts: [
      { touch: 'right palm', to: 'hips', from: 'right' },
      { apart: 'ankle', cm: 19 },
    ],
  },
} satisfies PoseSource;
