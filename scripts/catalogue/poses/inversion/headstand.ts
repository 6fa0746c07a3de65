import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'headstand',
  nameEnglish: 'Headstand',
  nameSanskrit: 'Salamba Sirsasana',
  aliases: [
    'sirsasana',
    'shirshasana',
    'sirshasana',
    'shirshasan',
    'head stand',
    'supported headstand',
  ],
  difficulty: 'advanced',
  family: 'inversion',
  bodyAreas: ['shoulders', 'arms', 'core'],
  twoSided: false,
  imageDescription:
    'A person balances upside down on the forearms and the crown of the head, with the fingers interlaced behind the head and both legs straight up.',
  steps: [
    'Learn this pose with a teacher. Kneel and set your forearms on the mat, with your elbows shoulder-width apart.',
    'Interlace your fingers. Place the crown of your head on the mat, with the back of your head against your hands.',
    'Press your forearms down and lift your shoulders, so that your arms carry most of your weight.',
    'Straighten your knees and walk your feet in until your hips are over your shoulders.',
    'Draw your knees to your chest without jumping, then slowly straighten your legs upwards.',
    'Keep your head still and breathe evenly. Come down at once if your neck hurts.',
    'Bend your knees, lower your feet slowly, and rest with your head down before you sit up.',
  ],
  cue: 'Press your forearms down and lift your shoulders away from the mat.',
  benefits: ['Strengthens the shoulders, upper back and belly.', 'Trains balance upside down.'],
  mistakes: [
    'Letting the head and neck carry the weight.',
    'Kicking or jumping up.',
    'Letting the elbows slide apart.',
  ],
  easier: {
    text: 'Stay in Dolphin, with your feet on the mat and your head off it. It builds the same shoulder strength with no weight on your neck.',
    poseId: 'dolphin',
  },
  startsFrom: 'dolphin',
  counterPose: 'childs-pose',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 60,
  mechanics: [
    'full-inversion',
    'weight-on-head-or-neck',
    'arms-loaded-overhead',
    'risk-of-fall',
    'strong-abdominal-work',
  ],
  cautions: [
    {
      condition: 'lower-back',
      level: 'modify',
      advice: 'Keep your ribs drawn in, and come down as soon as your lower back starts to arch.',
    },
  ],
  posture: {
    camera: { turn: -150, tilt: 8 },
    range: 'advanced',
    pelvis: { up: 'down', front: 'back' },
    arms: { upper: 'down 35 back 8 out', lower: 'forward 38 in', hand: 'interlaced', palm: 'in' },
    legs: { upper: 'up 3 in', point: 45 },
    mat: ['crown', 'elbow', 'hand'],
    facts: [
      { together: 'hand' },
      { apart: 'elbow', cm: 38 },
      { touch: 'palm', to: 'head' },
      { inLine: ['shoulder', 'hip', 'ankle'] },
      { aim: 'leg', along: 'up 3 in' },
    ],
  },
} satisfies PoseSource;
