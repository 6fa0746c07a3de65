import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'thunderbolt',
  nameEnglish: 'Thunderbolt',
  nameSanskrit: 'Vajrasana',
  aliases: ['diamond pose', 'kneeling pose', 'sitting on heels', 'rock pose', 'vajrasan'],
  difficulty: 'beginner',
  family: 'kneeling',
  bodyAreas: ['thighs', 'feet'],
  twoSided: false,
  imageDescription:
    'A person kneels and sits upright on their heels, with the tops of the feet on the mat and palms resting on the thighs.',
  steps: [
    'Kneel with your knees and feet close together, and the tops of your feet on the mat.',
    'Take some weight on your hands, and slowly sit back onto your heels. Stop if your knees hurt.',
    'Sit tall, and rest your palms on your thighs.',
    'Look ahead, let your shoulders drop and breathe slowly.',
    'To come out, lean forward onto your hands and stretch each leg out behind you.',
  ],
  cue: 'Sit tall on your heels and let your shoulders drop.',
  benefits: [
    'Stretches the fronts of the ankles and thighs.',
    'Gives an upright seat for breathing practice without crossed legs.',
  ],
  mistakes: [
    'Staying on through knee pain or numb feet.',
    'Slumping, or pushing the lower ribs forward.',
  ],
  easier: {
    text: 'Kneel astride a bolster and sit on it, so that your knees bend less and your heels carry no weight.',
    imageDescription:
      'A person kneels astride a bolster and sits upright on it, with a shin on each side and palms on the thighs.',
    posture: {
      camera: { turn: -66, tilt: 10 },
      arms: {
        upper: 'down 5 forward 8 out',
        lower: 'forward 45 down',
        palm: 'down',
        fingers: 'forward 38 down',
      },
      legs: { upper: 'forward 34 down 12 out', lower: 'back' },
      mat: ['shin'],
      facts: [
        { touch: 'palm', to: 'front of thigh' },
        { aim: 'trunk', along: 'up' },
        { apart: 'ankle', cm: 36 },
      ],
      props: [{ prop: 'bolster', under: ['seat'], shift: { cm: 12, toward: 'back' } }],
    },
  },
  startsFrom: 'table-top',
  counterPose: 'table-top',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 120,
  mechanics: ['deep-knee-bend'],
  advice: {
    knee: 'Sit tall on a chair with your feet flat on the floor instead.',
    ankle: 'Put a rolled towel under the fronts of your ankles, and sit on a bolster.',
  },
  posture: {
    camera: { turn: -74, tilt: 10 },
    arms: {
      upper: 'down 5 forward 8 out',
      lower: 'forward 40 down 10 in',
      palm: 'down',
      fingers: 'forward 30 down',
    },
    legs: { upper: 'forward 22 down', lower: 'back 3 in', point: 80 },
    mat: ['shin'],
    facts: [
      { touch: 'heel', to: 'hips', from: 'down' },
      { touch: 'palm', to: 'thigh', from: 'up' },
      { touch: 'fingertips', to: 'thigh' },
      { aim: 'trunk', along: 'up' },
      { level: 'shin' },
    ],
  },
} satisfies PoseSource;
