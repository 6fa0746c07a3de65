import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'rabbit',
  nameEnglish: 'Rabbit',
  nameSanskrit: 'Sasangasana',
  aliases: ['shashangasana', 'sasangasan', 'bunny pose'],
  difficulty: 'intermediate',
  family: 'kneeling',
  bodyAreas: ['back', 'neck', 'shoulders'],
  twoSided: false,
  imageDescription:
    'A person kneels curled into a tight arch, hips lifted, the top of the head lightly on the mat near the knees and hands holding the heels.',
  steps: [
    'Sit on your heels, then reach back and take hold of them.',
    'Tuck your chin and curl forward, until the top of your head lightly meets the mat near your knees.',
    'Keep a firm hold, and lift your hips until your arms are straight.',
    'Leave your weight on your shins, keep your head still and breathe into your back.',
    'To come out, lower your hips to your heels and uncurl slowly, head last.',
  ],
  cue: 'Hold your heels, round your back and keep your head light.',
  benefits: [
    'Stretches the whole length of the back and the back of the neck.',
    'Stretches between the shoulder blades.',
  ],
  mistakes: ['Rolling your weight onto your head.', 'Turning the head while it is on the mat.'],
  easier: {
    text: "Keep your hips on your heels and rest your forehead down, in Child's Pose.",
    poseId: 'childs-pose',
  },
  startsFrom: 'thunderbolt',
  counterPose: 'thunderbolt',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 30,
  mechanics: [
    'deep-knee-bend',
    'head-below-heart',
    'weight-on-head-or-neck',
    'rounded-forward-fold',
    'arms-bound',
  ],
  advice: {
    shoulder: 'Rest your forearms on the mat beside your head instead of holding your heels.',

    'high-blood-pressure':
      'Keep your hips down, and rest your head on a bolster level with your heart.',
    heart: 'Keep your hips down, and rest your head on a bolster level with your heart.',
  },
  cautions: [
    {
      condition: 'lower-back',
      level: 'avoid',
      advice: "Rest in Child's Pose with your chest on a bolster instead.",
    },
    {
      condition: 'pregnancy',
      level: 'avoid',
      advice: 'Kneel with your knees wide and rest your chest on a bolster instead.',
    },
  ],
  posture: {
    camera: { turn: -84, tilt: 8 },
    range: 'advanced',
    pelvis: { up: 'forward 10 up', front: 'down' },
    spine: { bend: 98 },
    head: { bend: 48 },
    arms: { upper: 'back 15 down 8 out', palm: 'in', hand: 'cupped' },
    legs: { upper: 'down 10 forward', lower: 'back' },
    mat: ['shin', 'crown'],
    facts: [
      { touch: 'palm', to: 'heel' },
      { place: 'forehead', cm: 12, toward: 'forward', of: 'knee' },
    ],
  },
} satisfies PoseSource;
