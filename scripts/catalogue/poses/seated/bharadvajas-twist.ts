import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'bharadvajas-twist',
  nameEnglish: "Bharadvaja's Twist",
  nameSanskrit: 'Bharadvajasana I',
  aliases: ['bharadvajasana', 'bharadvajasana 1', 'mermaid twist', 'side sitting twist'],
  difficulty: 'intermediate',
  family: 'seated',
  bodyAreas: ['back', 'hips', 'shoulders'],
  twoSided: true,
  imageDescription:
    'A person sits with both legs folded to one side and twists the other way, one hand on the opposite knee and the other on the mat behind.',
  steps: [
    'Sit with your knees bent, and swing both feet round beside your left hip.',
    'Let your knees settle, and let your left hip sink towards the floor.',
    'Put your left hand on your right knee, and your right hand on the mat behind you.',
    'Breathe in and sit tall. Breathe out and turn your chest to the right.',
    'Look towards your right shoulder, and breathe evenly.',
    'To come out, turn back to the front and bring your legs forward.',
  ],
  cue: 'Keep your left hip heavy as you turn to the right.',
  benefits: ['Trains the spine to turn.', 'Stretches the hips and the front of the shoulder.'],
  mistakes: [
    'Tipping sideways instead of sitting upright.',
    'Sitting on the feet, or leading with the chin.',
  ],
  easier: {
    text: 'Put a folded blanket under your right buttock, or do the twist on a chair.',
    poseId: 'chair-twist',
  },
  startsFrom: 'staff',
  counterPose: 'staff',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['deep-twist', 'knee-folded', 'deep-hip-bend', 'neck-turned-or-tipped'],
  advice: {
    hip: 'Do the twist on a chair, with your feet flat and your knees apart.',
  },
  cautions: [
    {
      condition: 'knee',
      level: 'avoid',
      advice: 'Do the twist on a chair with your feet flat instead.',
    },
    {
      condition: 'pregnancy',
      level: 'modify',
      advice: 'Sit on a blanket and turn only your upper back, without pulling.',
    },
    {
      condition: 'ankle',
      level: 'modify',
      advice: 'Sit on a folded blanket, and pad your ankles with a towel.',
    },
  ],
  posture: {
    camera: { turn: -4, tilt: 18 },
    range: 'advanced',
    spine: { twist: -48 },
    head: { twist: -40 },
    rightLeg: { upper: 'forward 8 out 5 down', lower: 'back 60 in', point: 60 },
    leftLeg: { upper: 'forward 4 in 3 up', lower: 'back 42 out 8 down', sole: 'up', point: 65 },
    rightArm: { upper: 'down 20 back 22 out', fingers: 'back 60 out' },
    leftArm: {
      upper: 'down 25 right 25 forward',
      lower: 'down 55 right 20 forward',
      palm: 'down 20 left',
      hand: 'relaxed',
    },
    mat: ['right buttock', 'right knee', 'foot', 'right palm'],
    facts: [
      { touch: 'left palm', to: 'right thigh' },
      { aim: 'trunk', along: 'up' },
    ],
  },
} satisfies PoseSource;
