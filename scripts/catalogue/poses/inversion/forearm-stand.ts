import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'forearm-stand',
  nameEnglish: 'Forearm Stand',
  nameSanskrit: 'Pincha Mayurasana',
  aliases: ['pinca mayurasana', 'pincha', 'feathered peacock', 'forearm balance', 'elbow stand'],
  difficulty: 'advanced',
  family: 'inversion',
  bodyAreas: ['shoulders', 'arms', 'core'],
  twoSided: false,
  imageDescription:
    'A person balances upside down on parallel forearms, with the palms flat, the head clear of the mat and both legs straight up.',
  steps: [
    'Learn this pose with a teacher. Kneel facing a wall and lay your forearms down, parallel and shoulder-width apart.',
    'Lift your hips and walk your feet in until your shoulders are over your elbows.',
    'Swing one leg up and push off lightly with the other, until both heels meet the wall.',
    'Press your forearms down to keep your head off the mat, and look between them.',
    'Draw your ribs in and keep breathing. When you are steady, ease your heels off the wall.',
    'Lower one foot and then the other, then kneel and rest with your head down.',
  ],
  cue: 'Press your forearms down and lift out of your shoulders.',
  benefits: ['Strengthens the shoulders, upper back and belly.', 'Trains balance upside down.'],
  mistakes: [
    'Letting the elbows slide apart.',
    'Sinking until the head touches the mat.',
    'Sagging into the lower back.',
  ],
  easier: {
    text: 'Stay in Dolphin with both feet down, and try lifting one leg at a time.',
    poseId: 'dolphin',
  },
  startsFrom: 'dolphin',
  counterPose: 'childs-pose',
  defaultHoldSec: 10,
  suggestedMaxHoldSec: 30,
  mechanics: ['full-inversion', 'arms-loaded-overhead', 'risk-of-fall', 'strong-abdominal-work'],
  cautions: [
    {
      condition: 'lower-back',
      level: 'modify',
      advice: 'Keep your ribs drawn in, and come down as soon as your lower back starts to arch.',
    },
    {
      condition: 'neck',
      level: 'avoid',
      advice: 'Lie with your legs up a wall instead.',
    },
  ],
  posture: {
    camera: { turn: -68, tilt: 8 },
    range: 'advanced',
    pelvis: { up: 'down 5 back', front: 'back' },
    spine: { bend: -18 },
    head: { bend: -50 },
    arms: { upper: 'down 10 back', lower: 'forward', fingers: 'forward', shrug: 15 },
    legs: { upper: 'up 2 in', point: 55 },
    mat: ['elbow', 'palm'],
    facts: [
      { lift: 'head', cm: 7 },
      { apart: 'elbow', cm: 36 },
      { apart: 'wrist', cm: 34 },
    ],
  },
} satisfies PoseSource;
