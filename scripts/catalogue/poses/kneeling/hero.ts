import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'hero',
  nameEnglish: 'Hero',
  nameSanskrit: 'Virasana',
  aliases: ["hero's pose", 'veerasana', 'virasan', 'sitting between the heels'],
  difficulty: 'intermediate',
  family: 'kneeling',
  bodyAreas: ['thighs', 'feet'],
  twoSided: false,
  imageDescription:
    'A person kneels with knees close together and sits upright on the mat between their feet, with palms on the thighs.',
  steps: [
    'Kneel with your knees close together and your feet a little wider than your hips, toes pointing back.',
    'Lean forward, and smooth your calves back towards your heels with your hands.',
    'Slowly sit down between your feet. If your seat does not reach the mat with ease, sit on a block.',
    'Rest your palms on your thighs, sit tall and breathe slowly. Your knees should feel no pain.',
    'To come out, lean onto your hands, lift your hips and stretch each leg out behind you.',
  ],
  cue: 'Let your seat be heavy and your spine tall.',
  benefits: ['Stretches the fronts of the thighs and ankles.', 'Trains an upright seat.'],
  mistakes: [
    'Turning the feet out to the sides, which twists the knees.',
    'Forcing the seat down to the mat.',
  ],
  easier: {
    text: 'Sit on a block between your feet, as high as you need for your knees to feel easy.',
    imageDescription:
      'A person, seen from behind and to one side, kneels and sits upright on a block placed between their feet.',
    posture: {
      camera: { turn: -125, tilt: 12 },
      range: 'advanced',
      arms: {
        upper: 'down 8 forward 5 out',
        lower: 'forward 45 down 10 in',
        palm: 'down',
        fingers: 'forward 30 down',
      },
      legs: { upper: 'forward 27 down', lower: 'back 18 out' },
      mat: ['shin'],
      facts: [
        { touch: 'palm', to: 'front of thigh' },
        { aim: 'trunk', along: 'up' },
        { apart: 'knee', cm: 16 },
      ],
      props: [{ prop: 'block', under: 'seat', height: 'medium', across: true }],
    },
  },
  startsFrom: 'thunderbolt',
  counterPose: 'downward-dog',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['deep-knee-bend'],
  advice: {
    knee: 'Sit tall on a chair with your feet flat on the floor instead.',
    ankle: 'Put a rolled towel under the fronts of your ankles, and sit on a block.',
  },
  cautions: [
    {
      condition: 'hip',
      level: 'modify',
      advice:
        'Sit high on blocks. After a hip replacement, ask your surgeon before turning your thighs in.',
    },
  ],
  posture: {
    camera: { turn: -48, tilt: 18 },
    range: 'advanced',
    arms: {
      upper: 'down 12 forward 5 out',
      lower: 'forward 45 down 10 in',
      palm: 'down',
      fingers: 'forward 10 down',
    },
    legs: { upper: 'forward 7 down', lower: 'back 22 out' },
    mat: ['seat', 'shin'],
    facts: [
      { touch: 'palm', to: 'front of thigh' },
      { aim: 'trunk', along: 'up' },
      { apart: 'knee', cm: 15 },
      { apart: 'fingertips', cm: 14 },
    ],
  },
} satisfies PoseSource;
