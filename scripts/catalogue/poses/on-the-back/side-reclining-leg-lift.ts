import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'side-reclining-leg-lift',
  nameEnglish: 'Side-Reclining Leg Lift',
  nameSanskrit: 'Anantasana',
  aliases: ['ananthasana', 'sleeping vishnu', 'vishnus couch', 'side lying leg lift'],
  difficulty: 'intermediate',
  family: 'on-the-back',
  bodyAreas: ['hamstrings', 'thighs', 'hips', 'core'],
  twoSided: true,
  imageDescription:
    'A person lies on their left side with the head propped on the left hand, holding the big toe of the straight, raised right leg.',
  steps: [
    'Lie on your left side in one straight line, and prop your head on your left hand.',
    'Bend your right knee towards your shoulder, and hook two fingers of your right hand round the big toe.',
    'Breathe out and straighten your right leg towards the ceiling.',
    'Press out through both heels, keep one hip above the other and breathe evenly.',
    'Bend your right knee, let go and lower your leg.',
  ],
  cue: 'Press through both heels and stay on your side.',
  benefits: [
    'Stretches the back and inside of the raised thigh.',
    'Trains the muscles of the waist to keep you steady.',
  ],
  mistakes: ['Rolling backwards as the leg rises.', 'Letting the lower foot go slack.'],
  easier: {
    text: 'Use a strap round your foot and bend your lower knee, or do the stretch lying on your back.',
    poseId: 'reclining-hand-to-big-toe',
  },
  startsFrom: 'side-lying-rest',
  counterPose: 'knees-to-chest',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['deep-hip-bend', 'neck-turned-or-tipped', 'arms-overhead'],
  advice: {
    neck: 'Rest your head on a pillow instead of propping it on your hand.',
    shoulder:
      'Keep your lower arm in front of you with a pillow under your head, and lift your leg without holding it.',
  },
  cautions: [
    {
      condition: 'pregnancy',
      level: 'modify',
      advice: 'Lie with your back against a wall, and hold your bent knee instead of your toe.',
    },
  ],
  posture: {
    camera: { turn: 0, tilt: 10 },
    range: 'advanced',
    pelvis: { up: 'left', front: 'forward' },
    spine: { side: -22 },
    head: { side: -25 },
    leftArm: { upper: 'left 25 down', lower: 'up 35 right', palm: 'right 40 up', shrug: 20 },
    rightArm: { upper: 'up 10 right', hand: 'toeHold' },
    leftLeg: { upper: 'right 5 down', toes: 'forward' },
    rightLeg: { upper: 'up 22 left 10 forward', kneecap: 'left', point: -5 },
    mat: ['hips', 'left elbow', 'left outer foot'],
    facts: [
      { touch: 'left palm', to: 'head' },
      { touch: 'right hand', to: 'right big toe' },
    ],
  },
} satisfies PoseSource;
