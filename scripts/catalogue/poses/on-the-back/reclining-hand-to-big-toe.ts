import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'reclining-hand-to-big-toe',
  nameEnglish: 'Reclining Hand to Big Toe',
  nameSanskrit: 'Supta Padangusthasana',
  aliases: [
    'supta hasta padangusthasana',
    'supta padangustasana',
    'supt padangusthasana',
    'lying hamstring stretch',
    'reclined big toe',
    'strap stretch',
  ],
  difficulty: 'beginner',
  family: 'on-the-back',
  bodyAreas: ['hamstrings', 'hips'],
  twoSided: true,
  imageDescription:
    'A person lies on their back with the left leg along the mat and the right leg raised straight, holding its big toe with the right hand.',
  steps: [
    'Lie on your back and bring your right knee towards your chest.',
    'Loop a strap round your right foot or, if it is in easy reach, hook two fingers of your right hand round the big toe.',
    'Breathe out and press your right heel up, until you feel a stretch behind the thigh.',
    'Keep your left leg long, and your left arm, head and hips on the mat.',
    'Breathe slowly, and keep a bend in the raised knee if you need it.',
    'Bend your right knee, let go and lower your foot.',
  ],
  cue: 'Press your right heel up and keep your head down.',
  benefits: ['Stretches the back of the thigh and the calf while the floor supports your back.'],
  mistakes: [
    'Lifting the head and shoulders to reach the toe.',
    'Pulling until the back of the knee hurts or the foot tingles.',
  ],
  easier: {
    text: 'Loop a strap round your right foot and hold it in both hands. Bend your left knee and keep that foot flat.',
    imageDescription:
      'A person lies on their back with the left knee bent, holding a strap looped round the foot of the raised right leg.',
    posture: {
      camera: { turn: -72, tilt: 14 },
      pelvis: { up: 'back', front: 'up' },
      arms: { palm: 'in', hand: 'fist' },
      rightArm: { upper: 'forward 35 up', lower: 'up 30 forward 8 in' },
      leftArm: { upper: 'forward 40 up 10 in', lower: 'up 30 forward 30 in' },
      rightLeg: { upper: 'up 15 forward', point: 0 },
      leftLeg: { upper: 'forward 48 up', lower: 'down 32 forward', toes: 'forward' },
      mat: ['sacrum', 'upper back', 'back of head', 'left sole'],
      props: [
        {
          prop: 'strap',
          through: [
            'right palm',
            'right outer foot',
            'right sole',
            'right inner foot',
            'left palm',
          ],
        },
      ],
    },
  },
  startsFrom: 'one-knee-to-chest',
  counterPose: 'knees-to-chest',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 120,
  mechanics: ['lying-on-back', 'deep-hip-bend'],
  cautions: [
    {
      condition: 'lower-back',
      level: 'modify',
      advice:
        'Use a strap and keep your other knee bent. Lower the leg if pain or tingling runs down it.',
    },
  ],
  posture: {
    camera: { turn: -80, tilt: 14 },
    pelvis: { up: 'back 8 down', front: 'up' },
    spine: { bend: 10 },
    head: { gaze: 'up' },
    leftArm: { upper: 'forward 10 out 8 down', lower: 'forward 10 out 2 down', fingers: 'forward' },
    rightArm: { upper: 'up 8 forward', hand: 'toeHold', palm: 'in', reach: 20 },
    rightLeg: { upper: 'up 35 back', point: -10 },
    leftLeg: { upper: 'forward 4 down', kneecap: 'up', point: 15 },
    mat: ['sacrum', 'upper back', 'back of head', 'left heel', 'left palm'],
    facts: [{ touch: 'right hand', to: 'right big toe' }],
  },
} satisfies PoseSource;
