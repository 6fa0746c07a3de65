import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'front-splits',
  nameEnglish: 'Front Splits',
  nameSanskrit: 'Hanumanasana',
  aliases: ['monkey pose', 'monkey', 'hanuman', 'full splits', 'hanumanasan'],
  difficulty: 'advanced',
  family: 'seated',
  bodyAreas: ['hamstrings', 'hips', 'thighs'],
  twoSided: true,
  imageDescription:
    'A person sits in the splits, one leg straight in front and the other straight behind, with their trunk upright and arms overhead.',
  steps: [
    'Learn this pose with a teacher, and only when your legs are thoroughly warm.',
    'From a low lunge with your right foot forward, put your hands on the mat or on blocks.',
    'Slide your right heel forward until the leg is straight, kneecap facing up.',
    'Ease your left knee back, keeping both hips facing forward. Stop at a mild stretch, and breathe slowly.',
    'Only if both legs rest on the mat, lift your chest and raise your arms.',
    'To come out, take your weight on your hands, bend your right knee and draw your legs in.',
  ],
  cue: 'Keep your hips square, and never bounce.',
  benefits: [
    'Stretches the hamstrings of the front leg.',
    'Stretches the front of the hip and thigh of the back leg.',
  ],
  mistakes: [
    'Twisting the hips open to get lower.',
    'Pushing through a sharp pull just under the buttock.',
  ],
  easier: {
    text: 'Keep your hips high and your left knee bent on the mat, with your weight on a tall block under each hand.',
    poseId: 'half-splits',
    imageDescription:
      'A person is partway into the splits, front leg straight and back knee on the mat, with each hand on a tall block.',
    posture: {
      camera: { turn: -62, tilt: 10 },
      range: 'advanced',
      pelvis: { up: 'up 32 forward', front: 'forward' },
      spine: { bend: -18 },
      head: { gaze: 'forward' },
      arms: { upper: 'down 14 out', fingers: 'forward', palm: 'down' },
      rightLeg: { upper: 'forward 14 down', toes: 'up', kneecap: 'up' },
      leftLeg: { upper: 'back 26 down', lower: 'back', point: 72 },
      mat: ['right heel', 'left shin'],
      props: [{ prop: 'block', under: 'palm', height: 'high' }],
    },
  },
  startsFrom: 'half-splits',
  counterPose: 'childs-pose',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['extreme-hip-range', 'kneeling', 'gentle-backbend', 'arms-overhead'],
  advice: {
    knee: 'Pad your back knee with a blanket, and keep your front knee slightly bent.',
    'lower-back':
      'Keep your hands on blocks and lean forward, so that your lower back does not arch.',
    shoulder: 'Leave your arms down.',
  },
  cautions: [
    {
      condition: 'wrist',
      level: 'modify',
      advice: 'Rest your forearms on the seat of a chair rather than leaning on your hands.',
    },
  ],
  posture: {
    camera: { turn: -62, tilt: 10 },
    range: 'advanced',
    pelvis: { up: 'up 32 forward', front: 'forward' },
    spine: { bend: -42 },
    head: { gaze: 'forward' },
    arms: { upper: 'up 8 back', palm: 'in' },
    rightLeg: { upper: 'forward 4 down', point: 35, kneecap: 'up' },
    leftLeg: { upper: 'back 5 down', kneecap: 'down', point: 72 },
    mat: ['right heel', 'right thigh', 'left knee', 'left top of foot'],
  },
} satisfies PoseSource;
