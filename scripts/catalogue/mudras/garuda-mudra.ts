import type { MudraSource } from '@/scripts/catalogue/source';
import { HAND_SHAPES } from '@/scripts/illustration/hand/shapes';

const mudra: MudraSource = {
  id: 'garuda-mudra',
  nameEnglish: 'Eagle Gesture',
  nameSanskrit: 'Garuda Mudra',
  aliases: ['garud mudra', 'bird gesture'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'Two hands crossed at the wrists, seen from the palm side. The thumbs hook together in the middle and the fingers spread to each side like wings.',
  steps: [
    'Hold both hands in front of your chest, with the palms facing you.',
    'Cross your wrists, with your right hand nearer to you.',
    'Hook your thumbs around each other.',
    'Spread your fingers out like two wings, and breathe wide into your ribs.',
    'To finish, unhook your thumbs and uncross your hands.',
  ],
  cue: 'Thumbs hooked, fingers wide like wings.',
  benefits: [
    'Stretches the thumbs and the spaces between the fingers.',
    'In tradition, it shows Garuda, the great bird who carries Vishnu, and stands for freedom.',
  ],
  mistakes: [
    'Tugging on the thumbs. They only link.',
    'Lifting the elbows and tightening the neck.',
  ],
  easier: { text: 'Lay your crossed hands on your chest, with the thumbs side by side.' },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 300,
  suggestedMinutes: 3,
  gesture: {
    right: {
      pose: { ...HAND_SHAPES.spread, thumb: [56, -4, 0, 15, 55] },
      straight: ['index', 'middle', 'ring', 'little'],
      at: [0.7, 0, -1.7],
      fingers: [0.75, 1, 0],
      palm: [0, 0, -1],
    },
    left: {
      pose: { ...HAND_SHAPES.spread, thumb: [56, 16, 0, 15, 55] },
      straight: ['index', 'middle', 'ring', 'little'],
      at: [-0.7, 0, 1.7],
      fingers: [-0.75, 1, 0],
      palm: [0, 0, -1],
    },
    contacts: [['right thumb', 'left thumb']],
    camera: { turn: 180, tilt: 5 },
  },
};

export default mudra;
