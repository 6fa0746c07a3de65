import type { MudraSource } from '@/scripts/catalogue/source';
import { HAND_SHAPES } from '@/scripts/illustration/hand/shapes';

const mudra: MudraSource = {
  id: 'yoni-mudra',
  nameEnglish: 'Source Gesture',
  nameSanskrit: 'Yoni Mudra',
  aliases: ['womb gesture', 'downward triangle'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'Two flat hands seen from the back. The thumb tips meet above and the index fingertips meet below, framing a triangle that points down.',
  steps: [
    'Sit or lie down, and lay both palms on your low belly with the fingers slanting down.',
    'Join the tips of your thumbs just below your navel.',
    'Join the tips of your index fingers, to frame a triangle that points down.',
    'Let your other fingers lie alongside, and feel your belly rise into your hands as you breathe in.',
    'To finish, slide your hands apart.',
  ],
  cue: 'Breathe into the triangle between your hands.',
  benefits: [
    'Helps you feel slow belly breathing.',
    'In tradition, it stands for the source of life. Schools arrange the last three fingers in different ways.',
  ],
  mistakes: ['Pressing into the belly.', 'Pushing the elbows forward, which rounds the shoulders.'],
  easier: {
    text: 'Lie on your back with a cushion under each elbow, and let the fingertips part a little.',
  },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 600,
  suggestedMinutes: 5,
  gesture: {
    right: {
      pose: { ...HAND_SHAPES.together, thumb: [55, 5, 0, 0, -10] },
      straight: ['index', 'middle', 'ring', 'little'],
      at: [-12.5, 0, 0],
      fingers: [0.65, -1, 0],
      palm: [0, 0, -1],
      wrist: { lean: -5 },
    },
    left: 'mirror',
    contacts: [
      ['right thumb tip', 'left thumb tip'],
      ['right index tip', 'left index tip'],
    ],
    marks: [
      ['right thumb tip', 'left thumb tip'],
      ['right index tip', 'left index tip'],
    ],
    camera: { turn: 0, tilt: 5 },
  },
};

export default mudra;
