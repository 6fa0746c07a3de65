import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'fire-log',
  nameEnglish: 'Fire Log',
  nameSanskrit: 'Agnistambhasana',
  aliases: ['double pigeon', 'ankle to knee', 'square pose', 'firelog'],
  difficulty: 'intermediate',
  family: 'seated',
  bodyAreas: ['hips', 'thighs'],
  twoSided: true,
  imageDescription:
    'A person sits upright with one shin stacked on the other, each ankle in line with the opposite knee, and palms together at their chest.',
  steps: [
    'Sit tall and lay your left shin on the mat, straight across in front of you.',
    'Lift your right leg with your hands, and stack that shin on top of the left.',
    'Rest your right ankle just above your left knee, with your right knee over your left ankle.',
    'Flex both feet, and rest your palms together at your chest.',
    'Breathe slowly. Feel the stretch in your hips, and stop if it is in a knee.',
    'To come out, lean back, lift your top leg off and straighten both legs.',
  ],
  cue: 'Keep your feet flexed, and let your top knee sink by itself.',
  benefits: ['Stretches the outer hips and buttocks deeply.'],
  mistakes: [
    'Pushing the top knee down.',
    'Letting the top foot roll onto its outer edge, with the ankle bent sideways.',
  ],
  easier: {
    text: 'Put your right shin on the mat in front of your left, or stretch the same muscles lying on your back.',
    poseId: 'reclining-pigeon',
  },
  startsFrom: 'easy-pose',
  counterPose: 'staff',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['lotus-legs'],
  advice: {
    hip: 'Sit on a chair with your feet flat and your legs uncrossed instead.',
  },
  posture: {
    camera: { turn: -4, tilt: 12 },
    range: 'advanced',
    arms: {
      upper: 'down 20 out 15 forward',
      lower: 'in 30 forward 10 up',
      fingers: 'up',
      palm: 'in',
    },
    leftLeg: { upper: 'forward 16 out 4 down', lower: 'in', toes: 'forward', point: 0 },
    rightLeg: { upper: 'forward 16 out 11 up', lower: 'in', toes: 'forward', point: 0 },
    mat: ['seat', 'left knee', 'left foot'],
    facts: [
      { together: 'palm' },
      { touch: 'right ankle', to: 'left knee', from: 'up' },
      { stack: 'right knee', over: 'left ankle' },
      { aim: 'trunk', along: 'up' },
    ],
  },
} satisfies PoseSource;
