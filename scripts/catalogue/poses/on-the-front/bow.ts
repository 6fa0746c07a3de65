import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'bow',
  nameEnglish: 'Bow',
  nameSanskrit: 'Dhanurasana',
  aliases: ['dhanurasan', 'floor bow'],
  difficulty: 'intermediate',
  family: 'on-the-front',
  bodyAreas: ['back', 'chest', 'thighs', 'shoulders'],
  twoSided: false,
  imageDescription:
    'A person lies on their belly holding both ankles behind them with straight arms, chest and thighs lifted into the curve of a bow.',
  steps: [
    'Lie on your front with your arms by your sides.',
    'Bend both knees, keeping them hip-width apart, and hold the outsides of your ankles.',
    'Breathe in and press your shins back into your hands, so that your chest lifts.',
    'Lift your thighs off the mat, and let your arms stay straight like a bowstring.',
    'Look ahead and keep breathing, even if it makes you rock a little.',
    'Breathe out, lower your thighs and chest, then let go of your ankles gently.',
  ],
  cue: 'Press your shins back and let your chest open.',
  benefits: [
    'Stretches the chest, shoulders and fronts of the thighs.',
    'Strengthens the back and buttocks.',
  ],
  mistakes: [
    'Letting the knees splay wide.',
    'Pulling with bent arms instead of pressing with the legs.',
    'Throwing the head back.',
  ],
  easier: {
    text: 'Loop a strap round both feet and hold an end in each hand. Keep your thighs on the mat and lift only your chest.',
    imageDescription:
      'A person lies on their front with thighs down, knees bent and chest lifted, holding a strap that passes round both feet.',
    posture: {
      camera: { turn: -74, tilt: 12 },
      pelvis: { up: 'forward 3 up', front: 'down' },
      spine: { bend: -36 },
      head: { gaze: 'forward 25 down' },
      arms: { upper: 'back 10 up 3 out', palm: 'in', hand: 'fist', reach: -12 },
      legs: { upper: 'back 2 down', lower: 'up 4 back', point: 55 },
      mat: ['front of pelvis', 'knee'],
      props: [
        {
          prop: 'strap',
          through: [
            'left palm',
            'left outer foot',
            'left top of foot',
            'right top of foot',
            'right outer foot',
            'right palm',
          ],
        },
      ],
    },
  },
  startsFrom: 'crocodile',
  counterPose: 'childs-pose',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 40,
  mechanics: [
    'lying-on-belly',
    'deep-backbend',
    'arms-bound',
    'knee-folded',
    'neck-turned-or-tipped',
  ],
  advice: {
    shoulder: 'Hold a long strap round your feet, or let go and reach your arms back as in Locust.',
    knee: 'Keep your legs straight and lift them as in Locust.',
    neck: 'Look at the floor just ahead of your mat.',
  },
  posture: {
    camera: { turn: -78, tilt: 8 },
    range: 'advanced',
    pelvis: { up: 'forward 8 down', front: 'down' },
    spine: { bend: -75 },
    head: { gaze: 'forward' },
    arms: { upper: 'back 20 up', palm: 'in', hand: 'grip', reach: -15 },
    legs: { upper: 'back 28 up 3 out', lower: 'up 30 forward', point: 45 },
    mat: ['belly'],
    facts: [{ touch: 'palm', to: 'ankle', from: 'out' }],
  },
} satisfies PoseSource;
