import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'warrior-1',
  nameEnglish: 'Warrior I',
  nameSanskrit: 'Virabhadrasana I',
  aliases: ['warrior 1', 'warrior one', 'first warrior', 'virabhadrasana 1', 'virabhadrasana a'],
  difficulty: 'beginner',
  family: 'standing',
  bodyAreas: ['thighs', 'hips', 'shoulders'],
  twoSided: true,
  imageDescription:
    'A person lunges with the right knee bent in front and the left leg straight behind, heel down, chest facing forward and arms overhead.',
  steps: [
    'Stand at the front of your mat with your feet hip-width apart.',
    'Take a long step back with your left foot. Put the heel down, with the toes turned out about 45 degrees.',
    'Turn your chest to face forward, and bend your right knee until it is above your ankle.',
    'Breathe in and raise your arms overhead, palms facing each other.',
    'Press your left heel down, keep that leg straight and breathe steadily.',
    'Breathe out, lower your arms and step your left foot forward.',
  ],
  cue: 'Press your back heel down and reach up.',
  benefits: [
    'Strengthens the thighs and buttocks.',
    'Stretches the calf and the front of the hip of the back leg.',
    'Builds stamina in the shoulders.',
  ],
  mistakes: [
    'Lining the feet up as if on a tightrope, which makes you wobble.',
    'Forcing the hips square, which twists the back knee.',
    'Arching the lower back to lift the arms.',
  ],
  easier: {
    text: 'Hold the back of a sturdy chair, take a shorter step and bend your front knee less.',
    imageDescription:
      'A person stands upright in a short lunge, right knee a little bent and left heel down, with both hands on the back of a chair.',
    posture: {
      camera: { turn: -76, tilt: 8 },
      pelvis: { up: 'up 12 forward', front: 'forward 10 left' },
      spine: { bend: -6, twist: -10 },
      head: { gaze: 'forward' },
      arms: {
        upper: 'down 34 forward 4 in',
        lower: 'down 52 forward 8 in',
        palm: 'down',
        fingers: 'forward',
        hand: 'relaxed',
      },
      rightLeg: { upper: 'down 36 forward', lower: 'down', toes: 'forward' },
      leftLeg: { upper: 'down 27 back', toes: 'forward 40 left' },
      mat: ['sole'],
      facts: [{ stack: 'right knee', over: 'right ankle' }],
      props: [{ prop: 'chair', facing: 'forward', backrest: ['palm'] }],
    },
  },
  startsFrom: 'mountain',
  counterPose: 'standing-forward-bend',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['loaded-knee-bend', 'arms-overhead', 'unsteady-stance'],
  advice: {
    knee: 'Shorten your step and bend your front knee only a little. Lift your back heel if that knee feels twisted.',
    shoulder: 'Keep your hands on your hips.',
    balance:
      'Keep your feet at least hip-width apart from side to side, and hold the back of a sturdy chair.',
    pregnancy:
      'Keep your feet at least hip-width apart from side to side, and hold the back of a sturdy chair.',
  },
  posture: {
    camera: { turn: -68, tilt: 8 },
    pelvis: { up: 'up 15 forward', front: 'forward 14 left' },
    spine: { bend: -20, twist: -14 },
    head: { gaze: 'forward 8 up' },
    arms: { upper: 'up 3 out', palm: 'in' },
    rightLeg: { upper: 'forward 16 down', lower: 'down', toes: 'forward' },
    leftLeg: { upper: 'down 49 back', toes: 'forward 45 left' },
    mat: ['sole'],
    facts: [{ stack: 'right knee', over: 'right ankle' }],
  },
} satisfies PoseSource;
