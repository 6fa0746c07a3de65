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
  imageDescription: 'A person sits upright with shins crossed and hands resting on their knees.',
  steps: [
    'Sit on the mat, or on the edge of a folded blanket.',
    'Cross your legs at the shins, with each foot under the opposite knee.',
    'Rest your hands on your knees and let your shoulders drop.',
    'Sit tall on your sitting bones, with your chin level.',
    'Breathe slowly through your nose. In a long hold, change the cross of your legs halfway.',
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
    text: 'Sit on a bolster or firm cushion so that your hips are higher than your knees, with your back against a wall.',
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
      upper: 'down 14 forward 10 out',
      lower: 'forward 35 down 20 out',
      palm: 'down',
      hand: 'relaxed',
    },
    rightLeg: { upper: 'forward 36 out 15 up', lower: 'in 2 back 20 down', point: 40 },
    leftLeg: { upper: 'forward 36 out 15 up', lower: 'in 26 back 20 down', point: 40 },
    mat: ['seat', 'foot'],
    facts: [
      { touch: 'palm', to: 'knee', from: 'up 15 back' },
      { aim: 'trunk', along: 'up' },
    ],
  },
} satisfies PoseSource;
