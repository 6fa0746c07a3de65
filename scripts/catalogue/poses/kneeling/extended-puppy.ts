import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'extended-puppy',
  nameEnglish: 'Extended Puppy',
  nameSanskrit: 'Uttana Shishosana',
  aliases: ['puppy', 'puppy dog', 'melting heart', 'heart melting pose', 'anahatasana'],
  difficulty: 'beginner',
  family: 'kneeling',
  bodyAreas: ['shoulders', 'chest', 'back'],
  twoSided: false,
  imageDescription:
    'A person kneels with hips high above the knees, arms stretched far forward, chest sinking and forehead on the mat.',
  steps: [
    'Start on your hands and knees, with your knees under your hips.',
    'Walk your hands forward, shoulder-width apart, leaving your hips above your knees.',
    'Breathe out, let your chest sink and rest your forehead on the mat.',
    'Press your palms down so that your elbows stay lifted, and breathe slowly into your upper back.',
    'To come out, walk your hands back under your shoulders, and lift your head slowly.',
  ],
  cue: 'Keep your hips high and let your chest sink.',
  benefits: [
    'Stretches the shoulders, chest and sides of the upper back.',
    'Teaches the long back of Downward Dog with little weight on the wrists.',
  ],
  mistakes: [
    'Letting the hips slide forward of the knees.',
    'Sagging in the lower back, or pushing into a pinch at the shoulders.',
  ],
  easier: {
    text: 'Rest your forehead on a block and your forearms on the mat, or take the same stretch standing with your hands on a wall.',
    poseId: 'wall-dog',
  },
  startsFrom: 'table-top',
  counterPose: 'childs-pose',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 90,
  mechanics: ['kneeling', 'head-below-heart', 'arms-overhead', 'gentle-backbend'],
  advice: {
    shoulder: 'Take your hands wider, bend your elbows and keep your chest higher.',
    glaucoma: 'Stand and stretch with your hands high on a wall, head above your heart, instead.',
    'high-blood-pressure':
      'Rest your elbows and head on the seat of a chair, so that your head is no lower than your heart.',
    heart:
      'Rest your elbows and head on the seat of a chair, so that your head is no lower than your heart.',
  },
  posture: {
    camera: { turn: -78, tilt: 10 },
    pelvis: { up: 'forward 42 down', front: 'down' },
    spine: { bend: -20 },
    head: { gaze: 'down' },
    arms: { upper: 'forward 12 down 8 out', fingers: 'forward' },
    legs: { upper: 'down', lower: 'back' },
    mat: ['shin', 'palm', 'forehead'],
    facts: [{ stack: 'hip', over: 'knee' }],
  },
} satisfies PoseSource;
