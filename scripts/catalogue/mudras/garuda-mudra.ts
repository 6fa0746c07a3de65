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
      pose: { ...HAND_SHAPES.spread, thumb: [64, -10, 15, -5, 35] },
      straight: ['index', 'middle', 'ring', 'little'],
      at: [-1, 0, -1.7],
      fingers: [1.25, 1, 0],
      palm: [0, 0, -1],
      wrist: { lean: -12 },
    },
    // A little higher, so that its thumb comes through above the web of the right hand.
    left: {
      pose: { ...HAND_SHAPES.spread, thumb: [58, 38, -15, 15, 60] },
      straight: ['index', 'middle', 'ring', 'little'],
      at: [1, 1, 1.7],
      fingers: [-1.25, 1, 0],
      palm: [0, 0, -1],
      wrist: { lean: -12 },
    },
    contacts: [['right thumb middle', 'left thumb end']],
    camera: { turn: 180, tilt: 5 },
  },
};

export default mudra;
