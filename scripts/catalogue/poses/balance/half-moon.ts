import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'half-moon',
  nameEnglish: 'Half Moon',
  nameSanskrit: 'Ardha Chandrasana',
  aliases: ['ardh chandrasana', 'balancing half moon', 'half moon balance'],
  difficulty: 'intermediate',
  family: 'balance',
  bodyAreas: ['hips', 'hamstrings', 'core', 'feet'],
  twoSided: true,
  imageDescription:
    'A person balances on the right leg and right fingertips, chest open to the side, with the left leg level and the left arm pointing straight up.',
  steps: [
    'Step your feet wide apart, turn your right foot out and put your left hand on your hip.',
    'Bend your right knee. Put your right fingertips on the floor, well ahead of your little toe.',
    'Breathe in, lean onto your right foot and lift your left leg to hip height as you straighten the standing leg.',
    'Roll your left hip and chest open, keeping your right knee pointing the way your toes do.',
    'Reach your left arm to the ceiling. Look ahead or at the floor, and breathe evenly.',
    'Bend your right knee, set your left foot down well behind you and come up to stand.',
  ],
  cue: 'Press out through your lifted heel and keep your chest open.',
  benefits: [
    'Strengthens the ankle, thigh and outer hip.',
    'Stretches the back and inside of the standing thigh.',
    'Trains balance.',
  ],
  mistakes: [
    'Letting the standing foot and knee turn inwards.',
    'Leaning heavily on the lower hand.',
    'Letting the lifted leg droop or swing behind you.',
  ],
  easier: {
    text: 'Put your lower hand on a tall block, and keep your top hand on your hip.',
    imageDescription:
      'A person balances on the right leg with the right hand on a tall block, the left leg lifted level and the left hand on the hip.',
    posture: {
      camera: { turn: -5, tilt: 8 },
      range: 'advanced',
      pelvis: { up: 'right 6 up', front: 'forward 25 down' },
      spine: { twist: 20, side: -8 },
      head: { gaze: 'forward' },
      rightArm: { upper: 'down', fingers: 'right' },
      leftArm: { upper: 'left 45 up 15 back', lower: 'down 35 left 15 forward', palm: 'down' },
      rightLeg: { upper: 'down', toes: 'right' },
      leftLeg: { upper: 'left', toes: 'forward' },
      mat: ['right sole'],
      facts: [{ touch: 'left palm', to: 'left waist' }, { level: 'left leg' }],
      props: [{ prop: 'block', under: 'right palm' }],
    },
  },
  startsFrom: 'triangle',
  counterPose: 'standing-forward-bend',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: ['one-leg-balance', 'mild-inversion', 'deep-hip-bend'],
  advice: {
    balance: 'Practise with your back against a wall and your lower hand on the seat of a chair.',
    pregnancy: 'Practise with your back against a wall and your lower hand on the seat of a chair.',
    ankle: 'Practise with your back against a wall and your lower hand on the seat of a chair.',
    glaucoma:
      'Rest your lower hand on the seat of a chair, so that your head stays above your heart.',
    'high-blood-pressure':
      'Rest your lower hand on the seat of a chair, so that your head stays above your heart.',
    heart: 'Rest your lower hand on the seat of a chair, so that your head stays above your heart.',
  },
  cautions: [
    {
      condition: 'knee',
      level: 'modify',
      advice:
        'Keep a small bend in your standing knee, and open your hip less so that the knee does not twist.',
    },
    {
      condition: 'lower-back',
      level: 'modify',
      advice: 'Rest your lower hand on the seat of a chair, and keep your spine straight.',
    },
    {
      condition: 'osteoporosis',
      level: 'modify',
      advice: 'Guard against a fall: keep your back against a wall and your lower hand on a chair.',
    },
  ],
  posture: {
    camera: { turn: -5, tilt: 8 },
    range: 'advanced',
    pelvis: { up: 'right 4 down', front: 'forward 25 down' },
    spine: { twist: 25, side: -8 },
    head: { gaze: 'forward' },
    rightArm: { upper: 'down', fingers: 'down', hand: 'fingertips' },
    leftArm: { upper: 'up', palm: 'forward' },
    rightLeg: { upper: 'down', toes: 'right' },
    leftLeg: { upper: 'left 4 up', toes: 'forward' },
    mat: ['right sole', 'right fingertips'],
    facts: [{ aim: 'left arm', along: 'up' }],
  },
} satisfies PoseSource;
