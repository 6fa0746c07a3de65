import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'chair',
  nameEnglish: 'Chair',
  nameSanskrit: 'Utkatasana',
  aliases: ['fierce pose', 'powerful pose', 'awkward pose', 'half squat'],
  difficulty: 'beginner',
  family: 'standing',
  bodyAreas: ['thighs', 'hips', 'core'],
  twoSided: false,
  imageDescription:
    'A person stands with knees bent and hips back as if sitting, chest tipped forward and arms raised beside their ears.',
  steps: [
    'Stand with your feet parallel and about hip-width apart.',
    'Breathe in and raise your arms beside your ears, palms facing each other.',
    'Breathe out, bend your knees and send your hips back as if to sit on a chair.',
    'Keep your weight towards your heels, and your knees pointing the same way as your toes.',
    'Let your chest tip forward with a long back, and breathe steadily.',
    'Breathe in to straighten your legs, then lower your arms.',
  ],
  cue: 'Sit back into your heels and keep breathing.',
  benefits: [
    'Strengthens the thighs and buttocks.',
    'Works the muscles of the back and shoulders.',
    'Practises the movement of sitting down and standing up.',
  ],
  mistakes: [
    'Letting the knees fall in towards each other.',
    'Lifting the heels, or sticking the tailbone out until the lower back pinches.',
  ],
  easier: {
    text: 'Lean your back against a wall, rest your hands on your thighs and slide down only a little.',
    imageDescription:
      'A person leans their back against a wall with the knees a little bent above the ankles and the hands on the thighs.',
    posture: {
      camera: { turn: -66, tilt: 6 },
      head: { gaze: 'forward' },
      arms: { upper: 'down 8 forward 6 out', lower: 'down 35 forward 10 in', palm: 'back 40 down' },
      legs: { upper: 'down 48 forward', lower: 'down', toes: 'forward' },
      mat: ['sole'],
      facts: [
        { stack: 'knee', over: 'ankle' },
        { touch: 'palm', to: 'thigh', from: 'forward 45 up' },
      ],
      props: [{ prop: 'wall', at: 'back', touching: ['sacrum', 'upper back'] }],
    },
  },
  startsFrom: 'mountain',
  counterPose: 'standing-forward-bend',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['loaded-knee-bend', 'arms-overhead'],
  advice: {
    knee: 'Lean your back on a wall and slide down only a little, keeping your knees above your ankles.',
    shoulder: 'Keep your palms together in front of your chest.',
  },
  posture: {
    camera: { turn: -58, tilt: 6 },
    pelvis: { up: 'up 40 forward', front: 'forward' },
    spine: { bend: -12 },
    head: { gaze: 'forward 12 down' },
    arms: { upper: 'up 26 forward 3 out', palm: 'in' },
    legs: { upper: 'down 58 forward', lower: 'down 27 back', toes: 'forward' },
    mat: ['sole'],
  },
} satisfies PoseSource;
