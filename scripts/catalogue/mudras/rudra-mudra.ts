import type { MudraSource } from '@/scripts/catalogue/source';
import { OPEN, RAISED } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'rudra-mudra',
  nameEnglish: 'Strength Gesture',
  nameSanskrit: 'Rudra Mudra',
  aliases: ['gesture of rudra'],
  difficulty: 'intermediate',
  bodyAreas: ['hands'],
  imageDescription:
    'A right hand with the tips of the index and ring fingers meeting the thumb tip. The middle finger stands straight between them, and the little finger is straight too.',
  steps: [
    'Sit tall with your palms facing up on your knees.',
    'On each hand, touch the tip of your index finger to the tip of your thumb.',
    'Bring the tip of your ring finger in to join them.',
    'Keep your middle and little fingers as long as you can, and breathe down toward your navel.',
    'To finish, release the fingers and make a loose fist once or twice.',
  ],
  cue: 'Index and ring fingers to the thumb, middle finger tall.',
  benefits: [
    'Challenges coordination, because alternate fingers bend.',
    'In tradition, it is named for Rudra, a fierce form of Shiva, and stands for resolve.',
  ],
  mistakes: [
    'Bending the middle finger in place of the ring finger.',
    'Holding the breath while sorting out the fingers.',
  ],
  easier: {
    text: 'Shape one hand at a time, using the other hand to guide the fingers.',
    poseId: 'chin-mudra',
  },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 600,
  suggestedMinutes: 5,
  gesture: {
    right: {
      ...RAISED,
      pose: {
        ...OPEN,
        thumb: [20, 44, 0, 8, 15],
        index: [0, 42, 55, 36],
        middle: [0, -6, 3, 2],
        ring: [0, 48, 55, 36],
        cup: 10,
      },
      straight: ['middle', 'little'],
    },
    contacts: [
      ['right thumb tip', 'right index tip'],
      ['right thumb tip', 'right ring tip'],
    ],
    marks: [['right thumb tip', 'right index tip', 'right ring tip']],
    camera: { turn: -38, tilt: 8 },
  },
};

export default mudra;
