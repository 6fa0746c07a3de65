import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'plank',
  nameEnglish: 'Plank',
  nameSanskrit: 'Phalakasana',
  aliases: ['high plank', 'kumbhakasana', 'top of a push up', 'press up position'],
  difficulty: 'beginner',
  family: 'arm-support',
  bodyAreas: ['core', 'arms', 'shoulders'],
  twoSided: false,
  imageDescription:
    'A person balances on hands and toes with straight arms, their body in one line from head to heels.',
  steps: [
    'Start on your hands and knees, with your wrists under your shoulders and your fingers spread.',
    'Step one foot back and then the other, with your toes tucked under and your legs straight.',
    'Firm your belly and thighs, so that you make one line from head to heels.',
    'Push the mat away, and look down just ahead of your hands.',
    'Keep breathing, in short steady breaths if you need to.',
    'Lower your knees as you breathe out, or as soon as your hips start to sag.',
  ],
  cue: 'One long line from head to heels. Keep breathing.',
  benefits: [
    'Strengthens the belly, shoulders and arms.',
    'Trains the trunk to hold the spine steady.',
  ],
  mistakes: [
    'Letting the hips sag or poke up.',
    'Sinking between the shoulder blades.',
    'Holding the breath.',
  ],
  easier: {
    text: 'Put your hands on the seat of a chair that cannot slide, and walk back until you make one line from head to heels. A wall is easier still.',
    poseId: 'wall-plank',
    imageDescription:
      'A person leans on a chair seat with straight arms, their body in one sloping line from head to heels.',
    posture: {
      camera: { turn: -80, tilt: 8 },
      pelvis: { up: 'forward 38 up', front: 'down 38 forward' },
      head: { gaze: 'down 45 forward' },
      arms: { upper: 'down 12 forward', fingers: 'forward' },
      legs: { upper: 'back 38 down', toes: 'down 35 forward' },
      mat: ['ball of foot'],
      facts: [{ inLine: ['shoulder', 'hip', 'ankle'] }],
      props: [
        { prop: 'chair', facing: 'back', seat: ['palm'], shift: { cm: 8, toward: 'forward' } },
      ],
    },
  },
  startsFrom: 'table-top',
  counterPose: 'childs-pose',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['weight-on-hands', 'strong-abdominal-work'],
  advice: {
    wrist: 'Rest on your forearms, with your elbows under your shoulders.',
    shoulder: 'Kneel on a blanket, or stand and lean on your hands against a wall.',
    pregnancy: 'Stand and lean lightly on your hands against a wall, breathing freely, instead.',
    hernia: 'Stand and lean lightly on your hands against a wall, breathing freely, instead.',
  },
  cautions: [
    {
      condition: 'lower-back',
      level: 'modify',
      advice: 'Kneel on a blanket or lean on a wall, and stop before your hips sag.',
    },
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
  ],
  posture: {
    camera: { turn: -74, tilt: 10 },
    pelvis: { up: 'forward 17 up', front: 'down' },
    head: { gaze: 'down 22 forward' },
    arms: { upper: 'down', reach: -4, fingers: 'forward' },
    legs: { upper: 'back 17 down', toes: 'down' },
    mat: ['palm', 'ball of foot'],
    facts: [{ stack: 'shoulder', over: 'wrist' }, { inLine: ['shoulder', 'hip', 'ankle'] }],
  },
} satisfies PoseSource;
