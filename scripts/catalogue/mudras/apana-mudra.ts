import type { MudraSource } from '@/scripts/catalogue/source';
import { ARCHED, OPEN, RAISED } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'apana-mudra',
  nameEnglish: 'Downward Breath Gesture',
  nameSanskrit: 'Apana Mudra',
  aliases: ['apan mudra'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'A right hand with the tips of the middle and ring fingers meeting the thumb tip. The index and little fingers stand straight on either side.',
  steps: [
    'Sit comfortably with the backs of your hands on your thighs.',
    'On each hand, lower your middle and ring fingers together.',
    'Bring the tip of your thumb to meet both fingertips.',
    'Reach your index and little fingers long, and follow each breath out to its very end.',
    'To finish, open your hands and wiggle your fingers.',
  ],
  cue: 'Middle and ring fingers to the thumb, outer fingers long.',
  benefits: [
    'Trains the index and little fingers to stay straight while their neighbours bend.',
    'In tradition, it stands for apana, the downward current, and for letting go.',
  ],
  mistakes: [
    'Folding the two fingers flat into the palm. Keep them arched.',
    'Straining to make the little finger perfectly straight.',
  ],
  easier: {
    text: 'Let the index and little fingers curve, or touch just the middle finger to the thumb.',
    poseId: 'akasha-mudra',
  },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 600,
  suggestedMinutes: 5,
  gesture: {
    right: {
      ...RAISED,
      pose: { ...OPEN, middle: ARCHED, ring: ARCHED, cup: 8 },
      straight: ['index', 'little'],
    },
    contacts: [
      ['right thumb tip', 'right middle tip'],
      ['right thumb tip', 'right ring tip'],
    ],
    marks: [['right thumb tip', 'right middle tip', 'right ring tip']],
    camera: { turn: -48, tilt: 0 },
  },
};

export default mudra;
