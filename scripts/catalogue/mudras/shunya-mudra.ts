import type { MudraSource } from '@/scripts/catalogue/source';
import { FOLDED, OPEN, RAISED } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'shunya-mudra',
  nameEnglish: 'Emptiness Gesture',
  nameSanskrit: 'Shunya Mudra',
  aliases: ['shoonya mudra', 'sunya mudra'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'A right hand with the middle finger folded to the base of the thumb and the thumb lying over it. The index, ring and little fingers are straight.',
  steps: [
    'Sit tall, and rest your hands on your thighs with the palms up.',
    'On each hand, bend your middle finger down toward the fleshy base of your thumb.',
    'Cross your thumb over the back of that finger to keep it in place.',
    'Keep the other three fingers long. Breathe quietly, and listen to the sounds around you.',
    'To finish, slide your thumb off and open your hand.',
  ],
  cue: 'Middle finger under the thumb. Listen.',
  benefits: [
    'Trains the index and ring fingers to stay long while the finger between them folds.',
    'In tradition, it stands for emptiness and is used for inner listening.',
  ],
  mistakes: [
    'Touching tip to tip, which is Akasha Mudra.',
    'Forcing the ring finger upright. It naturally leans forward.',
  ],
  easier: {
    text: 'Hold the middle finger by its nail, or simply touch its tip to your thumb.',
    poseId: 'akasha-mudra',
  },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 600,
  suggestedMinutes: 5,
  gesture: {
    right: {
      ...RAISED,
      pose: { ...OPEN, thumb: [22, 50, 0, 35, 55], middle: FOLDED },
      straight: ['index', 'ring', 'little'],
    },
    contacts: [
      ['right middle tip', 'right ball'],
      ['right thumb end', 'right middle middle'],
    ],
    camera: { turn: -20, tilt: 0 },
  },
};

export default mudra;
