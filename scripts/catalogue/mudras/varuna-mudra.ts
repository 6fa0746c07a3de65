import type { MudraSource } from '@/scripts/catalogue/source';
import { OPEN, RAISED } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'varuna-mudra',
  nameEnglish: 'Water Gesture',
  nameSanskrit: 'Varuna Mudra',
  aliases: ['varun mudra', 'jal mudra', 'buddhi mudra', 'bhudi mudra'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'A right hand with the tip of the little finger meeting the thumb tip across the palm. The index, middle and ring fingers are straight.',
  steps: [
    'Sit comfortably, and turn your palms up on your thighs.',
    'On each hand, bring your thumb and little finger toward each other until their tips meet.',
    'Keep your index, middle and ring fingers long and easy.',
    'Let each breath flow into the next without a catch.',
    'To finish, let your palms spread flat again.',
  ],
  cue: 'Little fingertip to thumb tip, three fingers long.',
  benefits: [
    'Works the small muscles that cup the palm.',
    'In tradition, the little finger stands for water, and under the name Buddhi the same shape stands for clear understanding.',
  ],
  mistakes: [
    'Making the thumb do all the reaching. Let the palm hollow.',
    'Pinning the little finger down by its nail.',
  ],
  easier: { text: 'Rest your thumb anywhere along the little finger that it reaches comfortably.' },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 600,
  suggestedMinutes: 5,
  gesture: {
    right: {
      ...RAISED,
      pose: {
        ...OPEN,
        thumb: [-8, 42, 0, 10, 10],
        index: [14, 2, 4, 3],
        ring: [-10, -14, 5, 3],
        little: [0, 45, 45, 30],
        cup: 14,
      },
      straight: ['index', 'middle', 'ring'],
    },
    contacts: [['right thumb tip', 'right little tip']],
    marks: [['right thumb tip', 'right little tip']],
    camera: { turn: -54, tilt: 0 },
  },
};

export default mudra;
