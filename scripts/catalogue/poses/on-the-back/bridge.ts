import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'bridge',
  nameEnglish: 'Bridge',
  nameSanskrit: 'Setu Bandha Sarvangasana',
  aliases: ['setu bandhasana', 'setubandhasana', 'glute bridge', 'half bridge', 'hip lift'],
  difficulty: 'beginner',
  family: 'on-the-back',
  bodyAreas: ['back', 'hips', 'thighs', 'chest'],
  twoSided: false,
  imageDescription:
    'A person lies on their back with knees bent and feet flat, hips lifted high and arms on the mat by their sides.',
  steps: [
    'Lie on your back with your knees bent and your feet flat, hip-width apart.',
    'Walk your heels in until they are under your knees, and rest your arms by your sides, palms down.',
    'Breathe in, press into your feet and lift your hips.',
    'Keep your thighs parallel, and your weight on your feet and shoulders rather than your neck.',
    'Look straight up, keep your head still and breathe into your chest.',
    'Breathe out and lower your back slowly to the mat.',
  ],
  cue: 'Press through your feet and keep your head still.',
  benefits: [
    'Strengthens the buttocks, back and backs of the thighs.',
    'Stretches the chest and the fronts of the hips.',
  ],
  mistakes: [
    'Letting the knees splay apart.',
    'Turning the head while the hips are up.',
    'Pushing so high that the lower back pinches.',
  ],
  easier: {
    text: 'Slide a block under the back of your pelvis, below your waist, and rest your weight on it.',
    imageDescription:
      'A person lies with knees bent and feet flat, the back of the pelvis resting on a low block.',
    posture: {
      camera: { turn: -84, tilt: 8 },
      pelvis: { up: 'back 12 down', front: 'up' },
      spine: { bend: -5 },
      head: { gaze: 'up' },
      arms: { upper: 'forward 25 out 6 down', lower: 'forward 25 out', hand: 'relaxed' },
      legs: { upper: 'forward 32 up', lower: 'down 12 forward', toes: 'forward' },
      mat: ['sole', 'shoulders', 'back of head', 'back of hand'],
      props: [{ prop: 'block', under: 'sacrum', height: 'low', across: true }],
    },
  },
  startsFrom: 'constructive-rest',
  counterPose: 'knees-to-chest',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['lying-on-back', 'gentle-backbend', 'neck-bent-hard', 'mild-inversion'],
  advice: {
    neck: 'Lift your hips only a little, so that your shoulder blades stay on the mat and your neck carries no weight.',
    osteoporosis:
      'Lift your hips only a little, so that your shoulder blades stay on the mat and your neck carries no weight.',
    'lower-back': 'Lift only until your body makes a straight line from shoulders to knees.',
  },
  cautions: [
    {
      condition: 'knee',
      level: 'modify',
      advice: 'Move your feet further from your hips, so that your knees bend less.',
    },
  ],
  posture: {
    camera: { turn: -80, tilt: 12 },
    pelvis: { up: 'back 22 down', front: 'up' },
    spine: { bend: -20 },
    head: { bend: 42, gaze: 'up' },
    arms: { upper: 'forward 7 out 4 down', fingers: 'forward' },
    legs: { upper: 'forward 12 up', lower: 'down', toes: 'forward' },
    mat: ['sole', 'shoulders', 'back of head', 'palm'],
    facts: [{ stack: 'knee', over: 'ankle' }],
  },
} satisfies PoseSource;
