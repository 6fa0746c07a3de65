import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'wall-chest-stretch',
  nameEnglish: 'Wall Chest Stretch',
  nameSanskrit: 'Wall Eka Bhuja Swastikasana',
  aliases: [
    'pec stretch',
    'chest stretch',
    'wall shoulder stretch',
    'doorway stretch',
    'wall chest opener',
  ],
  difficulty: 'beginner',
  family: 'wall',
  bodyAreas: ['chest', 'shoulders', 'arms'],
  twoSided: true,
  imageDescription:
    'A person stands beside a wall with the right palm on it behind the shoulder, arm long, and the chest and head turned away.',
  steps: [
    'Stand with your right side to a wall, about half a step away.',
    'Rest your right palm on the wall behind you, just below shoulder height, fingers pointing back.',
    'Keep your elbow soft and your right shoulder low.',
    'Turn your feet and chest slowly to the left, until you feel a mild stretch across your chest.',
    'Breathe slowly. If your fingers tingle, lower your hand and turn less.',
    'Turn back towards the wall and let your arm slide down.',
  ],
  cue: 'Shoulder low, chest wide. Keep the stretch mild.',
  benefits: [
    'Stretches the chest, the front of the shoulder and the upper arm.',
    'Eases the stiffness of sitting hunched.',
  ],
  mistakes: [
    'Letting the shoulder roll forward or rise.',
    'Twisting the lower back instead of moving the feet.',
    'Staying on when the hand tingles.',
  ],
  easier: { text: 'Put your hand at waist height, bend your elbow and turn away only a little.' },
  startsFrom: 'mountain',
  counterPose: 'mountain',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: [],
  cautions: [
    {
      condition: 'shoulder',
      level: 'modify',
      advice:
        'Keep your hand at waist height and turn only a little. Leave this out if your shoulder has ever dislocated.',
    },
  ],
  posture: {
    camera: { turn: 140, tilt: 12 },
    pelvis: { up: 'up', front: 'forward 30 left' },
    spine: { twist: 14 },
    head: { twist: 35 },
    rightArm: {
      upper: 'back 40 right 9 down',
      lower: 'back 36 right',
      palm: 'right',
      fingers: 'back',
      reach: -12,
    },
    leftArm: { upper: 'down 8 out' },
    legs: { upper: 'down', toes: 'forward 30 left' },
    mat: ['sole'],
    facts: [
      { aim: 'trunk', along: 'up' },
      { place: 'right wrist', cm: 5, toward: 'down', of: 'right shoulder' },
    ],
    props: [{ prop: 'wall', at: 'right', touching: ['right palm'] }],
  },
} satisfies PoseSource;
