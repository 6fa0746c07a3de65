import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'staff',
  nameEnglish: 'Staff',
  nameSanskrit: 'Dandasana',
  aliases: ['stick pose', 'rod pose', 'long sitting', 'dandasan'],
  difficulty: 'beginner',
  family: 'seated',
  bodyAreas: ['back', 'core', 'hamstrings'],
  twoSided: false,
  imageDescription:
    'A person sits upright with straight legs together in front, toes pointing up and hands on the mat beside their hips.',
  steps: [
    'Sit with your legs together and straight out in front of you.',
    'Rock from side to side until you are on top of your sitting bones.',
    'Rest your hands on the mat beside your hips, fingers pointing forward.',
    'Point your toes at the ceiling and press your thighs down.',
    'Breathe in to lift your chest, and keep that height as you breathe out.',
    'To finish, relax your legs and bend your knees.',
  ],
  cue: 'Press your legs down and sit tall.',
  benefits: [
    'Strengthens the muscles that hold the back upright.',
    'Stretches the backs of the legs.',
  ],
  mistakes: [
    'Rolling back onto the tailbone with a rounded lower back.',
    'Pushing so hard that the heels lift or the shoulders hunch.',
  ],
  easier: {
    text: 'Sit on a folded blanket with your back against a wall, bend your knees a little and rest your hands on your thighs.',
    imageDescription:
      'A person sits on a folded blanket with their back against a wall, knees slightly bent and hands on their thighs.',
    posture: {
      camera: { turn: -62, tilt: 10 },
      arms: { upper: 'down 8 out', lower: 'forward 20 down 8 in', palm: 'down' },
      legs: { upper: 'forward 8 up', lower: 'forward 20 down', toes: 'up 15 forward' },
      mat: ['heel'],
      facts: [
        { touch: 'palm', to: 'front of thigh' },
        { aim: 'trunk', along: 'up' },
      ],
      props: [
        { prop: 'blanket', under: ['seat'], across: true, shift: { cm: 11, toward: 'forward' } },
        { prop: 'wall', at: 'back', touching: ['upper back'] },
      ],
    },
  },
  startsFrom: null,
  counterPose: null,
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 90,
  mechanics: [],
  cautions: [
    {
      condition: 'lower-back',
      level: 'modify',
      advice:
        'Sit on a folded blanket and bend your knees, so that your lower back does not round.',
    },
  ],
  posture: {
    camera: { turn: -66, tilt: 10 },
    arms: { upper: 'down 15 out 7 back', fingers: 'forward', shrug: -3 },
    legs: { upper: 'forward 3 down 2 in', toes: 'up' },
    mat: ['seat', 'heel', 'palm'],
    facts: [{ aim: 'trunk', along: 'up' }],
  },
} satisfies PoseSource;
