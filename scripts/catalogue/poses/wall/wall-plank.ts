import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'wall-plank',
  nameEnglish: 'Wall Plank',
  nameSanskrit: 'Wall Phalakasana',
  aliases: ['standing plank', 'plank at the wall', 'incline plank', 'wall push-up hold'],
  difficulty: 'beginner',
  family: 'wall',
  bodyAreas: ['core', 'arms', 'shoulders'],
  twoSided: false,
  imageDescription:
    'A person leans towards a wall on straight arms, heels lifted and both feet well behind, with the body in one sloping line from head to heels.',
  steps: [
    'Face a wall and put your palms on it at chest height, shoulder-width apart.',
    'Walk both feet back until you lean on straight arms. Let your heels lift.',
    'Firm your belly and buttocks, so that your body makes one line from head to heels.',
    'Press the wall away, keep your shoulders low and breathe steadily.',
    'Walk your feet in and stand upright.',
  ],
  cue: 'One line from head to heels. Press the wall away.',
  benefits: [
    'Works the arms, shoulders and belly lightly.',
    'Teaches Plank without getting down on the floor.',
  ],
  mistakes: [
    'Letting the hips sag towards the wall, or stick out behind.',
    'Standing in socks on a slippery floor.',
    'Holding the breath.',
  ],
  easier: {
    text: 'Stand closer to the wall with your heels down, so that less weight falls on your arms.',
  },
  startsFrom: 'mountain',
  counterPose: 'wall-dog',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['weight-on-hands'],
  advice: {
    wrist: 'Lean on your forearms instead of your hands.',
    shoulder: 'Stand closer to the wall, with your hands a little lower.',
  },
  posture: {
    camera: { turn: -102, tilt: 8 },
    pelvis: { up: 'up 26 forward', front: 'forward' },
    arms: { upper: 'forward 8 down', palm: 'forward', fingers: 'up' },
    legs: { upper: 'down 26 back', point: 0 },
    mat: ['ball of foot'],
    facts: [{ inLine: ['shoulder', 'hip', 'ankle'] }],
    props: [{ prop: 'wall', at: 'forward', touching: ['palm'] }],
  },
} satisfies PoseSource;
