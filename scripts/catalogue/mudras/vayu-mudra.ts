import type { MudraSource } from '@/scripts/catalogue/source';
import { FOLDED, OPEN, RAISED } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'vayu-mudra',
  nameEnglish: 'Air Gesture',
  nameSanskrit: 'Vayu Mudra',
  aliases: ['vaayu mudra', 'wind gesture'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'A right hand with the index finger folded to the base of the thumb and the thumb lying over it. The middle, ring and little fingers are straight.',
  steps: [
    'Sit comfortably with your hands on your knees, palms up.',
    'On each hand, fold your index finger until its tip reaches the fleshy base of your thumb.',
    'Lay your thumb over the folded finger and hold it there gently.',
    'Lengthen the other three fingers, and feel the air pass through your nose as you breathe.',
    'To finish, lift your thumb and slowly straighten the finger.',
  ],
  cue: 'Thumb resting over the folded index finger.',
  benefits: [
    'Takes the index finger through a deep, gentle bend.',
    'In tradition, the index finger stands for air, and folding it stands for stilling restlessness.',
  ],
  mistakes: [
    'Making a ring, tip to tip. Here the finger goes under the thumb.',
    'Pressing until the knuckle aches.',
  ],
  easier: {
    text: 'Fold the finger only as far as it goes easily, and rest your thumb on its nail.',
  },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 600,
  suggestedMinutes: 5,
  gesture: {
    right: {
      ...RAISED,
      pose: { ...OPEN, thumb: [34, 48, 0, 30, 55], index: FOLDED },
      straight: ['middle', 'ring', 'little'],
    },
    contacts: [
      ['right index tip', 'right ball'],
      ['right thumb end', 'right index middle'],
    ],
    camera: { turn: -22, tilt: 0 },
  },
};

export default mudra;
