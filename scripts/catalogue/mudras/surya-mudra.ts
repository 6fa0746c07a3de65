import type { MudraSource } from '@/scripts/catalogue/source';
import { FOLDED, OPEN, RAISED } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'surya-mudra',
  nameEnglish: 'Sun Gesture',
  nameSanskrit: 'Surya Mudra',
  aliases: ['soorya mudra', 'agni mudra', 'fire gesture'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'A right hand with the ring finger folded toward the base of the thumb and the thumb lying over it. The index, middle and little fingers are straight.',
  steps: [
    'Sit tall with the backs of your hands on your knees.',
    'On each hand, fold your ring finger down toward the base of your thumb.',
    'Reach your thumb across, and rest it on the back of the folded finger.',
    'Stretch the other three fingers out, and take steady, even breaths.',
    'To finish, lift your thumb away and shake your hands loose.',
  ],
  cue: 'Thumb over the folded ring finger.',
  benefits: [
    'Moves the thumb well across the palm and gives the ring finger a deep bend.',
    'In tradition, the thumb stands for fire, and the gesture for the warmth of the sun.',
  ],
  mistakes: [
    'Meeting tip to tip, which is Prithvi Mudra.',
    'Bearing down on the finger. The weight of the thumb is enough.',
  ],
  easier: {
    text: 'Catch only the nail of the ring finger under your thumb, and let its neighbours bend.',
    poseId: 'prithvi-mudra',
  },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 600,
  suggestedMinutes: 5,
  gesture: {
    right: {
      ...RAISED,
      pose: { ...OPEN, thumb: [0, 45, 0, 35, 45], ring: FOLDED, cup: 12 },
      straight: ['index', 'middle', 'little'],
    },
    contacts: [
      ['right ring tip', 'right ball'],
      ['right thumb end', 'right ring middle'],
    ],
    camera: { turn: -24, tilt: 0 },
  },
};

export default mudra;
