import type { MudraSource } from '@/scripts/catalogue/source';
import { CURLED, OPEN, RAISED } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'chinmaya-mudra',
  nameEnglish: 'Awareness Gesture',
  nameSanskrit: 'Chinmaya Mudra',
  aliases: ['chinmay mudra'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'A right hand with the thumb and index fingertips joined in a ring, and the middle, ring and little fingers curled into the palm.',
  steps: [
    'Sit tall with your hands on your thighs.',
    'On each hand, join the tips of your thumb and index finger in a ring.',
    'Curl your middle, ring and little fingers until they touch your palm.',
    'Rest your hands on your knees, and feel your side ribs widen as you breathe in.',
    'To finish, uncurl your fingers and stretch them out.',
  ],
  cue: 'Keep the ring round and the three fingers tucked.',
  benefits: [
    'Trains the index finger to move apart from the others.',
    'In tradition, it stands for full awareness and goes with breathing into the middle ribs.',
  ],
  mistakes: [
    'Digging the nails into the palm.',
    'Letting the ring flatten as the other fingers curl.',
  ],
  easier: {
    text: 'Curl the three fingers only halfway, or leave them long as in Chin Mudra.',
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
        thumb: [38, 40, 0, 12, 20],
        index: [12, 32, 58, 38],
        middle: CURLED,
        ring: CURLED,
        little: CURLED,
      },
    },
    contacts: [
      ['right thumb tip', 'right index tip'],
      ['right middle tip', 'right palm'],
      ['right ring tip', 'right palm'],
      ['right little tip', 'right palm'],
    ],
    marks: [['right thumb tip', 'right index tip']],
    camera: { turn: -30, tilt: 0 },
  },
};

export default mudra;
