import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'seated-forward-bend',
  nameEnglish: 'Seated Forward Bend',
  nameSanskrit: 'Paschimottanasana',
  aliases: [
    'seated forward fold',
    'sitting forward bend',
    'sit and reach',
    'pashchimottanasana',
    'paschimottanasan',
  ],
  difficulty: 'beginner',
  family: 'seated',
  bodyAreas: ['hamstrings', 'back'],
  twoSided: false,
  imageDescription:
    'A person sits with straight legs, folded forward from the hips and holding their feet.',
  steps: [
    'Sit with your legs straight out in front and your toes pointing up.',
    'Breathe in and sit as tall as you can.',
    'Breathe out and tip forward from your hips, sliding your hands along your legs.',
    'Hold your feet, ankles or shins, wherever you reach without pulling.',
    'Lengthen your back with each breath in, and soften with each breath out.',
    'Breathe in and walk your hands back to sit up.',
  ],
  cue: 'Lead with your chest, and do not pull.',
  benefits: [
    'Stretches the backs of the thighs and the calves.',
    'Stretches the muscles along the spine.',
  ],
  mistakes: [
    'Hauling on the feet to bring the head to the knees.',
    'Hunching the shoulders and folding from the waist.',
  ],
  easier: {
    text: 'Sit on a folded blanket, bend your knees a little and hold a strap looped round your feet.',
    imageDescription:
      'A person sits on a folded blanket with knees slightly bent and a long back, holding a strap looped round their feet.',
    posture: {
      camera: { turn: -68, tilt: 12 },
      pelvis: { up: 'up 16 forward', front: 'forward' },
      arms: { upper: 'down 30 forward', lower: 'forward 20 down', palm: 'in', hand: 'fist' },
      legs: { upper: 'forward 6 up 2 in', lower: 'forward 18 down', toes: 'up' },
      mat: ['heel'],
      props: [
        {
          prop: 'strap',
          through: [
            'left palm',
            'left outer foot',
            'left sole',
            'right sole',
            'right outer foot',
            'right palm',
          ],
        },
        { prop: 'blanket', under: ['seat'], across: true, shift: { cm: 8, toward: 'back' } },
      ],
    },
  },
  startsFrom: 'staff',
  counterPose: 'bridge',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 120,
  mechanics: ['rounded-forward-fold', 'deep-hip-bend'],
  advice: {
    'lower-back':
      'Bend your knees, hold a strap round your feet and stay nearly upright. Stop if pain runs down a leg.',
    osteoporosis: 'Sit tall on a chair and straighten one leg at a time instead.',
    pregnancy: 'Take your legs apart to make room for your belly, and stay nearly upright.',
  },
  posture: {
    camera: { turn: -76, tilt: 10 },
    pelvis: { up: 'up 52 forward', front: 'forward' },
    spine: { bend: 20 },
    head: { bend: -14 },
    arms: {
      upper: 'forward 42 down 16 out',
      lower: 'forward 8 in',
      palm: 'in',
      fingers: 'forward',
      hand: 'grip',
    },
    legs: { upper: 'forward 3 down 2 in', toes: 'up' },
    mat: ['seat', 'heel'],
    facts: [{ touch: 'palm', to: 'outer foot' }],
  },
} satisfies PoseSource;
