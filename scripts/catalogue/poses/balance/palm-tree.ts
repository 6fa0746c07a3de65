import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'palm-tree',
  nameEnglish: 'Palm Tree',
  nameSanskrit: 'Talasana',
  aliases: ['tiptoe balance', 'tiptoe mountain', 'heel raise', 'calf raise', 'urdhva tadasana'],
  difficulty: 'beginner',
  family: 'balance',
  bodyAreas: ['feet', 'shoulders', 'whole-body'],
  twoSided: false,
  imageDescription:
    'A person stands high on the balls of both feet with the heels lifted, arms stretched overhead and fingers interlaced, palms up.',
  steps: [
    'Stand with your feet hip-width apart, and fix your eyes on something still.',
    'Interlace your fingers. Breathe in and stretch your arms overhead, turning your palms to the ceiling.',
    'Lift your heels and rise onto the balls of your feet.',
    'Press down behind your big toes, so that your ankles do not roll out. Grow tall and breathe evenly.',
    'Breathe out and lower your heels and arms slowly.',
  ],
  cue: 'Press down through your big toes and grow tall.',
  benefits: [
    'Strengthens the calves, ankles and feet.',
    'Stretches the sides of the body.',
    'Trains balance with both feet down.',
  ],
  mistakes: [
    'Rolling onto the little toes.',
    'Pushing the ribs forward and arching the lower back.',
    'Dropping onto the heels.',
  ],
  easier: {
    text: 'Keep one hand on a wall and lift your heels only a little, or leave them down.',
    poseId: 'upward-salute',
  },
  startsFrom: 'mountain',
  counterPose: 'mountain',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 40,
  mechanics: ['unsteady-stance', 'arms-overhead', 'wrists-bent-back'],
  advice: {
    balance: 'Keep one hand on a wall, and lift your heels only a little.',
    pregnancy: 'Keep one hand on a wall, and lift your heels only a little.',
    shoulder: 'Keep your hands on your hips.',
    wrist: 'Keep your hands apart, with the palms facing each other.',
  },
  cautions: [
    {
      condition: 'ankle',
      level: 'modify',
      advice: 'Hold a wall and lift your heels only a little, or leave them down.',
    },
  ],
  posture: {
    camera: { turn: -56, tilt: 4 },
    head: { gaze: 'forward' },
    arms: {
      upper: 'up 2 out',
      lower: 'up 20 in',
      palm: 'up',
      fingers: 'in',
      hand: 'interlaced',
      shrug: 15,
    },
    legs: { upper: 'down', point: 48 },
    mat: ['ball of foot'],
    facts: [{ lift: 'heel', cm: 10 }, { aim: 'trunk', along: 'up' }, { together: 'hand' }],
  },
} satisfies PoseSource;
