import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'cow-face',
  nameEnglish: 'Cow Face',
  nameSanskrit: 'Gomukhasana',
  aliases: ['gomukhasan', 'cow face arms', 'cow head', 'shoelace'],
  difficulty: 'intermediate',
  family: 'seated',
  bodyAreas: ['shoulders', 'hips', 'arms'],
  twoSided: true,
  imageDescription:
    'A person sits with one knee stacked on the other and feet out beside their hips, one elbow pointing up and the other down, hands joined behind their back.',
  steps: [
    'Sit with your knees bent, and slide your left foot under your right leg to your right hip.',
    'Cross your right knee on top of your left, and take that foot beside your left hip.',
    'Reach your left arm up, bend the elbow and drop the hand behind your neck.',
    'Take your right arm behind your back, and slide the hand up, palm facing out.',
    'Hook your fingers together if they meet. Keep your head upright and breathe slowly.',
    'To come out, let go gently, lower your arms and uncross your legs.',
  ],
  cue: 'Top elbow to the ceiling, both hips heavy.',
  benefits: [
    'Stretches the shoulders and the backs of the upper arms.',
    'Stretches the outer hips.',
  ],
  mistakes: [
    'Pushing the head forward with the top arm.',
    'Arching the back or straining to make the hands meet.',
  ],
  easier: {
    text: 'Sit on a folded blanket with your legs loosely crossed, and hold a strap between your hands.',
    imageDescription:
      'Seen from behind, a person sits cross-legged on a blanket, one hand behind the neck and one behind the back, with a strap between them.',
    posture: {
      camera: { turn: -168, tilt: 12 },
      range: 'advanced',
      head: { gaze: 'forward' },
      leftArm: { upper: 'up 8 in', lower: 'down 40 in 35 back', hand: 'fist' },
      rightArm: {
        upper: 'down 25 back 18 out',
        lower: 'in 5 up 22 back',
        hand: 'fist',
        palm: 'back',
      },
      rightLeg: { upper: 'forward 38 out 2 down', lower: 'in 2 back 20 down', point: 40 },
      leftLeg: { upper: 'forward 38 out 2 down', lower: 'in 26 back 20 down', point: 40 },
      mat: ['foot'],
      facts: [
        { place: 'hip', cm: 0, toward: 'up', of: 'knee' },
        { place: 'left palm', cm: 0, toward: 'left', of: 'upper back' },
        { aim: 'trunk', along: 'up' },
        { place: 'left palm', cm: 0, toward: 'left', of: 'right palm' },
      ],
      props: [
        { prop: 'strap', through: ['left palm', 'right palm'] },
        { prop: 'blanket', under: ['seat'], across: true, shift: { cm: 6, toward: 'back' } },
      ],
    },
  },
  startsFrom: 'staff',
  counterPose: 'staff',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['arms-bound', 'arms-overhead', 'knee-folded', 'deep-hip-bend'],
  advice: {
    shoulder:
      'Hold a strap with your hands far apart, or leave out the arms and rest your hands on your knee.',
  },
  cautions: [
    {
      condition: 'knee',
      level: 'avoid',
      advice: 'Sit on a chair with your feet flat, and do only the arms instead.',
    },
    {
      condition: 'hip',
      level: 'avoid',
      advice: 'Sit on a chair with your legs uncrossed, and do only the arms.',
    },
  ],
  posture: {
    camera: { turn: 4, tilt: 16 },
    range: 'advanced',
    head: { gaze: 'forward' },
    leftArm: { upper: 'up 6 in', lower: 'down 35 back 25 in', hand: 'hook', palm: 'forward' },
    rightArm: { upper: 'down 25 back', lower: 'up 40 in 10 back', hand: 'hook', palm: 'back' },
    leftLeg: { upper: 'forward 20 in 5 down', lower: 'back 38 in', toes: 'back 30 in', point: 35 },
    rightLeg: {
      upper: 'forward 16 in 16 up',
      lower: 'back 30 in 22 down',
      toes: 'back 30 in',
      point: 35,
    },
    mat: ['seat', 'left knee', 'foot'],
    facts: [
      { apart: 'ankle', cm: 42 },
      { place: 'left hand', cm: 0, toward: 'left', of: 'upper back' },
      { together: 'hand' },
      { touch: 'right knee', to: 'left knee', from: 'up' },
      { aim: 'trunk', along: 'up' },
    ],
  },
} satisfies PoseSource;
