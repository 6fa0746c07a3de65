import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'cat',
  nameEnglish: 'Cat',
  nameSanskrit: 'Marjaryasana',
  aliases: ['cat cow', 'cat stretch', 'angry cat', 'marjariasana', 'bidalasana'],
  difficulty: 'beginner',
  family: 'kneeling',
  bodyAreas: ['back', 'neck'],
  twoSided: false,
  imageDescription:
    'A person on hands and knees rounds their back up towards the ceiling, with head and tailbone dropped.',
  steps: [
    'Start on your hands and knees, wrists under shoulders and knees under hips.',
    'Breathe out, tuck your tailbone under and round your back up towards the ceiling.',
    'Push the mat away to spread your shoulder blades.',
    'Let your head hang, and look towards your thighs.',
    'Take slow breaths into the back of your ribs.',
    'Breathe in and come back to a flat back.',
  ],
  cue: 'Push the floor away and round your back.',
  benefits: [
    'Stretches the muscles of the back and neck.',
    'Warms up the spine, especially in turn with Cow.',
  ],
  mistakes: [
    'Forcing the chin onto the chest.',
    'Rocking the hips back instead of rounding the spine.',
  ],
  easier: {
    text: 'Sit on a chair with your hands on your knees, and round your back as you breathe out.',
  },
  startsFrom: 'table-top',
  counterPose: 'cow',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 45,
  mechanics: ['kneeling', 'weight-on-hands', 'gentle-rounding', 'neck-turned-or-tipped'],
  advice: {
    knee: 'Kneel on a folded blanket, or round your back while sitting on a chair.',
    wrist: 'Rest on your fists, or round your back while sitting on a chair.',
    osteoporosis: 'Tilt only your pelvis, and keep your upper back nearly flat.',
  },
  posture: {
    camera: { turn: -80, tilt: 8 },
    pelvis: { up: 'forward 48 up', front: 'down' },
    spine: { bend: 72 },
    head: { bend: 42 },
    arms: { upper: 'down', fingers: 'forward' },
    legs: { upper: 'down', lower: 'back' },
    mat: ['palm', 'shin'],
    facts: [
      { stack: 'shoulder', over: 'wrist' },
      { stack: 'hip', over: 'knee' },
    ],
  },
} satisfies PoseSource;
