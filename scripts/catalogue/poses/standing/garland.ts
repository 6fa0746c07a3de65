import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'garland',
  nameEnglish: 'Garland',
  nameSanskrit: 'Malasana',
  aliases: ['yogi squat', 'yoga squat', 'deep squat', 'malasana i', 'malasan'],
  difficulty: 'beginner',
  family: 'standing',
  bodyAreas: ['hips', 'feet', 'thighs'],
  twoSided: false,
  imageDescription:
    'A person squats low with heels down and knees wide, elbows inside the knees and palms together in front of the chest.',
  steps: [
    'Stand with your feet a little wider than your hips and your toes turned out.',
    'Breathe out, bend your knees the way your toes point and lower your hips towards the floor.',
    'Keep your heels down, or put a rolled blanket under them.',
    'Bring your elbows inside your knees and press your palms together.',
    'Lift your chest and breathe slowly into your belly and back.',
    'Put your hands on the mat, lift your hips and rise slowly to standing.',
  ],
  cue: 'Hips heavy, chest lifted, knees wide.',
  benefits: [
    'Stretches the ankles, inner thighs and buttocks.',
    'Practises getting down to the floor and up again.',
  ],
  mistakes: ['Letting the knees and arches fall in.', 'Forcing the heels down, or bouncing.'],
  easier: {
    text: 'Sit on a tall block, so that it takes your weight off your knees and ankles.',
    imageDescription:
      'A person squats with their seat on a tall block, knees wide and palms together in front of the chest.',
    posture: {
      camera: { turn: -20, tilt: 8 },
      pelvis: { up: 'up 15 forward', front: 'forward' },
      spine: { bend: 8 },
      head: { gaze: 'forward' },
      arms: {
        upper: 'down 32 forward 25 out',
        lower: 'in 15 forward 12 up',
        palm: 'in',
        fingers: 'up 15 forward',
      },
      legs: { upper: 'forward 36 out 18 up', lower: 'down 18 back 8 in', toes: 'forward 32 out' },
      mat: ['sole'],
      facts: [{ together: 'palm' }],
      props: [{ prop: 'block', under: 'seat', height: 'high' }],
    },
  },
  startsFrom: 'mountain',
  counterPose: 'standing-forward-bend',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 90,
  mechanics: ['deep-knee-bend', 'deep-hip-bend', 'wrists-bent-back'],
  advice: {
    knee: 'Sit on a chair with your knees wide and lean forward a little instead.',
    ankle: 'Put a rolled blanket under your heels and sit on a block.',
  },
  cautions: [
    {
      condition: 'balance',
      level: 'modify',
      advice: 'Hold a sturdy support as you go down and come up.',
    },
    {
      condition: 'pregnancy',
      level: 'modify',
      advice:
        'Sit on blocks with your back near a wall. Leave it out if you have pelvic pain or have been told not to squat.',
    },
    {
      condition: 'hernia',
      level: 'modify',
      advice: 'Sit on a block or a low stool, and do not strain or hold your breath.',
    },
  ],
  posture: {
    camera: { turn: -20, tilt: 8 },
    pelvis: { up: 'up 18 forward', front: 'forward' },
    spine: { bend: 8 },
    head: { gaze: 'forward' },
    arms: {
      upper: 'down 32 forward 25 out',
      lower: 'in 15 forward 12 up',
      palm: 'in',
      fingers: 'up 15 forward',
    },
    legs: { upper: 'forward 38 out 28 up', lower: 'down 28 back 15 in', toes: 'forward 32 out' },
    mat: ['sole'],
    facts: [{ together: 'palm' }, { touch: 'elbow', to: 'inner knee' }],
  },
} satisfies PoseSource;
