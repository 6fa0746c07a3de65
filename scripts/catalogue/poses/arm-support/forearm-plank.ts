import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'forearm-plank',
  nameEnglish: 'Forearm Plank',
  nameSanskrit: 'Makara Adho Mukha Svanasana',
  aliases: ['dolphin plank', 'elbow plank', 'plank on elbows'],
  difficulty: 'beginner',
  family: 'arm-support',
  bodyAreas: ['core', 'shoulders', 'thighs'],
  twoSided: false,
  imageDescription:
    'A person balances on forearms and toes, with elbows under shoulders and their body in one line from head to heels.',
  steps: [
    'From your hands and knees, lower your forearms to the mat, parallel and with palms down.',
    'Set your elbows under your shoulders.',
    'Step one foot back and then the other, with your toes tucked and your legs straight.',
    'Firm your belly and thighs, so that you make one line from head to heels.',
    'Press your forearms down, look between your hands and keep breathing.',
    'Lower your knees as you breathe out, or as soon as your hips start to sag.',
  ],
  cue: 'Press your forearms down. One line from head to heels.',
  benefits: [
    'Strengthens the belly, shoulders and thighs.',
    'Builds the strength of Plank with no weight on the wrists.',
  ],
  mistakes: ['Letting the hips sag or poke up.', 'Dropping the head.', 'Holding the breath.'],
  easier: {
    text: 'Rest your knees on a folded blanket, or stand and lean your forearms on a wall.',
  },
  startsFrom: 'table-top',
  counterPose: 'childs-pose',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['weight-on-forearms', 'strong-abdominal-work'],
  advice: {
    pregnancy: 'Stand and lean lightly on your forearms against a wall, breathing freely, instead.',
    hernia: 'Stand and lean lightly on your forearms against a wall, breathing freely, instead.',
    shoulder: 'Kneel on a blanket, or stand and lean your forearms on a wall.',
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
    camera: { turn: -74, tilt: 10 },
    pelvis: { up: 'forward 6 up', front: 'down' },
    head: { gaze: 'down 15 forward' },
    arms: { upper: 'down', lower: 'forward', fingers: 'forward' },
    legs: { upper: 'back 6 down', toes: 'down' },
    mat: ['elbow', 'palm', 'ball of foot'],
    facts: [{ stack: 'shoulder', over: 'elbow' }, { inLine: ['shoulder', 'hip', 'ankle'] }],
  },
} satisfies PoseSource;
