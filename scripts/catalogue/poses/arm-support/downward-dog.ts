import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'downward-dog',
  nameEnglish: 'Downward-Facing Dog',
  nameSanskrit: 'Adho Mukha Svanasana',
  aliases: ['down dog', 'downward dog', 'downdog', 'adho mukha shvanasana'],
  difficulty: 'beginner',
  family: 'arm-support',
  bodyAreas: ['shoulders', 'hamstrings', 'back', 'arms'],
  twoSided: false,
  imageDescription:
    'A person makes an upside-down V on hands and feet, with hips high, back long and head between their arms.',
  steps: [
    'Start on your hands and knees, with your hands shoulder-width apart and a little ahead of your shoulders.',
    'Spread your fingers and tuck your toes under.',
    'Breathe out, lift your knees and send your hips up and back.',
    'Push the mat away until your arms and back make one line, with your ears between your arms.',
    'Let your heels sink and your legs straighten only as far as your back stays long. Breathe slowly.',
    'Breathe out and lower your knees to the mat.',
  ],
  cue: 'Hips up and back. Bend your knees as much as you need.',
  benefits: [
    'Stretches the calves, the backs of the thighs and the shoulders.',
    'Strengthens the arms and upper back.',
  ],
  mistakes: [
    'Rounding the back to get the heels down.',
    'Letting all the weight fall on the heels of the hands.',
    'Shifting the shoulders forward over the wrists.',
  ],
  easier: {
    text: 'Put your hands on the seat of a chair that cannot slide. Walk back until your back is long, and keep your knees a little bent. A wall is easier still.',
    poseId: 'wall-dog',
    imageDescription:
      'A person folds at the hips with hands on a chair seat, arms and back in one long line and knees a little bent.',
    posture: {
      camera: { turn: -82, tilt: 8 },
      pelvis: { up: 'forward 18 down', front: 'down 18 back' },
      arms: { upper: 'forward 22 down', fingers: 'forward' },
      legs: { upper: 'down 10 forward', lower: 'down 18 back', toes: 'forward' },
      mat: ['sole'],
      facts: [{ bend: 'knee', degrees: 28 }, { inLine: ['wrist', 'shoulder', 'hip'] }],
      props: [
        { prop: 'chair', facing: 'back', seat: ['palm'], shift: { cm: 8, toward: 'forward' } },
      ],
    },
  },
  startsFrom: 'table-top',
  counterPose: 'childs-pose',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 90,
  mechanics: ['head-below-heart', 'weight-on-hands', 'arms-overhead'],
  advice: {
    glaucoma:
      'Press your hands on a wall at chest height and walk back, keeping your head above your heart, instead.',
    'high-blood-pressure':
      'Put your hands on a wall or the back of a chair, so that your head stays level with your heart.',
    heart:
      'Put your hands on a wall or the back of a chair, so that your head stays level with your heart.',
    wrist: 'Put your hands on a wall, or rest on your forearms.',
    shoulder: 'Put your hands on a wall, only as high as your shoulder allows.',
  },
  cautions: [
    {
      condition: 'pregnancy',
      level: 'modify',
      advice: 'Take your feet wider and stay for only a few breaths, or put your hands on a chair.',
    },
  ],
  posture: {
    camera: { turn: -78, tilt: 10 },
    pelvis: { up: 'forward 45 down', front: 'down 45 back' },
    arms: { upper: 'forward 42 down 3 out', fingers: 'forward' },
    legs: { upper: 'down 36 back', toes: 'forward' },
    mat: ['palm', 'sole'],
    facts: [{ inLine: ['wrist', 'shoulder', 'hip'] }],
  },
} satisfies PoseSource;
