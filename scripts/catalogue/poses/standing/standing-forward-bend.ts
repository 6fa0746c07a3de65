import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'standing-forward-bend',
  nameEnglish: 'Standing Forward Bend',
  nameSanskrit: 'Uttanasana',
  aliases: ['forward fold', 'standing forward fold', 'toe touch', 'touch your toes'],
  difficulty: 'beginner',
  family: 'standing',
  bodyAreas: ['hamstrings', 'back'],
  twoSided: false,
  imageDescription:
    'A person stands folded forward from the hips, head hanging down and hands reaching the mat by their feet.',
  steps: [
    'Stand with your feet hip-width apart and your hands on your hips.',
    'Bend your knees a little. Breathe out and tip forward from your hips, keeping your back long.',
    'Let your hands come down to the mat by your feet, or to your shins.',
    'Let your head hang, and straighten your legs only as far as is comfortable.',
    'Breathe slowly, keeping your hips above your heels.',
    'To come up, bend your knees, put your hands on your thighs and rise slowly as you breathe in.',
  ],
  cue: 'Soften your knees and let your head hang.',
  benefits: [
    'Stretches the backs of the thighs and the calves.',
    'Lets the muscles of the neck and back lengthen.',
  ],
  mistakes: [
    'Locking the knees and rounding the back to reach the floor.',
    'Bouncing to get lower.',
    'Standing up quickly, which can make you dizzy.',
  ],
  easier: {
    text: 'Bend your knees well and rest your hands on blocks or on the seat of a chair.',
    imageDescription:
      'A person folds forward with the knees well bent, the head hanging and each hand on a tall block.',
    posture: {
      camera: { turn: -72, tilt: 8 },
      pelvis: { up: 'forward 4 down', front: 'down' },
      spine: { bend: 20 },
      head: { bend: 20 },
      arms: { upper: 'down 10 back 8 out', lower: 'down 25 forward', fingers: 'forward' },
      legs: { upper: 'down 32 forward', lower: 'down 20 back', toes: 'forward' },
      mat: ['sole'],
      facts: [{ bend: 'knee', degrees: 50 }],
      props: [{ prop: 'block', under: 'palm', height: 'high' }],
    },
  },
  startsFrom: 'mountain',
  counterPose: 'upward-salute',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['head-below-heart', 'rounded-forward-fold'],
  advice: {
    glaucoma:
      'Put your hands on a wall at chest height and lean in, keeping your head above your heart, instead.',
    osteoporosis: 'Put your hands on a wall and tip from your hips with a straight back instead.',
    'high-blood-pressure':
      'Rest your hands on a chair so that your head stays level with your heart, and rise slowly.',
    heart:
      'Rest your hands on a chair so that your head stays level with your heart, and rise slowly.',
    pregnancy: 'Take your feet wide to make room for your belly, and rest your hands on a chair.',
  },
  cautions: [
    {
      condition: 'balance',
      level: 'modify',
      advice: 'Keep your hands on a sturdy chair, and pause halfway as you come up.',
    },
  ],
  posture: {
    camera: { turn: -76, tilt: 8 },
    pelvis: { up: 'forward 33 down', front: 'down 33 back' },
    spine: { bend: 44 },
    head: { bend: 10 },
    arms: {
      upper: 'down 32 back 10 out',
      lower: 'down 20 forward',
      palm: 'back 30 down',
      fingers: 'down 40 forward',
      hand: 'relaxed',
    },
    legs: { upper: 'down 7 forward', lower: 'down 8 back', toes: 'forward' },
    mat: ['sole', 'fingertips'],
    facts: [{ apart: 'wrist', cm: 42 }],
  },
} satisfies PoseSource;
