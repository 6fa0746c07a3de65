import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'eagle',
  nameEnglish: 'Eagle',
  nameSanskrit: 'Garudasana',
  aliases: ['garudasan', 'garuda pose', 'standing eagle'],
  difficulty: 'intermediate',
  family: 'balance',
  bodyAreas: ['shoulders', 'hips', 'thighs', 'feet'],
  twoSided: true,
  imageDescription:
    'A person balances on a bent left leg with the right leg wrapped over it, and the forearms twined in front of the face, right elbow underneath.',
  steps: [
    'Stand tall, bend both knees and shift your weight onto your left foot.',
    'Cross your right thigh high over your left. If it reaches easily, hook your foot behind your left calf.',
    'Reach your arms forward, and cross your right arm under your left at the elbows.',
    'Bend your elbows, fingers to the ceiling, and bring the backs of your hands or your palms together.',
    'Lift your elbows towards shoulder height, sit a little lower and breathe into your upper back.',
    'Unwind your arms, then your legs, and stand tall.',
  ],
  cue: 'Squeeze your thighs together, lift your elbows and breathe.',
  benefits: [
    'Stretches the upper back, shoulders and outer hips.',
    'Strengthens the standing ankle and thigh.',
    'Trains balance and concentration.',
  ],
  mistakes: [
    'Forcing the foot behind the calf, which twists the knee.',
    'Hunching the shoulders up to the ears.',
  ],
  easier: {
    text: 'Rest the toes of your crossed leg on the mat, and hug your shoulders instead of twining your arms. You can also do the arms alone, on a chair.',
    poseId: 'chair-eagle-arms',
  },
  startsFrom: 'mountain',
  counterPose: 'mountain',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: ['one-leg-balance', 'loaded-knee-bend', 'arms-bound', 'deep-hip-bend'],
  advice: {
    knee: 'Cross only your ankles, with your toes on the mat and your knees barely bent.',
    shoulder: 'Cross your arms over your chest and hold your shoulders.',

    balance: 'Sit on a chair with both feet down, and do only the arms.',
    pregnancy: 'Sit on a chair with both feet down, and do only the arms.',
  },
  cautions: [
    {
      condition: 'hip',
      level: 'avoid',
      advice:
        'Keep your legs uncrossed and do only the arms instead, above all after a hip replacement.',
    },
  ],
  posture: {
    camera: { turn: -14, tilt: 6 },
    range: 'advanced',
    pelvis: { up: 'up 30 forward', front: 'forward' },
    spine: { bend: -20 },
    head: { gaze: 'forward' },
    leftArm: {
      upper: 'forward 42 in 5 down',
      lower: 'up 20 out 20 forward',
      fingers: 'up',
      palm: 'out',
    },
    rightArm: {
      upper: 'forward 45 in 22 down',
      lower: 'up 25 out 25 forward',
      fingers: 'up',
      palm: 'out',
    },
    leftLeg: { upper: 'down 52 forward 16 in', lower: 'down 28 back', toes: 'forward' },
    rightLeg: { upper: 'down 68 forward 24 in', lower: 'down 58 back', point: 25 },
    mat: ['left sole'],
    facts: [
      { touch: 'right thigh', to: 'left thigh' },
      { touch: 'right toes', to: 'left shin' },
      { touch: 'left elbow', to: 'right elbow', from: 'up 45 right' },
      { together: 'hand' },
      { place: 'right elbow', cm: 5, toward: 'left', of: 'left elbow' },
      { aim: 'left foot', along: 'forward' },
      { bend: 'left knee', degrees: 80 },
      { place: 'left knee', cm: 5, toward: 'right', of: 'left ankle' },
      { place: 'right knee', cm: 15, toward: 'up', of: 'left knee' },
      { place: 'right knee', cm: 5, toward: 'left', of: 'left knee' },
      { level: 'shoulder line' },
    ],
  },
} satisfies PoseSource;
