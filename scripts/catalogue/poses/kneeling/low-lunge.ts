import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'low-lunge',
  nameEnglish: 'Low Lunge',
  nameSanskrit: 'Anjaneyasana',
  aliases: ['crescent moon', 'kneeling lunge', 'low crescent lunge', 'anjaneyasan'],
  difficulty: 'beginner',
  family: 'kneeling',
  bodyAreas: ['hips', 'thighs'],
  twoSided: true,
  imageDescription:
    'A person lunges with the right foot forward and the left knee on the mat behind, body upright and arms overhead.',
  steps: [
    'Start on your hands and knees. Step your right foot between your hands, helping it with a hand if you need to.',
    'Slide your left knee back a little, and rest the top of that foot on the mat.',
    'Bring your hands to your right thigh and lift your chest.',
    'Ease your hips forward until your right knee is above your ankle.',
    'Breathe in and raise your arms overhead. Breathe slowly, with your tailbone heavy.',
    'Breathe out, lower your hands to the mat and bring your right knee back.',
  ],
  cue: 'Let your hips ease forward as your chest lifts.',
  benefits: [
    'Stretches the front of the hip and thigh of the back leg.',
    'Strengthens the front leg and trains balance.',
  ],
  mistakes: [
    'Arching the lower back instead of stretching the hip.',
    'Taking too short a step, so that the front heel lifts.',
  ],
  easier: {
    text: 'Keep your hands on tall blocks, one on each side of your front leg. If your back knee is tender, put a folded blanket under it.',
    imageDescription:
      'A person lunges with the right foot forward and the left knee on the mat, chest lifted and each hand on a tall block.',
    posture: {
      camera: { turn: -68, tilt: 10 },
      pelvis: { up: 'up 42 forward', front: 'forward' },
      spine: { bend: -10 },
      head: { gaze: 'forward 20 down' },
      arms: { upper: 'down 8 out', fingers: 'forward' },
      rightLeg: { upper: 'forward 8 up', lower: 'down', toes: 'forward' },
      leftLeg: { upper: 'down 35 back', lower: 'back' },
      mat: ['right sole', 'left shin'],
      facts: [{ stack: 'right knee', over: 'right ankle' }],
      props: [{ prop: 'block', under: 'palm', height: 'high' }],
    },
  },
  startsFrom: 'table-top',
  counterPose: 'childs-pose',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: [
    'kneeling',
    'loaded-knee-bend',
    'arms-overhead',
    'deep-hip-bend',
    'gentle-backbend',
    'unsteady-stance',
  ],
  advice: {
    knee: 'Pad your back knee with a folded blanket. If it still hurts, take a short standing lunge and hold a chair.',
    shoulder: 'Keep your hands on your front thigh.',
    balance:
      'Set your front foot a little out to the side, and keep your hands on blocks or a chair.',
    pregnancy:
      'Set your front foot a little out to the side, and keep your hands on blocks or a chair.',
  },
  posture: {
    camera: { turn: -62, tilt: 8 },
    pelvis: { up: 'up 12 forward', front: 'forward' },
    spine: { bend: -19 },
    head: { gaze: 'forward 8 up' },
    arms: { upper: 'up 3 out', palm: 'in' },
    rightLeg: { upper: 'forward 10 up', lower: 'down', toes: 'forward' },
    leftLeg: { upper: 'down 38 back', lower: 'back' },
    mat: ['right sole', 'left shin'],
    facts: [{ stack: 'right knee', over: 'right ankle' }],
  },
} satisfies PoseSource;
