import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'goddess',
  nameEnglish: 'Goddess',
  nameSanskrit: 'Utkata Konasana',
  aliases: ['goddess squat', 'horse stance', 'fierce angle', 'wide squat', 'temple pose'],
  difficulty: 'beginner',
  family: 'standing',
  bodyAreas: ['thighs', 'hips', 'shoulders'],
  twoSided: false,
  imageDescription:
    'A person stands in a wide half squat with knees and toes turned out, and arms lifted to the sides with the elbows bent and fingers pointing up.',
  steps: [
    'Face the long edge of your mat and step your feet wide apart.',
    'Turn your toes out towards the corners of the mat.',
    'Breathe out, bend your knees the way your toes point and lower your hips, no further than knee height.',
    'Lift your elbows out to shoulder height, with your fingers up and your palms facing forward.',
    'Keep your body upright and breathe steadily.',
    'Breathe in to straighten your legs, then lower your arms and step your feet together.',
  ],
  cue: 'Knees over your ankles, back tall.',
  benefits: [
    'Strengthens the thighs, buttocks and upper back.',
    'Stretches the inner thighs and the chest.',
  ],
  mistakes: [
    'Turning the feet out further than the knees can follow.',
    'Tipping forward and sticking the tailbone out.',
  ],
  easier: {
    text: 'Bend your knees only a little and rest your hands on your thighs, or sit on the front of a chair with your knees wide.',
    poseId: 'five-pointed-star',
  },
  startsFrom: 'five-pointed-star',
  counterPose: 'five-pointed-star',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['loaded-knee-bend'],
  cautions: [
    {
      condition: 'hip',
      level: 'modify',
      advice: 'Take a narrower stance, turn your toes out less and stay high.',
    },
    { condition: 'shoulder', level: 'modify', advice: 'Rest your hands on your thighs.' },
  ],
  posture: {
    camera: { turn: -5, tilt: 8 },
    pelvis: { up: 'up 8 forward', front: 'forward' },
    spine: { bend: -8 },
    arms: { upper: 'out', lower: 'up', palm: 'forward', hand: 'spread' },
    legs: { upper: 'out 32 forward 20 down', lower: 'down', toes: 'forward 52 out' },
    mat: ['sole'],
    facts: [
      { stack: 'knee', over: 'ankle' },
      { bend: 'elbow', degrees: 90 },
    ],
  },
} satisfies PoseSource;
