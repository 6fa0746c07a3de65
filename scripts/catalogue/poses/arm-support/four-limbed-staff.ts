import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'four-limbed-staff',
  nameEnglish: 'Four-Limbed Staff',
  nameSanskrit: 'Chaturanga Dandasana',
  aliases: ['chaturanga', 'chatarunga', 'low plank', 'yoga push up', 'half press up'],
  difficulty: 'intermediate',
  family: 'arm-support',
  bodyAreas: ['arms', 'shoulders', 'core', 'chest'],
  twoSided: false,
  imageDescription:
    'A person hovers just above the mat on hands and toes, body in one line and elbows bent square beside their ribs.',
  steps: [
    'Start in Plank, with your belly and thighs firm.',
    'Shift forward on your toes until your shoulders are ahead of your wrists.',
    'Breathe out and bend your elbows straight back, lowering your body in one piece.',
    'Stop when your shoulders are level with your elbows. Look just ahead of your hands and keep breathing.',
    'Put your knees down and lower yourself to the mat.',
  ],
  cue: 'Elbows in, shoulders no lower than your elbows.',
  benefits: [
    'Strengthens the arms, chest and shoulders.',
    'Trains the belly and back to hold the body straight.',
  ],
  mistakes: [
    'Dipping the shoulders below the elbows.',
    'Letting the elbows flare out.',
    'Letting the hips sag.',
  ],
  easier: {
    text: 'Rest your knees on a folded blanket and bend your elbows only a little, or stay in Plank.',
    poseId: 'plank',
  },
  startsFrom: 'plank',
  counterPose: 'childs-pose',
  defaultHoldSec: 10,
  suggestedMaxHoldSec: 20,
  mechanics: ['full-weight-on-hands', 'strong-abdominal-work'],
  advice: {
    pregnancy: 'Stand and lean lightly on your hands against a wall, breathing freely, instead.',
    hernia: 'Stand and lean lightly on your hands against a wall, breathing freely, instead.',
  },
  cautions: [
    {
      condition: 'high-blood-pressure',
      level: 'modify',
      advice:
        'Kneel on a blanket or lean on a wall. Keep the hold short, and never hold your breath.',
    },
    {
      condition: 'heart',
      level: 'modify',
      advice:
        'Kneel on a blanket or lean on a wall. Keep the hold short, and never hold your breath.',
    },
    {
      condition: 'lower-back',
      level: 'modify',
      advice: 'Kneel on a blanket or lean on a wall, and stop before your hips sag.',
    },
  ],
  posture: {
    camera: { turn: -80, tilt: 8 },
    pelvis: { up: 'forward 4 up', front: 'down' },
    head: { gaze: 'down 22 forward' },
    arms: { upper: 'back 6 out', lower: 'down', fingers: 'forward' },
    legs: { upper: 'back 4 down', toes: 'down' },
    mat: ['palm', 'ball of foot'],
    facts: [
      { bend: 'elbow', degrees: 90 },
      { level: 'upper arm' },
      { inLine: ['shoulder', 'hip', 'ankle'] },
    ],
  },
} satisfies PoseSource;
