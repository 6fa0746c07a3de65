import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'wide-angle-seated-forward-bend',
  nameEnglish: 'Wide-Angle Seated Forward Bend',
  nameSanskrit: 'Upavistha Konasana',
  aliases: [
    'upavishta konasana',
    'seated straddle',
    'straddle fold',
    'wide leg seated fold',
    'pancake stretch',
  ],
  difficulty: 'intermediate',
  family: 'seated',
  bodyAreas: ['hamstrings', 'thighs', 'hips', 'back'],
  twoSided: false,
  imageDescription:
    'A person sits with straight legs wide apart and toes pointing up, folded forward with their hands on the mat in front.',
  steps: [
    'Sit tall and take your straight legs wide apart, short of your widest.',
    'Point your kneecaps and toes at the ceiling.',
    'Put your hands on the mat in front of you. Breathe in and lengthen your back.',
    'Breathe out, tip forward from your hips and walk your hands away.',
    'Stop before your back starts to round, and breathe slowly.',
    'To come out, walk your hands in, bend your knees and bring your legs together.',
  ],
  cue: 'Keep your toes pointing up and your back long.',
  benefits: [
    'Stretches the inner thighs and hamstrings.',
    'Trains you to fold from the hips with a long back.',
  ],
  mistakes: [
    'Letting the knees and feet roll inwards.',
    'Going so wide that it pulls at the inner knees.',
  ],
  easier: {
    text: 'Sit on a folded blanket with your legs less wide, and stay nearly upright with your hands on blocks.',
    imageDescription:
      'A person sits on a folded blanket with legs apart, leaning forward a little with each hand on a block.',
    posture: {
      camera: { turn: -20, tilt: 22 },
      pelvis: { up: 'up 22 forward', front: 'forward' },
      head: { gaze: 'forward 15 down' },
      arms: { upper: 'down 28 forward', fingers: 'forward', palm: 'down' },
      legs: { upper: 'forward 35 out 7 down', toes: 'up', kneecap: 'up' },
      mat: ['heel'],
      props: [
        { prop: 'block', under: 'palm', height: 'medium' },
        { prop: 'blanket', under: ['seat'], across: true, shift: { cm: 2, toward: 'back' } },
      ],
    },
  },
  startsFrom: 'staff',
  counterPose: 'reverse-table',
  defaultHoldSec: 45,
  suggestedMaxHoldSec: 120,
  mechanics: ['rounded-forward-fold', 'deep-hip-bend'],
  advice: {
    osteoporosis: 'Sit tall on a chair and straighten one leg at a time instead.',
    pregnancy:
      'Keep your legs less wide and stay nearly upright. Leave this pose out if you have pain at the front of your pelvis.',
  },
  cautions: [
    {
      condition: 'knee',
      level: 'modify',
      advice: 'Bring your legs closer together, and put a rolled towel under each knee.',
    },
  ],
  posture: {
    camera: { turn: -34, tilt: 20 },
    pelvis: { up: 'up 45 forward', front: 'forward' },
    spine: { bend: 8 },
    head: { bend: -14 },
    arms: { upper: 'forward 34 down 3 out', fingers: 'forward' },
    legs: { upper: 'forward 48 out 3 down', toes: 'up', kneecap: 'up' },
    mat: ['seat', 'heel', 'palm'],
  },
} satisfies PoseSource;
