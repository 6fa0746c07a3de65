import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'table-top',
  nameEnglish: 'Table Top',
  nameSanskrit: 'Bharmanasana',
  aliases: ['tabletop', 'table', 'all fours', 'hands and knees', 'box pose', 'chakravakasana'],
  difficulty: 'beginner',
  family: 'kneeling',
  bodyAreas: ['core', 'arms', 'back'],
  twoSided: false,
  imageDescription:
    'A person is on hands and knees with a flat back, wrists under shoulders and knees under hips.',
  steps: [
    'Come down onto your hands and knees.',
    'Place your wrists under your shoulders, and your knees under your hips.',
    'Spread your fingers, and rest the tops of your feet on the mat.',
    'Look down between your hands, with your back as flat as a table.',
    'Breathe evenly, pushing the mat away and keeping your belly lightly firm.',
    'To come out, walk your hands back and sit to one side.',
  ],
  cue: 'Flat back, long neck, steady breath.',
  benefits: [
    'Teaches you where a level, neutral spine is.',
    'Gets the wrists and shoulders used to bearing weight.',
  ],
  mistakes: ['Letting the belly and head hang.', 'Locking the elbows.'],
  easier: {
    text: 'Put a folded blanket under your knees, or stand and put your hands on the seat of a chair.',
  },
  startsFrom: null,
  counterPose: 'childs-pose',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['kneeling', 'weight-on-hands'],
  advice: {
    knee: 'Kneel on a folded blanket, or stand and put your hands on the seat of a chair.',
    wrist: 'Make fists and rest on your knuckles, or put your forearms on blocks.',
  },
  posture: {
    camera: { turn: -72, tilt: 10 },
    pelvis: { up: 'forward 8 up', front: 'down' },
    head: { gaze: 'down 8 forward' },
    arms: { upper: 'down', fingers: 'forward' },
    legs: { upper: 'down', lower: 'back' },
    mat: ['palm', 'shin'],
    facts: [
      { stack: 'shoulder', over: 'wrist' },
      { stack: 'hip', over: 'knee' },
    ],
  },
} satisfies PoseSource;
