import type { MudraSource } from '@/scripts/catalogue/source';
import { ARCHED, CURLED, OPEN, RAISED } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'kubera-mudra',
  nameEnglish: 'Wealth Gesture',
  nameSanskrit: 'Kubera Mudra',
  aliases: ['kuber mudra'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'A right hand with the tips of the thumb, index and middle fingers joined. The ring and little fingers curl into the palm.',
  steps: [
    'Sit comfortably with your hands on your thighs, palms up.',
    'On each hand, curl your ring and little fingers into your palm.',
    'Gather the tips of your thumb, index and middle fingers, as if taking a pinch of salt.',
    'Breathe calmly, and hold in mind one thing that you intend to do.',
    'To finish, open all your fingers at once.',
  ],
  cue: 'Three tips together, two fingers tucked.',
  benefits: [
    'Practises the fine three-finger grip that holds a pen.',
    'In tradition, it is named for the god of wealth and is used when setting an intention.',
  ],
  mistakes: ['Leaving the last two fingers sticking out.', 'Squeezing the three tips flat.'],
  easier: { text: 'Join the three tips, and let the other two fingers hang loosely.' },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 600,
  suggestedMinutes: 3,
  gesture: {
    right: {
      ...RAISED,
      pose: { ...OPEN, index: ARCHED, middle: ARCHED, ring: CURLED, little: CURLED },
    },
    contacts: [
      ['right thumb tip', 'right index tip'],
      ['right thumb tip', 'right middle tip'],
      ['right ring tip', 'right palm'],
      ['right little tip', 'right palm'],
    ],
    marks: [['right thumb tip', 'right index tip', 'right middle tip']],
    camera: { turn: -32, tilt: 0 },
  },
};

export default mudra;
