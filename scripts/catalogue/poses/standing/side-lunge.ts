import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'side-lunge',
  nameEnglish: 'Side Lunge',
  nameSanskrit: 'Skandasana',
  aliases: ['side squat', 'lateral lunge', 'half squat side lunge'],
  difficulty: 'intermediate',
  family: 'standing',
  bodyAreas: ['thighs', 'hips', 'hamstrings'],
  twoSided: true,
  imageDescription:
    'A person squats low over the right foot with the left leg straight out to the side, its toes pointing up, and the palms together at the chest.',
  steps: [
    'Face the long edge of your mat and step your feet wide apart.',
    'Turn your toes out a little, lean forward and put your fingertips on the mat.',
    'Breathe out, bend your right knee the way its toes point and lower your hips towards that heel.',
    'Keep your left leg straight, and roll onto its heel so that the toes point up.',
    'Lift your chest, bring your palms together if you feel steady and breathe evenly.',
    'Put your hands down, lift your hips back to the middle and rise slowly.',
  ],
  cue: 'Sit low, lift your chest and keep the long leg active.',
  benefits: [
    'Stretches the inside and back of the straight leg.',
    'Strengthens the bent leg and moves its ankle through a full range.',
  ],
  mistakes: [
    'Letting the bent knee fall inside the foot.',
    'Dropping quickly into the bottom of the squat.',
  ],
  easier: {
    text: 'Bend your knee only halfway, with both feet flat and your hands on blocks.',
    poseId: 'goddess',
  },
  startsFrom: 'wide-legged-forward-bend',
  counterPose: 'mountain',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: ['deep-knee-bend', 'deep-hip-bend', 'unsteady-stance'],
  advice: {
    balance: 'Stay high, with both feet flat and your hands on the seat of a sturdy chair.',
    pregnancy: 'Stay high, with both feet flat and your hands on the seat of a sturdy chair.',
    ankle: 'Stay high, and hold the back of a sturdy chair.',
  },
  cautions: [
    {
      condition: 'wrist',
      level: 'modify',
      advice: 'Rest your hands on your thighs rather than pressing the palms together.',
    },
  ],
  posture: {
    camera: { turn: -5, tilt: 8 },
    pelvis: { up: 'up 25 forward', front: 'forward' },
    spine: { bend: 3 },
    head: { gaze: 'forward' },
    arms: {
      upper: 'down 32 forward 25 out',
      lower: 'in 15 forward 12 up',
      palm: 'in',
      fingers: 'up 15 forward',
    },
    rightLeg: {
      upper: 'forward 45 out 15 up',
      lower: 'down 32 back 25 in',
      toes: 'forward 40 out',
    },
    leftLeg: { upper: 'left 22 forward 18 down', kneecap: 'up', toes: 'up' },
    mat: ['right sole', 'left heel'],
    facts: [{ together: 'palm' }],
  },
} satisfies PoseSource;
