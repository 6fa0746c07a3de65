import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'crane',
  nameEnglish: 'Crane',
  nameSanskrit: 'Bakasana',
  aliases: ['bakasan', 'straight arm crow', 'crane pose'],
  difficulty: 'advanced',
  family: 'arm-support',
  bodyAreas: ['arms', 'hands', 'shoulders', 'core'],
  twoSided: false,
  imageDescription:
    'A person balances on straight arms that lean forward, with the knees tucked up by the armpits, the back rounded and the feet lifted close to the hips.',
  steps: [
    'Learn this pose with a teacher. Put a cushion in front of you, squat, and plant your hands shoulder-width apart.',
    'Lift your hips and tuck your knees as close to your armpits as they go.',
    'Look a little ahead, lean forward and lift your feet, drawing your heels towards your hips.',
    'Round your back and push the mat away until your arms are straight, with your shoulders ahead of your wrists.',
    'Grip with your fingertips and keep breathing.',
    'Bend your elbows, shift your weight back and lower your feet.',
  ],
  cue: 'Push the mat away and draw your heels up.',
  benefits: [
    'Strengthens the wrists, arms, shoulders and belly.',
    'Trains balance on straight arms.',
  ],
  mistakes: [
    'Setting the knees too low on the arms.',
    'Leaning further than the wrists can bend.',
    'Letting the hips sink.',
  ],
  easier: {
    text: 'Keep your elbows bent in Crow, so that your upper arms make a shelf for your knees.',
    poseId: 'crow',
  },
  startsFrom: 'garland',
  counterPose: 'childs-pose',
  defaultHoldSec: 10,
  suggestedMaxHoldSec: 30,
  mechanics: [
    'full-weight-on-hands',
    'strong-abdominal-work',
    'risk-of-fall',
    'deep-hip-bend',
    'knee-folded',
    'gentle-rounding',
    'straining',
  ],
  advice: {
    knee: 'Start with your hips high and your knees half bent, and leave your feet on the mat.',
    'lower-back': 'Keep your feet on the mat, and round your back only as far as is comfortable.',
  },
  cautions: [
    {
      condition: 'neck',
      level: 'modify',
      advice: 'Look at the mat close to your hands, and do not lift your chin.',
    },
  ],
  posture: {
    camera: { turn: -78, tilt: 8 },
    range: 'advanced',
    pelvis: { up: 'forward', front: 'down' },
    spine: { bend: 55 },
    head: { gaze: 'down 25 forward' },
    arms: { upper: 'down 22 back', fingers: 'forward', reach: 12 },
    legs: { upper: 'down 50 forward 18 out', lower: 'back 25 up 18 in', point: 60 },
    mat: ['palm'],
    facts: [
      { touch: 'knee', to: 'upper arm' },
      { together: 'big toe' },
      { lift: 'foot', cm: 40 },
      { apart: 'wrist', cm: 38 },
    ],
  },
} satisfies PoseSource;
