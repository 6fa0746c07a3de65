import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'wall-calf-stretch',
  nameEnglish: 'Wall Calf Stretch',
  nameSanskrit: 'Wall Virabhadrasana I',
  aliases: ['calf stretch', 'calves', 'achilles stretch', "runner's stretch", 'heel stretch'],
  difficulty: 'beginner',
  family: 'wall',
  bodyAreas: ['feet', 'hamstrings'],
  twoSided: true,
  imageDescription:
    'A person leans with both hands on a wall, the left knee bent in front and the right leg straight behind with its heel on the mat.',
  steps: [
    'Face a wall and put your palms on it at shoulder height.',
    'Step your right foot well back, with the toes of both feet pointing at the wall.',
    'Straighten your right leg and press that heel down.',
    'Bend your left knee and lean in, until you feel a stretch in your right calf.',
    'Keep a long line from your head to your back heel, and breathe slowly.',
    'Step your right foot forward and lower your arms.',
  ],
  cue: 'Back heel down, back toes pointing at the wall.',
  benefits: [
    'Stretches the calf and the back of the ankle.',
    'Loosens the ankles for squats and Downward Dog.',
  ],
  mistakes: ['Turning the back foot out.', 'Letting the back heel lift.', 'Bouncing.'],
  easier: { text: 'Take a shorter step back, and lean in less.' },
  startsFrom: 'mountain',
  counterPose: 'mountain',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: [],
  cautions: [
    {
      condition: 'ankle',
      level: 'modify',
      advice:
        'Take a short step and keep the stretch mild. Leave it out after a recent injury to your calf or Achilles tendon.',
    },
    {
      condition: 'knee',
      level: 'modify',
      advice: 'Bend your front knee only a little, keeping it above your ankle.',
    },
  ],
  posture: {
    camera: { turn: -102, tilt: 8 },
    pelvis: { up: 'up 24 forward', front: 'forward' },
    spine: { bend: -4 },
    arms: { upper: 'forward 35 down', lower: 'forward 30 up', palm: 'forward', fingers: 'up' },
    leftLeg: { upper: 'down 38 forward', lower: 'down 5 back', toes: 'forward' },
    rightLeg: { upper: 'down 28 back', toes: 'forward' },
    mat: ['sole'],
    facts: [{ inLine: ['shoulders', 'right hip', 'right ankle'] }],
    props: [{ prop: 'wall', at: 'forward', touching: ['palm'] }],
  },
} satisfies PoseSource;
