import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'snake',
  nameEnglish: 'Snake',
  nameSanskrit: 'Sarpasana',
  aliases: ['sarpasan', 'bound locust', 'locust with clasped hands'],
  difficulty: 'intermediate',
  family: 'on-the-front',
  bodyAreas: ['back', 'chest', 'shoulders'],
  twoSided: false,
  imageDescription:
    'A person lies on their front with legs on the mat and chest lifted, arms straight and hands clasped behind their back.',
  steps: [
    'Lie on your front with your legs together and your forehead on the mat.',
    'Interlace your fingers behind your back, resting them on your buttocks.',
    'Press your feet down. Breathe in and lift your head and chest.',
    'Draw your knuckles towards your heels, and lift your hands if your shoulders allow.',
    'Look at the floor a little way ahead, and breathe into your chest.',
    'Breathe out, lower your chest and release your hands.',
  ],
  cue: 'Feet down, knuckles back, chest wide.',
  benefits: [
    'Strengthens the muscles along the spine.',
    'Stretches the chest and the fronts of the shoulders.',
  ],
  mistakes: [
    'Letting the feet fly up.',
    'Forcing the arms high while the shoulders roll forward.',
    'Jutting the chin.',
  ],
  easier: {
    text: 'Hold a strap between your hands, or put your hands under your shoulders for Cobra.',
    poseId: 'cobra',
  },
  startsFrom: 'crocodile',
  counterPose: 'crocodile',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 45,
  mechanics: ['lying-on-belly', 'gentle-backbend', 'arms-bound'],
  advice: {
    shoulder: 'Leave out the clasp, and reach your arms back by your sides.',
    'lower-back': 'Keep your lowest ribs on the mat, and come down if your back pinches.',
  },
  cautions: [
    {
      condition: 'high-blood-pressure',
      level: 'modify',
      advice: 'Stay for only a few breaths, and never hold your breath.',
    },
    {
      condition: 'heart',
      level: 'modify',
      advice: 'Stay for only a few breaths, and never hold your breath.',
    },
    {
      condition: 'neck',
      level: 'modify',
      advice: 'Look straight down, with your neck in line with your spine.',
    },
  ],
  posture: {
    camera: { turn: -104, tilt: 18 },
    range: 'advanced',
    pelvis: { up: 'forward 6 up', front: 'down' },
    spine: { bend: -45 },
    head: { gaze: 'forward 20 down' },
    arms: { upper: 'back 18 in 3 up', palm: 'in', hand: 'interlaced', reach: -18 },
    legs: { upper: 'back 4 down 2 in', point: 65 },
    mat: ['front of pelvis', 'top of foot'],
    facts: [{ together: 'palm' }],
  },
} satisfies PoseSource;
