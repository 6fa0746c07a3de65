import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'boat',
  nameEnglish: 'Boat',
  nameSanskrit: 'Navasana',
  aliases: ['paripurna navasana', 'naukasana', 'full boat', 'v sit', 'navasan'],
  difficulty: 'intermediate',
  family: 'seated',
  bodyAreas: ['core', 'thighs', 'back'],
  twoSided: false,
  imageDescription:
    'A person balances on their seat in a V shape, with straight legs raised, a long back and arms reaching forward.',
  steps: [
    'Sit with your knees bent and your feet flat, and hold the backs of your thighs.',
    'Lean back with a long spine, and lift your shins until they are level.',
    'Straighten your legs, so that your body makes a V.',
    'Reach your arms forward at shoulder height, palms facing each other.',
    'Lift your breastbone, look towards your toes and breathe steadily.',
    'To come out, bend your knees and lower your feet to the mat.',
  ],
  cue: 'Chest up, legs long, breath steady.',
  benefits: [
    'Strengthens the belly, the fronts of the hips and the thighs.',
    'Strengthens the muscles that keep the back long.',
  ],
  mistakes: [
    'Straightening the legs at the cost of a rounded back.',
    'Poking the chin forward or holding the breath.',
  ],
  easier: {
    text: 'Bend your knees, rest your heels on the seat of a chair and hold your thighs.',
    poseId: 'half-boat',
    imageDescription:
      'A person sits leaning back with a long spine, holding their thighs, with their heels on the seat of a chair.',
    posture: {
      camera: { turn: -70, tilt: 10 },
      pelvis: { up: 'up 28 back', front: 'forward' },
      head: { gaze: 'forward' },
      arms: {
        upper: 'down 40 forward 12 out',
        lower: 'forward 20 in',
        palm: 'in 30 up',
        fingers: 'forward 45 in',
        hand: 'cupped',
      },
      legs: { upper: 'up 33 forward', lower: 'forward 4 up', point: 25 },
      mat: ['hips'],
      facts: [{ touch: 'palm', to: 'thigh', from: 'forward 30 down 40 out' }],
      props: [{ prop: 'chair', facing: 'back', seat: ['heel'] }],
    },
  },
  startsFrom: 'half-boat',
  counterPose: 'bridge',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['strong-abdominal-work'],
  cautions: [
    {
      condition: 'lower-back',
      level: 'avoid',
      advice: 'Sit tall on a chair and lift one foot, then the other, instead.',
    },
    {
      condition: 'osteoporosis',
      level: 'avoid',
      advice: 'Sit tall on a chair and lift one foot, then the other, instead.',
    },
    {
      condition: 'hip',
      level: 'modify',
      advice: 'Bend your knees and keep your feet low, or on the mat.',
    },
    {
      condition: 'high-blood-pressure',
      level: 'modify',
      advice: 'Bend your knees, keep the hold short and never hold your breath.',
    },
    {
      condition: 'heart',
      level: 'modify',
      advice: 'Keep your feet on the mat, and never hold your breath.',
    },
  ],
  posture: {
    camera: { turn: -76, tilt: 8 },
    pelvis: { up: 'up 38 back', front: 'forward' },
    spine: { bend: 0 },
    head: { gaze: 'forward 12 up' },
    arms: { upper: 'forward 3 out', palm: 'in' },
    legs: { upper: 'up 42 forward 2 in', point: 50 },
    mat: ['hips'],
    facts: [{ level: 'arm' }, { aim: 'leg', along: 'up 42 forward 2 in' }],
  },
} satisfies PoseSource;
