import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'locust',
  nameEnglish: 'Locust',
  nameSanskrit: 'Salabhasana',
  aliases: ['shalabhasana', 'shalabhasan', 'grasshopper', 'superman', 'back extension'],
  difficulty: 'beginner',
  family: 'on-the-front',
  bodyAreas: ['back', 'hips', 'hamstrings'],
  twoSided: false,
  imageDescription:
    'A person lies on their belly with head, chest and straight legs lifted, and arms reaching back above the mat.',
  steps: [
    'Lie on your front with your forehead down and your arms by your sides.',
    'Lengthen your legs and press the front of your pelvis into the mat.',
    'Breathe in and lift your head, chest and arms, with your palms facing in.',
    'Lift both legs, keeping your knees straight and reaching back through your toes.',
    'Look at the floor a little way ahead, and breathe evenly.',
    'Breathe out and lower everything to the mat.',
  ],
  cue: 'Reach long rather than high. Keep breathing.',
  benefits: [
    'Strengthens the back, buttocks and backs of the thighs.',
    'Works the muscles that draw the shoulders back.',
  ],
  mistakes: [
    'Bending the knees to get the feet higher.',
    'Craning the neck to look up.',
    'Holding the breath.',
  ],
  easier: {
    text: 'Keep your feet down and lift only your chest, or lift one leg at a time in Half Locust.',
    poseId: 'half-locust',
  },
  startsFrom: 'crocodile',
  counterPose: 'crocodile',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 45,
  mechanics: ['lying-on-belly', 'gentle-backbend'],
  advice: {
    'lower-back':
      'Keep your feet on the mat and lift your chest only a little. Come down if your back pinches.',
    pregnancy: 'Stand tall, reach your arms back and lift your breastbone a little instead.',
    hernia: 'Stand tall, reach your arms back and lift your breastbone a little instead.',
  },
  cautions: [
    {
      condition: 'high-blood-pressure',
      level: 'modify',
      advice: 'Keep your feet on the mat and the hold short, and never hold your breath.',
    },
    {
      condition: 'heart',
      level: 'modify',
      advice: 'Keep your feet on the mat and the hold short, and never hold your breath.',
    },
    {
      condition: 'neck',
      level: 'modify',
      advice: 'Look straight down, with your neck in line with your spine.',
    },
  ],
  posture: {
    camera: { turn: -76, tilt: 10 },
    pelvis: { up: 'forward 3 down', front: 'down' },
    spine: { bend: -36 },
    head: { gaze: 'down 50 forward' },
    arms: { upper: 'back 7 out 3 up', palm: 'in', reach: -10 },
    legs: { upper: 'back 14 up', point: 60 },
    mat: ['front of pelvis', 'belly'],
    facts: [{ lift: 'foot', cm: 18 }],
  },
} satisfies PoseSource;
