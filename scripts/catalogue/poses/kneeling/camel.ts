import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'camel',
  nameEnglish: 'Camel',
  nameSanskrit: 'Ustrasana',
  aliases: ['ushtrasana', 'ustrasan', 'ushtrasan'],
  difficulty: 'intermediate',
  family: 'kneeling',
  bodyAreas: ['chest', 'back', 'hips', 'thighs'],
  twoSided: false,
  imageDescription:
    'A person kneels with hips above the knees and arches back, chest lifted to the ceiling and straight arms reaching down to the heels.',
  steps: [
    'Kneel up tall with your knees hip-width apart, and put your hands on the back of your pelvis.',
    'Breathe in, lift your breastbone and draw your elbows towards each other.',
    'Keeping your hips above your knees, arch up and back.',
    'If you can still breathe easily, take your hands down to your heels.',
    'Look up with a long neck, press your shins down and breathe steadily.',
    'To come out, bring your hands to your hips, rise chest first and head last, and lower your seat.',
  ],
  cue: 'Lift your chest, and keep your hips above your knees.',
  benefits: [
    'Stretches the chest, belly and fronts of the hips and thighs.',
    'Strengthens the back and buttocks.',
  ],
  mistakes: [
    'Leaning the thighs back to reach the heels.',
    'Dropping the head, or bending only in the lower back.',
  ],
  easier: {
    text: 'Rest your hands on tall blocks beside your ankles and keep your chin slightly tucked, or leave your hands on your pelvis.',
    imageDescription:
      'A person kneels and arches back, with each hand on a tall block beside the ankles and the neck long.',
    posture: {
      camera: { turn: -80, tilt: 8 },
      range: 'advanced',
      pelvis: { up: 'up 18 back', front: 'forward' },
      spine: { bend: -58 },
      head: { bend: 26 },
      arms: { upper: 'down 7 back 8 out', fingers: 'back', reach: -12 },
      legs: { upper: 'down', lower: 'back' },
      mat: ['shin'],
      facts: [{ stack: 'hip', over: 'knee' }],
      props: [{ prop: 'block', under: 'palm', height: 'high' }],
    },
  },
  startsFrom: 'thunderbolt',
  counterPose: 'childs-pose',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: ['kneeling', 'deep-backbend', 'neck-bent-hard', 'arms-bound'],
  advice: {
    shoulder: 'Keep your hands on your hips instead of reaching for your heels.',
    neck: 'Keep your chin tucked and look forward.',
  },
  cautions: [
    {
      condition: 'heart',
      level: 'modify',
      advice:
        'Keep your hands on your hips and your head upright, arch only a little and breathe freely.',
    },
  ],
  posture: {
    camera: { turn: -80, tilt: 8 },
    range: 'advanced',
    pelvis: { up: 'up 25 back', front: 'forward' },
    spine: { bend: -80 },
    head: { bend: -22 },
    arms: { upper: 'down', fingers: 'back 25 down' },
    legs: { upper: 'down', lower: 'back' },
    mat: ['shin'],
    facts: [
      { touch: 'fingertips', to: 'foot' },
      { touch: 'palm', to: 'heel', from: 'up' },
      { stack: 'hip', over: 'knee' },
    ],
  },
} satisfies PoseSource;
