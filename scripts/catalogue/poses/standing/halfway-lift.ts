import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'halfway-lift',
  nameEnglish: 'Halfway Lift',
  nameSanskrit: 'Ardha Uttanasana',
  aliases: [
    'half forward fold',
    'half forward bend',
    'standing half forward bend',
    'flat back',
    'half lift',
  ],
  difficulty: 'beginner',
  family: 'standing',
  bodyAreas: ['back', 'hamstrings'],
  twoSided: false,
  imageDescription:
    'A person stands tipped forward from the hips with a flat back, hands on their shins and eyes looking down.',
  steps: [
    'Stand with your feet hip-width apart, soften your knees and tip forward from your hips.',
    'Put your hands on your shins, just below your knees.',
    'Breathe in, straighten your arms and lift your chest until your back is flat.',
    'Look at the floor a little ahead of your feet, so that your neck stays long.',
    'Breathe evenly, reaching the top of your head away from your hips.',
    'Bring your hands to your thighs, and stand up slowly as you breathe in.',
  ],
  cue: 'Long, flat back, with your eyes on the floor.',
  benefits: [
    'Strengthens the muscles along the spine.',
    'Stretches the backs of the thighs.',
    'Teaches you to bend from the hips rather than the waist.',
  ],
  mistakes: ['Reaching for the floor, which rounds the back.', 'Lifting the chin to look forward.'],
  easier: {
    text: 'Bend your knees and put your hands on your thighs, or on the seat of a chair.',
    imageDescription:
      'A person tips forward with soft knees and a flat back, both hands on the seat of a chair.',
    posture: {
      camera: { turn: -76, tilt: 8 },
      pelvis: { up: 'forward 16 up', front: 'down' },
      head: { gaze: 'down 20 forward' },
      arms: { upper: 'down 18 forward', fingers: 'forward' },
      legs: { upper: 'down 18 forward', lower: 'down 6 back', toes: 'forward' },
      mat: ['sole'],
      props: [{ prop: 'chair', facing: 'back', seat: ['palm'] }],
    },
  },
  startsFrom: 'standing-forward-bend',
  counterPose: 'mountain',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 45,
  mechanics: ['mild-inversion'],
  advice: {
    glaucoma:
      'Tip forward from standing with your hands on your thighs, and keep your head above your heart.',
    'high-blood-pressure':
      'Tip forward from standing with your hands on your thighs, and keep your head above your heart.',
    heart:
      'Tip forward from standing with your hands on your thighs, and keep your head above your heart.',
  },
  cautions: [
    {
      condition: 'lower-back',
      level: 'modify',
      advice:
        'Tip forward from standing with bent knees and a straight back, and rest your hands on a chair.',
    },
    {
      condition: 'osteoporosis',
      level: 'modify',
      advice:
        'Tip forward from standing with bent knees and a straight back, and rest your hands on a chair.',
    },
  ],
  posture: {
    camera: { turn: -78, tilt: 8 },
    pelvis: { up: 'forward 6 up', front: 'down' },
    spine: { bend: 2 },
    head: { gaze: 'down 12 forward' },
    arms: { upper: 'down 44 back', fingers: 'down' },
    legs: { upper: 'down 16 forward', lower: 'down 4 back', toes: 'forward' },
    mat: ['sole'],
    facts: [
      { touch: 'palm', to: 'shin', from: 'forward' },
      { place: 'wrist', cm: 3, toward: 'down', of: 'knee' },
      { bend: 'knee', degrees: 18 },
      { level: 'trunk' },
    ],
  },
} satisfies PoseSource;
