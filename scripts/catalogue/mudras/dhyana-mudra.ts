import type { MudraSource } from '@/scripts/catalogue/source';

const mudra: MudraSource = {
  id: 'dhyana-mudra',
  nameEnglish: 'Meditation Gesture',
  nameSanskrit: 'Dhyana Mudra',
  aliases: ['samadhi mudra', 'bhairava mudra', 'dhyan mudra'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'Two hands, palms up, with the right fingers resting on the left. The thumbs rise and their tips meet above the palms.',
  steps: [
    'Sit tall, and rest your left hand in your lap with the palm up.',
    'Lay your right hand on top of it, also palm up, so that the fingers overlap.',
    'Raise your thumbs and let their tips meet above your palms.',
    'Breathe naturally. If your thumbs droop or press, bring them back to a light touch.',
    'To finish, part your thumbs and slide your hands onto your thighs.',
  ],
  cue: 'Right hand on left, thumb tips barely touching.',
  benefits: [
    'Rests the weight of the arms during a long sit.',
    'Shows when you grow sleepy or tense, because the thumbs sag or push.',
    'In tradition, the hands form an empty bowl, a sign of deep meditation.',
  ],
  mistakes: [
    'Holding the hands in the air instead of letting the lap carry them.',
    'Rounding the shoulders to reach the lap.',
  ],
  easier: {
    text: 'Put a folded blanket under your hands, and let your thumbs lie down on your palms.',
  },
  defaultHoldSec: 120,
  suggestedMaxHoldSec: 600,
  suggestedMinutes: 10,
  gesture: {
    right: {
      pose: {
        thumb: [32, 51, -4, 14, 13],
        index: [0, 18, 12, 4],
        middle: [1, 21, 14, 6],
        ring: [-1, 17, 8, 5],
        little: [3, 12, 8, 4],
        cup: 0,
      },
      at: [-11.2, 1.9, -1.1],
      fingers: [0.94, -0.33, -0.01],
      palm: [0.31, 0.9, -0.3],
      wrist: { bend: 10 },
    },
    left: {
      pose: {
        thumb: [31, 59, -4, 7, 14],
        index: [-1, 22, 10, 5],
        middle: [0, 22, 14, 6],
        ring: [1, 20, 8, 1],
        little: [3, 20, 7, 1],
        cup: 5,
      },
      at: [10.4, 1.1, -0.1],
      fingers: [-0.91, -0.42, 0],
      palm: [-0.4, 0.86, -0.32],
      wrist: { bend: 5 },
    },
    contacts: [
      ['right thumb tip', 'left thumb tip'],
      ['right middle', 'left middle'],
      ['right middle tip', 'left palm'],
    ],
    marks: [['right thumb tip', 'left thumb tip']],
    camera: { turn: 0, tilt: 32 },
  },
};

export default mudra;
