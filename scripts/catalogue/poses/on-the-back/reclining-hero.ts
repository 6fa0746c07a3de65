import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'reclining-hero',
  nameEnglish: 'Reclining Hero',
  nameSanskrit: 'Supta Virasana',
  aliases: ['supt virasana', 'supta veerasana', 'reclined hero', 'saddle'],
  difficulty: 'advanced',
  family: 'on-the-back',
  bodyAreas: ['thighs', 'hips', 'feet'],
  twoSided: false,
  imageDescription:
    'A person lies on their back with both knees fully bent on the mat, a foot beside each hip and arms resting palms up.',
  steps: [
    'Learn this pose with a teacher, once you can sit between your heels with ease.',
    'Kneel and sit between your feet, with your toes pointing straight back.',
    'Lean back onto your hands, then your forearms, lengthening your tailbone towards your knees.',
    'If your knees stay down and free of pain, lie back and rest your arms by your sides.',
    'Breathe slowly, and let your lower ribs sink.',
    'Press up onto your forearms and then your hands, come forward and straighten your legs.',
  ],
  cue: 'Keep your knees down. Come up at once if they hurt.',
  benefits: ['Deeply stretches the fronts of the thighs, hips and ankles.'],
  mistakes: [
    'Lying back although the knees lift or hurt.',
    'Turning the feet out to the sides.',
    'Letting the lower back arch sharply.',
  ],
  easier: {
    text: 'Stay upright and sit on a block, or lean back only as far as your hands.',
    poseId: 'hero',
  },
  startsFrom: 'hero',
  counterPose: 'downward-dog',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['lying-on-back', 'deep-knee-bend', 'deep-backbend'],
  cautions: [
    {
      condition: 'ankle',
      level: 'avoid',
      advice: 'Choose a thigh stretch that puts no weight on your ankles instead.',
    },
  ],
  posture: {
    camera: { turn: -70, tilt: 28 },
    range: 'advanced',
    pelvis: { up: 'back 22 up', front: 'up' },
    spine: { bend: -35 },
    head: { gaze: 'up' },
    arms: { upper: 'forward 35 out 10 down', lower: 'forward 38 out', hand: 'relaxed' },
    legs: { upper: 'forward 4 down', lower: 'back 22 out', sole: 'up', toes: 'back' },
    mat: ['hips', 'upper back', 'back of head', 'shin', 'back of hand'],
  },
} satisfies PoseSource;
