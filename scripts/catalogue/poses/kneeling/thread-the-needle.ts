import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'thread-the-needle',
  nameEnglish: 'Thread the Needle',
  nameSanskrit: 'Parsva Balasana',
  aliases: [
    'threading the needle',
    "revolved child's pose",
    'kneeling shoulder stretch',
    'parshva balasana',
  ],
  difficulty: 'beginner',
  family: 'kneeling',
  bodyAreas: ['shoulders', 'back'],
  twoSided: true,
  imageDescription:
    'A person kneels with hips high and the right arm threaded under the chest, palm up. The right shoulder and side of the head rest on the mat, and the left arm reaches forward.',
  steps: [
    'Start on your hands and knees, with your knees under your hips.',
    'Breathe out and slide your right arm under your chest to the left, palm up.',
    'Lower your right shoulder and the side of your head to the mat, keeping your hips above your knees.',
    'Walk your left hand forward, and press it down to keep weight off your neck.',
    'Breathe slowly into the space between your shoulder blades.',
    'To come out, bring your left hand under its shoulder, press up and draw your right arm back.',
  ],
  cue: 'Rest on your shoulder, and breathe into your upper back.',
  benefits: ['Stretches the back of the shoulder and the upper back.', 'Gently turns the spine.'],
  mistakes: [
    'Resting your weight on your head instead of your shoulder.',
    'Letting the hips swing to one side.',
  ],
  easier: {
    text: 'Rest your lower shoulder and head on a bolster, so that you turn less, or do a gentle twist on a chair.',
    poseId: 'chair-twist',
  },
  startsFrom: 'table-top',
  counterPose: 'table-top',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: [
    'kneeling',
    'head-below-heart',
    'gentle-twist',
    'neck-turned-or-tipped',
    'arms-overhead',
  ],
  advice: {
    neck: 'Rest your head on a cushion, and keep your weight on your shoulder and hand.',
    shoulder:
      'Support your lower shoulder on a bolster, and keep your other hand beside your face.',
    glaucoma: 'Sit on a chair and draw one arm across your chest instead.',
    'high-blood-pressure':
      'Slide your arm through only part way, and keep your head level with your heart.',
    heart: 'Slide your arm through only part way, and keep your head level with your heart.',
  },
  cautions: [
    {
      condition: 'wrist',
      level: 'modify',
      advice: 'Rest on the forearm of your supporting arm rather than on its hand.',
    },
  ],
  posture: {
    camera: { turn: 52, tilt: 17 },
    pelvis: { up: 'forward 32 down', front: 'down 12 left' },
    spine: { twist: 62 },
    head: { gaze: 'left' },
    rightArm: { upper: 'left', palm: 'up', hand: 'relaxed', reach: 15 },
    leftArm: { upper: 'forward 35 down', fingers: 'forward' },
    legs: { upper: 'down', lower: 'back' },
    mat: ['shin', 'right shoulder', 'right back of hand', 'head', 'left palm'],
    facts: [{ aim: 'left thigh', along: 'down' }],
  },
} satisfies PoseSource;
