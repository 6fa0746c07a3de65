import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'toe-squat',
  nameEnglish: 'Toe Squat',
  nameSanskrit: 'Vajrasana with Toes Tucked',
  aliases: ['toe stretch', 'toes pose', 'broken toe pose', 'foot stretch', 'sole stretch'],
  difficulty: 'intermediate',
  family: 'kneeling',
  bodyAreas: ['feet', 'thighs'],
  twoSided: false,
  imageDescription:
    'A person kneels with toes tucked under and sits upright on their raised heels, with palms on the thighs.',
  steps: [
    'Start on your hands and knees, with your knees and feet close together.',
    'Tuck all your toes under, helping the little ones with your fingers.',
    'Walk your hands back, and slowly sit onto your heels.',
    'Sit tall with your palms on your thighs, and breathe slowly. Lean forward if the stretch turns sharp.',
    'To come out, put your hands down, lift your hips and untuck your toes.',
  ],
  cue: 'Sit tall, and breathe through the stretch in your soles.',
  benefits: ['Stretches the toes and the soles of the feet.'],
  mistakes: [
    'Resting on the tips of the toes instead of their pads.',
    'Holding the breath, or staying on through sharp pain.',
  ],
  easier: {
    text: 'Tuck your toes but keep your hands on the mat, and ease your hips back only part way.',
    poseId: 'table-top',
  },
  startsFrom: 'table-top',
  counterPose: 'thunderbolt',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 45,
  mechanics: ['deep-knee-bend'],
  advice: {
    knee: 'Sit on a chair, slide one foot back and press its bent toes lightly into the floor instead.',
    ankle: 'Lift your hips off your heels, so that your feet carry little weight.',
  },
  posture: {
    camera: { turn: -86, tilt: 8 },
    arms: {
      upper: 'down 5 forward 8 out',
      lower: 'forward 45 down 10 in',
      palm: 'down',
      fingers: 'forward 42 down',
    },
    legs: { upper: 'forward 38 down', lower: 'back 15 up', toes: 'down 20 forward' },
    mat: ['knee', 'ball of foot'],
    facts: [
      { touch: 'heel', to: 'hips', from: 'down' },
      { touch: 'palm', to: 'front of thigh' },
      { aim: 'trunk', along: 'up' },
    ],
  },
} satisfies PoseSource;
