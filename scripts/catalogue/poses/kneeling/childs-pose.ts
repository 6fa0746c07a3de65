import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'childs-pose',
  nameEnglish: "Child's Pose",
  nameSanskrit: 'Balasana',
  aliases: ['child', "extended child's pose", 'utthita balasana', 'resting pose', 'balasan'],
  difficulty: 'beginner',
  family: 'kneeling',
  bodyAreas: ['back', 'hips', 'shoulders'],
  twoSided: false,
  imageDescription:
    'A person kneels with hips on their heels, folded forward with forehead on the mat and arms stretched out in front.',
  steps: [
    'Start on your hands and knees. Bring your big toes together, and your knees a comfortable way apart.',
    'Breathe out and sit your hips back towards your heels.',
    'Walk your hands forward, and lower your chest and forehead towards the mat.',
    'Let your arms rest, and your shoulders and jaw go soft.',
    'Breathe slowly into your back, feeling your ribs widen.',
    'To come up, walk your hands towards your knees and lift your head last.',
  ],
  cue: 'Let your hips sink, and breathe into your back.',
  benefits: [
    'Gently stretches the lower back, hips and ankles.',
    'Gives you a rest between harder poses.',
  ],
  mistakes: [
    'Forcing the hips down to the heels when the knees object.',
    'Leaving the head hanging in the air. Rest it on your hands or a cushion.',
  ],
  easier: {
    text: 'Take your knees wide and lie forward on a bolster or a pile of cushions, with your head turned to one side.',
    imageDescription:
      'A person kneels with knees wide and hips on their heels, resting their chest and one cheek on a bolster, with a forearm on the mat on each side.',
    posture: {
      camera: { turn: -72, tilt: 14 },
      pelvis: { up: 'forward 22 up', front: 'down' },
      spine: { bend: 24 },
      head: { twist: -65 },
      arms: { upper: 'down 30 forward 20 out', lower: 'forward', fingers: 'forward', palm: 'down' },
      legs: { upper: 'forward 25 down 28 out', lower: 'back 24 in' },
      mat: ['shin', 'forearm', 'palm'],
      facts: [{ touch: 'heel', to: 'hips' }],
      props: [{ prop: 'bolster', under: ['chest', 'head'] }],
    },
  },
  startsFrom: 'table-top',
  counterPose: 'table-top',
  defaultHoldSec: 45,
  suggestedMaxHoldSec: 180,
  mechanics: [
    'deep-knee-bend',
    'deep-hip-bend',
    'gentle-rounding',
    'mild-inversion',
    'arms-overhead',
  ],
  advice: {
    knee: 'Sit on a chair and rest your head on your folded arms on a table instead.',
    ankle: 'Put a rolled towel under the fronts of your ankles.',
    shoulder: 'Rest your arms back beside your legs, palms up.',
    glaucoma:
      'Rest your chest and head on a bolster, so that your head is no lower than your heart.',
    'high-blood-pressure':
      'Rest your chest and head on a bolster, so that your head is no lower than your heart.',
    heart: 'Rest your chest and head on a bolster, so that your head is no lower than your heart.',
    'lower-back': 'Support your chest on a bolster, so that your back stays long.',
    osteoporosis: 'Support your chest on a bolster, so that your back stays long.',
  },
  cautions: [
    {
      condition: 'pregnancy',
      level: 'modify',
      advice: 'Take your knees wide to make room for your belly, and rest your chest on a bolster.',
    },
  ],
  posture: {
    camera: { turn: -76, tilt: 12 },
    pelvis: { up: 'forward 22 up', front: 'down' },
    spine: { bend: 42 },
    head: { bend: 5 },
    arms: { upper: 'forward 22 down 8 out', lower: 'forward 5 down', fingers: 'forward' },
    legs: { upper: 'forward 22 down 18 out', lower: 'back 18 in' },
    mat: ['shin', 'forehead', 'palm'],
    facts: [{ touch: 'heel', to: 'hips' }],
  },
} satisfies PoseSource;
