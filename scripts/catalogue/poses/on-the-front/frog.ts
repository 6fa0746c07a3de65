import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'frog',
  nameEnglish: 'Full Frog',
  nameSanskrit: 'Bhekasana',
  aliases: ['bhekasan', 'prone frog'],
  difficulty: 'advanced',
  family: 'on-the-front',
  bodyAreas: ['thighs', 'chest', 'back', 'shoulders', 'feet'],
  twoSided: false,
  imageDescription:
    'A person lies on their front with chest lifted and both knees folded, elbows high and hands pressing their feet down beside their hips.',
  steps: [
    'Learn this pose with a teacher, once Half Frog is comfortable. Begin on your front.',
    'Bend both knees, keeping them about hip-width apart, and hold the tops of your feet.',
    'Breathe in, lift your chest and point your elbows up and back.',
    'Swivel your hands until your fingers point the same way as your toes.',
    'Breathe out and ease your feet down beside your hips. Look ahead and keep breathing.',
    'Ease the pressure, let go of your feet slowly and lower your chest and legs.',
  ],
  cue: 'Chest up, hips down. Never force your knees.',
  benefits: [
    'Deeply stretches the fronts of the thighs and ankles.',
    'Stretches the chest and shoulders, and strengthens the back.',
  ],
  mistakes: [
    'Pushing through pain in the knees.',
    'Letting the knees spread and the feet twist outwards.',
  ],
  easier: {
    text: 'Take one leg at a time in Half Frog, with your other forearm on the mat.',
    poseId: 'half-frog',
  },
  startsFrom: 'crocodile',
  counterPose: 'childs-pose',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 30,
  mechanics: [
    'lying-on-belly',
    'deep-backbend',
    'deep-knee-bend',
    'arms-bound',
    'wrists-bent-back',
  ],
  advice: {
    ankle: 'Hold your shins and leave your feet relaxed.',
    wrist: 'Hold your ankles with straight wrists, and do not swivel your hands.',
  },
  cautions: [
    { condition: 'shoulder', level: 'avoid', advice: 'Rest on your forearms in Sphinx instead.' },
  ],
  posture: {
    camera: { turn: -70, tilt: 14 },
    range: 'advanced',
    pelvis: { up: 'forward 8 up', front: 'down' },
    spine: { bend: -62 },
    head: { gaze: 'forward' },
    arms: {
      upper: 'back 20 up 10 out',
      lower: 'down 15 back',
      palm: 'down',
      fingers: 'forward 20 down',
      hand: 'cupped',
      reach: -15,
    },
    legs: { upper: 'back 3 down 4 out', lower: 'forward 18 up 14 out', point: 65 },
    mat: ['front of pelvis', 'knee'],
    facts: [{ touch: 'palm', to: 'top of foot' }],
  },
} satisfies PoseSource;
