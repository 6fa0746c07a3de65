import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'kneeling-wrist-stretch',
  nameEnglish: 'Kneeling Wrist Stretch',
  nameSanskrit: 'Bharmanasana Wrist Stretch',
  aliases: [
    'wrist stretch',
    'forearm stretch',
    'table top wrist stretch',
    'reverse wrist stretch',
    'wrist warm up',
  ],
  difficulty: 'beginner',
  family: 'kneeling',
  bodyAreas: ['hands', 'arms'],
  twoSided: false,
  imageDescription:
    'A person on hands and knees has turned their hands so that the fingers point back at the knees, and leans the hips slightly back.',
  steps: [
    'Start on your hands and knees, with your hands a little closer to your knees than usual.',
    'One at a time, turn your hands outwards until your fingers point towards your knees, or as near as is comfortable.',
    'Keep your palms down, and ease your hips back until you feel a mild stretch in your forearms.',
    'Leave most of your weight on your legs, and breathe slowly.',
    'To come out, peel your hands off the mat one at a time and turn them forward.',
  ],
  cue: 'Keep your hands light, and the stretch mild.',
  benefits: [
    'Stretches the inner forearms, wrists and fingers.',
    'Prepares the wrists for poses on the hands.',
  ],
  mistakes: [
    'Leaning forward onto the turned wrists.',
    'Carrying on through tingling or sharp pain.',
  ],
  easier: {
    text: 'Turn one hand at a time, or point your fingers only out to the sides.',
  },
  startsFrom: 'table-top',
  counterPose: 'childs-pose',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 30,
  mechanics: ['kneeling', 'weight-on-hands'],
  advice: { knee: 'Stand and do the stretch with your palms on a table.' },
  cautions: [
    {
      condition: 'wrist',
      level: 'avoid',
      advice: 'Sit and make slow, small circles with your hands, with no weight on them, instead.',
    },
  ],
  posture: {
    camera: { turn: -74, tilt: 16 },
    pelvis: { up: 'forward 10 up', front: 'down' },
    head: { gaze: 'down 15 forward' },
    arms: { upper: 'down 14 forward', fingers: 'back', hand: 'spread' },
    legs: { upper: 'down 26 forward', lower: 'back' },
    mat: ['palm', 'shin'],
    facts: [{ place: 'fingertips', cm: 17, toward: 'back', of: 'wrist' }],
  },
} satisfies PoseSource;
