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
    'Seen from behind, a person sits with one knee stacked on the other and feet beside their hips, one elbow up and the other down, fingers hooked between the shoulder blades.',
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
    text: 'Sit sideways on a chair with your feet flat, and hold a strap between your hands.',
    imageDescription:
      'Seen from behind, a person sits sideways on a chair, one hand behind the neck and one behind the back, with a strap between them.',
    posture: {
      camera: { turn: -156, tilt: 10 },
      range: 'advanced',
      head: { gaze: 'forward' },
      leftArm: { upper: 'up 6 in', lower: 'down 45 in 35 back', hand: 'fist' },
      rightArm: {
        upper: 'down 20 back 8 out',
        lower: 'in 40 up 10 back',
        hand: 'fist',
        palm: 'back',
      },
      legs: { upper: 'forward 9 down 3 out', lower: 'down', toes: 'forward' },
      mat: ['sole'],
      facts: [
        { stack: 'knee', over: 'ankle' },
        { aim: 'trunk', along: 'up' },
        { place: 'left palm', cm: 0, toward: 'left', of: 'upper back' },
        { place: 'left palm', cm: 0, toward: 'left', of: 'right palm' },
        { place: 'right palm', cm: 15, toward: 'up', of: 'right elbow' },
      ],
      props: [
        { prop: 'strap', through: ['left palm', 'right palm'] },
        { prop: 'chair', facing: 'right', seat: ['seat'] },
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
    camera: { turn: -134, tilt: 16 },
    range: 'advanced',
    head: { gaze: 'forward' },
    leftArm: {
      upper: 'up 12 in',
      lower: 'down 35 back 25 in',
      hand: 'hook',
      palm: 'forward',
      fingers: 'down 25 in 10 back',
    },
    rightArm: {
      upper: 'down 25 back',
      lower: 'up 40 in 10 back',
      hand: 'hook',
      palm: 'back',
      fingers: 'up 25 in',
    },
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
      // The top hand lies outside the lower one, so that the fingers curl into each other.
      { place: 'left palm', cm: 10, toward: 'up', of: 'right palm' },
      { place: 'left palm', cm: 3, toward: 'back', of: 'right palm' },
      { place: 'left palm', cm: 5, toward: 'left', of: 'right palm' },
      { aim: 'hip line', along: 'left' },
      { touch: 'right knee', to: 'left knee', from: 'up' },
      { aim: 'trunk', along: 'up' },
    ],
  },
} satisfies PoseSource;
