import type { MudraSource } from '@/scripts/catalogue/source';
import { OPEN, RAISED } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'prana-mudra',
  nameEnglish: 'Life Force Gesture',
  nameSanskrit: 'Prana Mudra',
  aliases: ['pran mudra'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'A right hand with the tips of the ring and little fingers meeting the thumb tip. The index and middle fingers stand straight, side by side.',
  steps: [
    'Sit tall with your palms turned up on your thighs.',
    'On each hand, bend your ring finger and little finger toward your thumb.',
    'Touch both of their tips to the tip of your thumb.',
    'Keep your index and middle fingers straight and side by side, and breathe evenly.',
    'To finish, release the three tips and spread your hands.',
  ],
  cue: 'Ring and little fingers to the thumb, two fingers long.',
  benefits: [
    'Trains the two halves of the hand to do different things.',
    'In tradition, it honours prana, the life force carried in on the breath.',
  ],
  mistakes: [
    'Covering the nails with the thumb. The three tips meet.',
    'Letting the middle finger sink with the ring finger.',
  ],
  easier: {
    text: 'Start with only the ring finger on the thumb, and add the little finger when you can.',
    poseId: 'prithvi-mudra',
  },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 600,
  suggestedMinutes: 5,
  gesture: {
    right: {
      ...RAISED,
      pose: {
        ...OPEN,
        thumb: [6, 44, 0, 10, 18],
        index: [3, 0, 3, 2],
        middle: [1, -4, 3, 2],
        ring: [0, 44, 60, 40],
        little: [0, 52, 36, 20],
        cup: 12,
      },
      straight: ['index', 'middle'],
    },
    contacts: [
      ['right thumb tip', 'right ring tip'],
      ['right thumb tip', 'right little tip'],
    ],
    marks: [['right thumb tip', 'right ring tip', 'right little tip']],
    camera: { turn: -42, tilt: 10 },
  },
};

export default mudra;
