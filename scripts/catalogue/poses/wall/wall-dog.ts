import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'wall-dog',
  nameEnglish: 'Wall Dog',
  nameSanskrit: 'Wall Adho Mukha Svanasana',
  aliases: [
    'half dog',
    'downward dog at the wall',
    'puppy at the wall',
    'l stretch',
    'half forward bend at the wall',
  ],
  difficulty: 'beginner',
  family: 'wall',
  bodyAreas: ['shoulders', 'back', 'hamstrings'],
  twoSided: false,
  imageDescription:
    'A person bends at the hips with both palms on a wall, arms and back in one nearly level line and the legs upright beneath the hips.',
  steps: [
    'Face a wall and put your palms on it at the height of your lower ribs, shoulder-width apart.',
    'Walk your feet back and tip from your hips, until your arms and back make one long line.',
    'Set your feet under your hips, hip-width apart, with your knees unlocked.',
    'Press the wall away and draw your hips back. Keep your ears between your arms and breathe slowly.',
    'Bend your knees, walk towards the wall and stand up.',
  ],
  cue: 'Press the wall away and lengthen your back.',
  benefits: [
    'Stretches the shoulders, back and backs of the legs.',
    'Teaches Downward Dog with little weight on the wrists.',
  ],
  mistakes: [
    'Rounding the back to keep the legs straight.',
    'Letting the chest and head sag below the arms.',
  ],
  easier: { text: 'Put your hands higher on the wall, at shoulder height, and bend your knees.' },
  startsFrom: 'mountain',
  counterPose: 'mountain',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 90,
  mechanics: ['arms-overhead', 'wrists-bent-back'],
  advice: {
    shoulder: 'Take your hands wider and tip forward less, stopping before your shoulder pinches.',
    wrist: 'Rest your hands on a worktop instead, with your wrists straight.',
  },
  cautions: [
    {
      condition: 'glaucoma',
      level: 'modify',
      advice: 'Put your hands at shoulder height, so that your head stays well above your heart.',
    },
  ],
  posture: {
    camera: { turn: -104, tilt: 8 },
    pelvis: { up: 'forward 10 up', front: 'down' },
    arms: { upper: 'forward 12 up', palm: 'forward', fingers: 'up' },
    legs: { upper: 'down 6 forward', lower: 'down 6 back', toes: 'forward' },
    mat: ['sole'],
    facts: [
      { bend: 'knee', degrees: 12 },
      { stack: 'hip', over: 'ankle' },
      { inLine: ['wrist', 'shoulder', 'hip'] },
    ],
    props: [{ prop: 'wall', at: 'forward', touching: ['palm'] }],
  },
} satisfies PoseSource;
