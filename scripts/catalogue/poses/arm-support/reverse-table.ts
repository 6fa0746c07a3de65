import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'reverse-table',
  nameEnglish: 'Reverse Table',
  nameSanskrit: 'Ardha Purvottanasana',
  aliases: ['reverse tabletop', 'upward table', 'crab', 'half upward plank'],
  difficulty: 'beginner',
  family: 'arm-support',
  bodyAreas: ['shoulders', 'chest', 'arms', 'hips'],
  twoSided: false,
  imageDescription:
    'A person faces the ceiling on hands and feet, with arms straight, knees bent over ankles and trunk and thighs lifted like a table top.',
  steps: [
    'Sit with your knees bent and your feet flat, hip-width apart.',
    'Put your hands on the mat behind your hips, shoulder-width apart, with your fingers pointing towards your feet.',
    'Breathe in, press into your hands and feet, and lift your hips towards the height of your knees.',
    'Keep your arms straight and your knees over your ankles.',
    'Look up with your neck in line with your spine, and breathe into your chest.',
    'Breathe out and lower your hips to the mat.',
  ],
  cue: 'Lift your hips and chest. Keep your neck long.',
  benefits: [
    'Stretches the chest and the fronts of the shoulders.',
    'Strengthens the arms, buttocks and backs of the thighs.',
  ],
  mistakes: [
    'Letting the head hang back.',
    'Sinking between the shoulders.',
    'Letting the knees splay apart.',
  ],
  easier: {
    text: 'Leave your hips on the mat, press into your hands and lift only your chest.',
  },
  startsFrom: 'staff',
  counterPose: 'staff',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 45,
  mechanics: ['weight-on-hands', 'neck-turned-or-tipped'],
  advice: {
    wrist:
      'Turn your fingers out to the sides, leave your hips on the mat and lift only your chest.',
    shoulder:
      'Turn your fingers out to the sides, leave your hips on the mat and lift only your chest.',
    neck: 'Keep your chin a little tucked and look towards your knees.',
  },
  cautions: [
    {
      condition: 'knee',
      level: 'modify',
      advice: 'Move your feet further from your hips, and lift only part way.',
    },
    {
      condition: 'pregnancy',
      level: 'modify',
      advice: 'Leave your hips on the mat and lift only your chest.',
    },
    {
      condition: 'hernia',
      level: 'modify',
      advice: 'Leave your hips on the mat and lift only your chest.',
    },
    {
      condition: 'high-blood-pressure',
      level: 'modify',
      advice: 'Stay for only a few breaths, and never hold your breath.',
    },
    {
      condition: 'heart',
      level: 'modify',
      advice: 'Stay for only a few breaths, and never hold your breath.',
    },
  ],
  posture: {
    camera: { turn: -102, tilt: 10 },
    range: 'advanced',
    pelvis: { up: 'back 3 up', front: 'up' },
    head: { gaze: 'up' },
    arms: { upper: 'down 6 out', fingers: 'forward', reach: 10 },
    legs: { upper: 'forward 3 down', lower: 'down', toes: 'forward' },
    mat: ['palm', 'sole'],
    facts: [
      { stack: 'knee', over: 'ankle' },
      { inLine: ['shoulder', 'hip', 'knee'] },
      { stack: 'shoulder', over: 'wrist' },
    ],
  },
} satisfies PoseSource;
