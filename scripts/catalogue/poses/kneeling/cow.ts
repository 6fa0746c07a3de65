import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'cow',
  nameEnglish: 'Cow',
  nameSanskrit: 'Bitilasana',
  aliases: ['cat cow', 'cow stretch', 'cow tilt'],
  difficulty: 'beginner',
  family: 'kneeling',
  bodyAreas: ['back', 'chest'],
  twoSided: false,
  imageDescription:
    'A person on hands and knees lets their back dip, with chest and tailbone lifted and eyes looking forward.',
  steps: [
    'Start on your hands and knees, wrists under shoulders and knees under hips.',
    'Breathe in, tip your tailbone up and let your belly dip towards the mat.',
    'Draw your chest forward between your arms, and your shoulders away from your ears.',
    'Look ahead, keeping the back of your neck long.',
    'Take slow breaths into the front of your chest.',
    'Breathe out and come back to a flat back.',
  ],
  cue: 'Let your belly dip and draw your chest forward.',
  benefits: [
    'Gently stretches the chest and belly.',
    'Warms up the spine, especially in turn with Cat.',
  ],
  mistakes: ['Throwing the head back.', 'Sinking between the shoulders, or bending the elbows.'],
  easier: {
    text: 'Sit on a chair with your hands on your knees, and lift your chest as you breathe in.',
  },
  startsFrom: 'table-top',
  counterPose: 'cat',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 45,
  mechanics: ['kneeling', 'weight-on-hands', 'gentle-backbend', 'neck-turned-or-tipped'],
  advice: {
    knee: 'Kneel on a folded blanket, or arch your back while sitting on a chair.',
    wrist: 'Rest on your fists, or arch your back while sitting on a chair.',
    neck: 'Keep looking at the mat.',
  },
  cautions: [
    {
      condition: 'pregnancy',
      level: 'modify',
      advice: 'Keep your lower back nearly flat, and lift only your chest.',
    },
  ],
  posture: {
    camera: { turn: -80, tilt: 8 },
    pelvis: { up: 'forward 22 down', front: 'down' },
    spine: { bend: -54 },
    head: { gaze: 'forward 10 down' },
    arms: { upper: 'down', fingers: 'forward' },
    legs: { upper: 'down', lower: 'back' },
    mat: ['palm', 'shin'],
    facts: [
      { stack: 'shoulder', over: 'wrist' },
      { stack: 'hip', over: 'knee' },
    ],
  },
} satisfies PoseSource;
