import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'bound-angle',
  nameEnglish: 'Bound Angle',
  nameSanskrit: 'Baddha Konasana',
  aliases: ['butterfly', 'cobbler', "cobbler's pose", 'bhadrasana', 'titli asana'],
  difficulty: 'beginner',
  family: 'seated',
  bodyAreas: ['hips', 'thighs'],
  twoSided: false,
  imageDescription:
    'A person sits upright with the soles of their feet together, knees out to the sides and hands holding their feet.',
  steps: [
    'Sit with your legs in front of you, then bend your knees and draw your feet in.',
    'Put the soles of your feet together, and let your knees fall out to the sides.',
    'Hold your feet or ankles, with your heels as close as is comfortable.',
    'Breathe in and sit tall. Breathe out and let your thighs grow heavy.',
    'To come out, lift your knees together with your hands and straighten your legs.',
  ],
  cue: 'Sit tall and let your knees fall by their own weight.',
  benefits: [
    'Stretches the inner thighs and groin.',
    'Trains the back to stay upright while the hips open.',
  ],
  mistakes: ['Pressing or bouncing the knees down.', 'Rounding the back to reach the feet.'],
  easier: {
    text: 'Sit on a folded blanket, move your feet further away and put a block or cushion under each knee. Rest your hands on your legs.',
    imageDescription:
      'A person sits on a folded blanket with soles together, a block under each knee and hands resting on their legs.',
    posture: {
      camera: { turn: -14, tilt: 14 },
      arms: {
        upper: 'down 12 forward 8 out',
        lower: 'forward 35 down 20 out',
        palm: 'down',
        hand: 'relaxed',
      },
      legs: {
        upper: 'out 45 forward 8 up',
        lower: 'in 35 forward 22 down',
        sole: 'in',
        toes: 'forward',
      },
      mat: ['outer foot'],
      facts: [
        { together: 'sole' },
        { touch: 'palm', to: 'knee', from: 'up 30 back' },
        { aim: 'trunk', along: 'up' },
      ],
      props: [
        { prop: 'blanket', under: ['seat'], across: true, shift: { cm: 8, toward: 'back' } },
        { prop: 'block', under: 'knee', height: 'medium' },
      ],
    },
  },
  startsFrom: 'staff',
  counterPose: 'staff',
  defaultHoldSec: 45,
  suggestedMaxHoldSec: 180,
  mechanics: ['knees-out', 'deep-hip-bend'],
  advice: {
    knee: 'Move your feet well forward into a long diamond, and put a cushion under each thigh.',
    hip: 'Sit high and prop both thighs. After a hip replacement, keep to the limits your surgeon gave you.',
  },
  cautions: [
    {
      condition: 'pregnancy',
      level: 'modify',
      advice:
        'Prop both thighs, and leave this pose out if you have pain at the front of your pelvis.',
    },
  ],
  posture: {
    camera: { turn: -18, tilt: 16 },
    pelvis: { up: 'up 14 forward', front: 'forward' },
    spine: { bend: -5 },
    head: { gaze: 'forward' },
    arms: {
      upper: 'down 25 forward',
      lower: 'down 35 forward 15 in',
      hand: 'grip',
      palm: 'in 40 down',
    },
    legs: {
      upper: 'out 32 forward 10 up',
      lower: 'in 8 forward 14 down',
      sole: 'in',
      toes: 'forward',
    },
    mat: ['seat', 'outer foot'],
    facts: [{ together: 'sole' }, { touch: 'palm', to: 'foot' }],
  },
} satisfies PoseSource;
