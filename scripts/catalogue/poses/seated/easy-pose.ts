import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'easy-pose',
  nameEnglish: 'Easy Pose',
  nameSanskrit: 'Sukhasana',
  aliases: ['cross legged', 'easy seat', 'simple sitting', 'meditation pose', 'sukhasan'],
  difficulty: 'beginner',
  family: 'seated',
  bodyAreas: ['hips', 'back'],
  twoSided: false,
  imageDescription:
    'A person sits upright on a folded blanket with shins crossed and hands resting on their knees.',
  steps: [
    'Sit on the mat, or on the edge of a folded blanket.',
    'Cross your legs at the shins, with each foot under the opposite knee.',
    'Rest your hands on your knees and let your shoulders drop.',
    'Sit tall on your sitting bones, with your chin level.',
    'Breathe slowly through your nose. In a long hold, change the cross of your legs now and then.',
    'To come out, lift your knees with your hands and stretch your legs forward.',
  ],
  cue: 'Sit tall, soften your face and follow your breath.',
  benefits: [
    'Gently stretches the hips.',
    'Trains the back to sit upright without support.',
    'Gives you a steady seat for breathing practice and mudras.',
  ],
  mistakes: [
    'Slumping backwards because the knees are higher than the hips.',
    'Pulling the feet in tight, or pushing the knees down.',
  ],
  easier: {
    text: 'Sit on a bolster or firm cushion, so that your hips are higher than your knees.',
    imageDescription:
      'A person sits upright on a bolster with shins crossed on the mat and hands resting on their thighs.',
    posture: {
      camera: { turn: -20, tilt: 12 },
      arms: {
        upper: 'down 6 forward 8 out',
        lower: 'forward 42 down 15 out',
        palm: 'down',
        hand: 'relaxed',
      },
      rightLeg: { upper: 'forward 36 out 20 down', lower: 'in 2 back 8 down', point: 40 },
      leftLeg: { upper: 'forward 36 out 20 down', lower: 'in 26 back 8 down', point: 40 },
      mat: ['foot'],
      facts: [
        { place: 'knee', cm: 12, toward: 'down', of: 'hip' },
        { touch: 'palm', to: 'thigh', from: 'up' },
        { aim: 'trunk', along: 'up' },
      ],
      props: [{ prop: 'bolster', under: ['seat'], across: true, shift: { cm: 4, toward: 'back' } }],
    },
  },
  startsFrom: 'staff',
  counterPose: 'staff',
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 600,
  mechanics: ['knees-out'],
  advice: {
    knee: 'Sit higher with a cushion under each knee, or sit on a chair with your feet flat.',
    hip: 'Sit on a chair with your feet flat and your legs uncrossed.',
  },
  posture: {
    camera: { turn: -16, tilt: 14 },
    arms: {
      upper: 'down 2 forward 10 out',
      lower: 'forward 30 down 12 out',
      palm: 'down',
      hand: 'relaxed',
    },
    rightLeg: { upper: 'forward 36 out', lower: 'in 2 back 8 down', point: 40 },
    leftLeg: { upper: 'forward 36 out', lower: 'in 26 back 8 down', point: 40 },
    mat: ['foot'],
    facts: [
      { place: 'knee', cm: 1, toward: 'down', of: 'hip' },
      { touch: 'palm', to: 'thigh', from: 'up' },
      { aim: 'trunk', along: 'up' },
    ],
    props: [{ prop: 'blanket', under: ['seat'], across: true, shift: { cm: 11, toward: 'back' } }],
  },
} satisfies PoseSource;
