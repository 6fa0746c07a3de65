import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'side-plank',
  nameEnglish: 'Side Plank',
  nameSanskrit: 'Vasisthasana',
  aliases: ['vasishtasana', 'vashishtasana', 'vasisthasan', 'one-arm balance'],
  difficulty: 'intermediate',
  family: 'arm-support',
  bodyAreas: ['core', 'arms', 'shoulders', 'hips'],
  twoSided: true,
  imageDescription:
    'A person balances sideways on the right hand and the edge of the right foot, with legs stacked, body straight and left arm pointing up.',
  steps: [
    'Start in Plank with your feet together and your right hand just ahead of your shoulder.',
    'Roll onto the outer edge of your right foot, and stack your left foot on top.',
    'Press your right hand down and lift your hips, until you make one line from head to heels.',
    'Breathe in and point your left arm at the ceiling.',
    'Look straight ahead and breathe steadily.',
    'Breathe out, bring your left hand to the mat and lower your knees.',
  ],
  cue: 'Push the mat away and keep your hips lifted.',
  benefits: [
    'Strengthens the side of the waist, the outer hip and the shoulder.',
    'Trains balance.',
  ],
  mistakes: [
    'Letting the hips sag or drift back.',
    'Sinking into the lower shoulder.',
    'Locking the lower elbow.',
  ],
  easier: {
    text: 'Put your lower hand on the seat of a chair that cannot slide, and set your top foot on the mat in front of the other.',
    imageDescription:
      'A person leans sideways in one line with the right hand on a chair seat, both feet on the mat and the left arm raised.',
    posture: {
      camera: { turn: 16, tilt: 12 },
      pelvis: { up: 'right 44 up', front: 'forward' },
      head: { gaze: 'forward' },
      rightArm: { upper: 'down 14 right', fingers: 'right' },
      leftArm: { upper: 'up 10 left', palm: 'forward' },
      rightLeg: { upper: 'left 41 down 6 back', toes: 'forward' },
      leftLeg: { upper: 'left 60 down 15 forward', toes: 'forward' },
      mat: ['right outer foot', 'left foot'],
      facts: [
        { place: 'left ankle', cm: 26, toward: 'forward', of: 'right ankle' },
        { inLine: ['shoulder', 'hip', 'ankle'] },
      ],
      props: [
        { prop: 'chair', facing: 'left', seat: ['right palm'], shift: { cm: 6, toward: 'right' } },
      ],
    },
  },
  startsFrom: 'plank',
  counterPose: 'childs-pose',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 45,
  mechanics: ['full-weight-on-hands', 'strong-abdominal-work', 'unsteady-stance'],
  advice: {
    balance: 'Put your lower knee on a folded blanket, under your hip.',
    pregnancy: 'Stand side-on to a wall and lean lightly on one hand, breathing freely, instead.',
    hernia: 'Stand side-on to a wall and lean lightly on one hand, breathing freely, instead.',
  },
  cautions: [
    {
      condition: 'high-blood-pressure',
      level: 'modify',
      advice: 'Put your lower knee on a blanket, keep the hold short and never hold your breath.',
    },
    {
      condition: 'heart',
      level: 'modify',
      advice: 'Put your lower knee on a blanket, keep the hold short and never hold your breath.',
    },
    {
      condition: 'ankle',
      level: 'modify',
      advice: 'Put your lower knee on a folded blanket to share the weight.',
    },
    {
      condition: 'lower-back',
      level: 'modify',
      advice: 'Put your lower knee on a folded blanket to share the weight.',
    },
  ],
  posture: {
    camera: { turn: -4, tilt: 8 },
    pelvis: { up: 'right 22 up', front: 'forward' },
    head: { gaze: 'forward' },
    rightArm: { upper: 'down 6 right', fingers: 'right' },
    leftArm: { upper: 'up', palm: 'forward' },
    rightLeg: { upper: 'left 17 down', toes: 'forward' },
    leftLeg: { upper: 'left 27 down', toes: 'forward' },
    mat: ['right palm', 'right outer foot'],
    facts: [
      { together: 'ankle' },
      { inLine: ['shoulder', 'hip', 'ankle'] },
      { aim: 'left arm', along: 'up' },
    ],
  },
} satisfies PoseSource;
