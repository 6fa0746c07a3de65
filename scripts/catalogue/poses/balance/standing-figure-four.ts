import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'standing-figure-four',
  nameEnglish: 'Standing Figure Four',
  nameSanskrit: 'Eka Pada Utkatasana',
  aliases: [
    'one-legged chair',
    'single leg utkatasana',
    'standing pigeon',
    'standing figure 4',
    'half chair',
  ],
  difficulty: 'intermediate',
  family: 'balance',
  bodyAreas: ['hips', 'thighs', 'feet'],
  twoSided: true,
  imageDescription:
    'A person sits back on a bent left leg, with the right ankle across the left thigh, the knee out to the side and the palms together at the chest.',
  steps: [
    'Stand tall, bend your knees a little and shift your weight onto your left foot.',
    'Lay your right ankle across your left thigh, just above the knee.',
    'Flex your right foot, and let the knee open out to the side.',
    'Bring your palms together at your chest. Breathe out and send your hips back as if to sit.',
    'Keep your back long, look at one spot on the floor ahead and breathe evenly.',
    'Breathe in to rise, then uncross your leg.',
  ],
  cue: 'Keep your top foot flexed and sit your hips back.',
  benefits: [
    'Stretches the buttock and outer hip of the crossed leg.',
    'Strengthens the standing thigh and ankle.',
    'Trains balance.',
  ],
  mistakes: [
    'Pushing the top knee down.',
    'Resting the ankle on the kneecap.',
    'Letting the standing knee fall inwards.',
  ],
  easier: {
    text: 'Hold the back of a sturdy chair, or take the same stretch sitting on it.',
    poseId: 'chair-figure-four',
  },
  startsFrom: 'chair',
  counterPose: 'mountain',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: ['one-leg-balance', 'loaded-knee-bend', 'deep-hip-bend'],
  advice: {
    knee: 'Sit on a chair and cross your ankle low on your shin. Stop if either knee hurts.',
  },
  posture: {
    camera: { turn: -38, tilt: 8 },
    pelvis: { up: 'up 38 forward', front: 'forward' },
    spine: { bend: -8 },
    head: { gaze: 'forward 15 down' },
    arms: {
      upper: 'down 25 out 25 forward',
      lower: 'in 35 forward 15 up',
      palm: 'in',
      fingers: 'up 20 forward',
    },
    leftLeg: { upper: 'down 60 forward 6 in', lower: 'down 24 back', toes: 'forward' },
    rightLeg: { upper: 'forward 42 out 12 down', lower: 'in 5 up', point: -15 },
    mat: ['left sole'],
    facts: [
      { touch: 'right ankle', to: 'left thigh', from: 'up' },
      { place: 'right ankle', cm: 7, toward: 'back', of: 'left knee' },
      { together: 'palm' },
      { level: 'hip line' },
      { bend: 'left knee', degrees: 80 },
      { aim: 'left foot', along: 'forward' },
    ],
  },
} satisfies PoseSource;
