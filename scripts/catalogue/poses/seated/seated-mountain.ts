import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'seated-mountain',
  nameEnglish: 'Seated Mountain',
  nameSanskrit: 'Parvatasana',
  aliases: [
    'parvatasan',
    'sitting mountain',
    'cross legged overhead stretch',
    'interlaced fingers stretch',
  ],
  difficulty: 'beginner',
  family: 'seated',
  bodyAreas: ['shoulders', 'arms', 'back', 'hands'],
  twoSided: false,
  imageDescription:
    'A person sits cross-legged on a folded blanket with arms straight overhead, fingers interlaced and palms turned up.',
  steps: [
    'Sit tall with your shins crossed, on a folded blanket if your knees are above your hips.',
    'Interlace your fingers in front of your chest, turn your palms away and straighten your elbows.',
    'Breathe in and lift your arms overhead, so that your palms face the ceiling.',
    'Keep your lower ribs in and your chin level, and breathe evenly.',
    'Breathe out, lower your arms and release your fingers.',
  ],
  cue: 'Sit heavily and press your palms up.',
  benefits: [
    'Stretches the shoulders, wrists and sides of the trunk.',
    'Trains the back to stay long while the arms are raised.',
  ],
  mistakes: [
    'Arching the lower back and pushing the ribs out.',
    'Poking the head forward between the arms.',
  ],
  easier: {
    text: 'Sit on a chair and raise your arms shoulder-width apart, without the clasp.',
    poseId: 'chair-upward-salute',
  },
  startsFrom: 'easy-pose',
  counterPose: 'easy-pose',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['knees-out', 'arms-overhead', 'wrists-bent-back'],
  advice: {
    knee: 'Sit higher with a cushion under each knee, or do this on a chair with your feet flat.',
    hip: 'Do this on a chair with your feet flat and your legs uncrossed.',
    wrist:
      'Leave your fingers unclasped, with your wrists straight and your palms facing each other.',
  },
  posture: {
    camera: { turn: -14, tilt: 10 },
    arms: { upper: 'up 7 in', palm: 'up', fingers: 'in', hand: 'interlaced', shrug: 10 },
    rightLeg: { upper: 'forward 36 out', lower: 'in 2 back 8 down', point: 40 },
    leftLeg: { upper: 'forward 36 out', lower: 'in 26 back 8 down', point: 40 },
    mat: ['foot'],
    facts: [
      { place: 'knee', cm: 1, toward: 'down', of: 'hip' },
      { aim: 'trunk', along: 'up' },
      { apart: 'wrist', cm: 19 },
    ],
    props: [{ prop: 'blanket', under: ['seat'], across: true, shift: { cm: 11, toward: 'back' } }],
  },
} satisfies PoseSource;
