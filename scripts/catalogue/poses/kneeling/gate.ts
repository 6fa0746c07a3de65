import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'gate',
  nameEnglish: 'Gate',
  nameSanskrit: 'Parighasana',
  aliases: [
    'gate latch',
    'beam pose',
    'kneeling side bend',
    'kneeling side stretch',
    'parighasan',
    'paringhasana',
  ],
  difficulty: 'beginner',
  family: 'kneeling',
  bodyAreas: ['core', 'back', 'hamstrings'],
  twoSided: true,
  imageDescription:
    'A person kneels on the left knee with the right leg straight out to the side, and leans over that leg with the left arm reaching overhead.',
  steps: [
    'Kneel up tall, with your hips above your knees.',
    'Stretch your right leg out to the side, with the kneecap facing up and the sole towards the mat.',
    'Breathe in and raise your left arm.',
    'Breathe out and lean to the right, sliding your right hand lightly down your leg.',
    'Reach your left arm over your ear. Keep your chest facing forward, and breathe into your left ribs.',
    'Breathe in to come upright, lower your arm and bring your right knee back in.',
  ],
  cue: 'Reach long over your ear, and breathe into your side.',
  benefits: [
    'Stretches the side of the body from hip to armpit.',
    'Stretches the inner thigh and hamstrings of the straight leg.',
  ],
  mistakes: [
    'Tipping forward, so that the chest faces the floor.',
    'Leaning your weight on the straight knee.',
  ],
  easier: {
    text: 'Lean only a little, with your lower hand on your thigh. If kneeling hurts, do the side bend on a chair.',
    poseId: 'chair-side-bend',
  },
  startsFrom: 'table-top',
  counterPose: 'childs-pose',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['kneeling', 'side-bend', 'arms-overhead', 'unsteady-stance'],
  advice: {
    knee: 'Kneel on a folded blanket and keep your straight knee soft, or do the side bend on a chair.',
    shoulder: 'Keep your top hand on your hip.',
    balance: 'Kneel with your back near a wall, and lean only a little way.',
    pregnancy: 'Kneel with your back near a wall, and lean only a little way.',
  },
  posture: {
    camera: { turn: 14, tilt: 12 },
    pelvis: { up: 'up 14 right', front: 'forward' },
    spine: { side: -42 },
    head: { gaze: 'forward' },
    rightArm: { upper: 'down 12 right', palm: 'down 25 left', fingers: 'right 28 down' },
    leftArm: { upper: 'right 40 up', palm: 'down 40 right' },
    rightLeg: { upper: 'right 25 down', kneecap: 'up', toes: 'right', sole: 'down' },
    leftLeg: { upper: 'down', lower: 'back' },
    mat: ['left shin', 'right sole'],
    facts: [
      { stack: 'left hip', over: 'left knee' },
      { touch: 'right palm', to: 'right front of shin' },
    ],
  },
} satisfies PoseSource;
