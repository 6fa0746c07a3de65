import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'marichi-1',
  nameEnglish: 'Marichi I',
  nameSanskrit: 'Marichyasana I',
  aliases: [
    'marichyasana',
    'marichyasana a',
    'marichyasana 1',
    "marichi's pose",
    'sage marichi',
    'bound seated fold',
  ],
  difficulty: 'intermediate',
  family: 'seated',
  bodyAreas: ['hamstrings', 'shoulders', 'back', 'hips'],
  twoSided: true,
  imageDescription:
    'A person sits folded over one straight leg, the other knee raised, with an arm wrapped round that shin and the hands joined behind their back.',
  steps: [
    'Sit with your legs straight. Stand your right foot close to your seat, a little away from your left thigh.',
    'Reach your right arm forward inside the knee, until your shoulder passes your shin.',
    'Turn the thumb down, and wrap the arm round the front of your shin and behind you.',
    'Take your left arm behind your back, and hook your fingers together.',
    'Breathe in to lengthen. Breathe out, fold over your left leg and keep breathing.',
    'To come out, sit up on a breath in, release your hands and straighten your right leg.',
  ],
  cue: 'Press your right foot down and reach your chest forward.',
  benefits: [
    'Stretches the back and the hamstrings of the straight leg.',
    'Stretches the shoulders.',
  ],
  mistakes: [
    'Letting the raised knee fall outwards.',
    'Wrenching the shoulders to make the hands meet.',
  ],
  easier: {
    text: 'Leave out the wrap, and walk your hands forward on either side of your straight leg.',
    poseId: 'head-to-knee',
  },
  startsFrom: 'staff',
  counterPose: 'reverse-table',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['rounded-forward-fold', 'arms-bound', 'deep-hip-bend', 'knee-folded'],
  advice: {
    osteoporosis: 'Sit tall on a chair and straighten one leg at a time instead.',
  },
  cautions: [
    {
      condition: 'pregnancy',
      level: 'avoid',
      advice: 'Sit tall with your legs apart and lean forward only a little instead.',
    },
    {
      condition: 'hernia',
      level: 'avoid',
      advice: 'Sit tall on a chair and straighten one leg at a time instead.',
    },
  ],
  posture: {
    camera: { turn: -98, tilt: 18 },
    range: 'advanced',
    pelvis: { up: 'up 32 forward', front: 'forward' },
    spine: { bend: 46, side: 6 },
    head: { bend: 0 },
    leftLeg: { upper: 'forward 3 down', toes: 'up' },
    rightLeg: { upper: 'up 25 forward 18 out', lower: 'down 5 forward 5 in', toes: 'forward' },
    rightArm: {
      upper: 'out 40 down 5 forward',
      lower: 'back 25 in 10 up',
      hand: 'hook',
      reach: 15,
    },
    leftArm: { upper: 'back 25 down 10 out', lower: 'in 20 back', hand: 'hook' },
    mat: ['seat', 'left heel', 'right sole'],
    facts: [{ together: 'hand' }, { touch: 'right upper arm', to: 'right shin', from: 'forward' }],
  },
} satisfies PoseSource;
