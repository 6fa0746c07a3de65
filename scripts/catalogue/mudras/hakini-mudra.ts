import type { MudraSource } from '@/scripts/catalogue/source';
import { HAND_SHAPES } from '@/scripts/illustration/hand/shapes';

const mudra: MudraSource = {
  id: 'hakini-mudra',
  nameEnglish: 'Mind Gesture',
  nameSanskrit: 'Hakini Mudra',
  aliases: ['steepled fingers'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'Two hands facing each other with the palms apart. All five spread fingertips touch their twins, like a tent.',
  steps: [
    'Sit tall, and hold your hands in front of your chest with the palms facing each other.',
    'Spread your fingers, and touch each fingertip to its twin, thumbs included.',
    'Keep your palms apart, as if they held a small ball.',
    'Breathe slowly, and move your attention from one pair of fingertips to the next.',
    'To finish, float your hands apart and lower them.',
  ],
  cue: 'Five pairs of fingertips, palms apart.',
  benefits: [
    'Practises even, light pressure through all ten fingers.',
    'In tradition, it is named for the goddess of the brow centre and is used to gather the mind.',
  ],
  mistakes: ['Pushing until the fingers bow backward.', 'Letting the palms close.'],
  easier: { text: 'Rest your forearms on a table or your thighs, and spread your fingers less.' },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 300,
  suggestedMinutes: 3,
  gesture: {
    right: {
      pose: {
        ...HAND_SHAPES.spread,
        thumb: [45, 32, 0, 5, 5],
        index: [14, 22, 14, 8],
        middle: [2, 20, 14, 8],
        ring: [-10, 22, 14, 8],
        little: [-26, 26, 14, 8],
      },
      at: [-8, 0, 0],
      fingers: [0.12, 1, 0],
      palm: [1, 0, 0],
      wrist: { bend: -35 },
    },
    left: 'mirror',
    contacts: [
      ['right thumb tip', 'left thumb tip'],
      ['right index tip', 'left index tip'],
      ['right middle tip', 'left middle tip'],
      ['right ring tip', 'left ring tip'],
      ['right little tip', 'left little tip'],
    ],
    camera: { turn: 155, tilt: 12 },
  },
};

export default mudra;
