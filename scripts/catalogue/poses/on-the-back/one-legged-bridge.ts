import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'one-legged-bridge',
  nameEnglish: 'One-Legged Bridge',
  nameSanskrit: 'Eka Pada Setu Bandha Sarvangasana',
  aliases: ['single leg bridge', 'one leg bridge', 'eka pada setu bandhasana'],
  difficulty: 'intermediate',
  family: 'on-the-back',
  bodyAreas: ['hips', 'hamstrings', 'back', 'core'],
  twoSided: true,
  imageDescription:
    'A person holds their hips high on the shoulders and the left foot, with the right leg straight up and arms on the mat.',
  steps: [
    'Lie on your back with your heels under your bent knees and your arms by your sides, palms down.',
    'Breathe in and lift your hips.',
    'Press into your left foot, draw your right knee in, then straighten that leg towards the ceiling.',
    'Keep your hips level and your head still, and breathe evenly.',
    'Put your right foot down, then lower your back slowly to the mat.',
  ],
  cue: 'Press into your left heel and keep your hips level.',
  benefits: [
    'Strengthens the buttock and the back of the thigh, one side at a time.',
    'Trains you to hold your pelvis steady.',
  ],
  mistakes: ['Letting the hip of the raised leg sag.', 'Turning the head to look at the leg.'],
  easier: { text: 'Keep both feet down, and lift just one heel.', poseId: 'bridge' },
  startsFrom: 'bridge',
  counterPose: 'knees-to-chest',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 45,
  mechanics: ['lying-on-back', 'gentle-backbend', 'neck-bent-hard', 'mild-inversion'],
  advice: {
    neck: 'Keep both feet down and your hips low, so that your neck carries no weight.',
    osteoporosis: 'Keep both feet down and your hips low, so that your neck carries no weight.',
    'lower-back': 'Keep both feet down, and lift only to a straight line from shoulders to knees.',
  },
  cautions: [
    {
      condition: 'knee',
      level: 'modify',
      advice: 'Keep both feet down, and move them further from your hips.',
    },
  ],
  posture: {
    camera: { turn: -80, tilt: 12 },
    pelvis: { up: 'back 22 down', front: 'up' },
    spine: { bend: -18 },
    head: { bend: 42, gaze: 'up' },
    arms: { upper: 'forward 7 out 4 down', fingers: 'forward' },
    leftLeg: { upper: 'forward 12 up', lower: 'down', toes: 'forward' },
    rightLeg: { upper: 'up 5 forward', point: 35 },
    mat: ['left sole', 'shoulders', 'back of head', 'palm'],
    facts: [{ stack: 'left knee', over: 'left ankle' }, { level: 'hip line' }],
  },
} satisfies PoseSource;
