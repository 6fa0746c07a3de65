import type { MudraSource } from '@/scripts/catalogue/source';
import { POINTING_CLASP } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'uttarabodhi-mudra',
  nameEnglish: 'Awakening Gesture',
  nameSanskrit: 'Uttarabodhi Mudra',
  aliases: ['uttara bodhi mudra', 'enlightenment gesture'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'Two clasped hands with the index fingers straight, together and pointing up. The other fingers interlace and the thumbs cross.',
  steps: [
    'Sit or stand tall, and clasp your hands in front of your chest.',
    'Release your index fingers, and point them together at the ceiling.',
    'Leave your other fingers interlaced, and cross your thumbs.',
    'Each time you breathe in, grow taller in the direction your fingers point.',
    'To finish, fold the index fingers down and let your hands part.',
  ],
  cue: 'Index fingers to the sky, spine following.',
  benefits: [
    'Gives you an upright line to match as you sit or stand.',
    'In tradition, it stands for the highest awakening. Some schools point the thumbs down instead of crossing them.',
  ],
  mistakes: ['Letting the index fingers tip forward.', 'Raising the shoulders toward the ears.'],
  easier: { text: 'Rest the clasp against your chest with your elbows at your sides.' },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 300,
  suggestedMinutes: 3,
  gesture: { ...POINTING_CLASP, pitch: 65, camera: { turn: 45, tilt: 5 } },
};

export default mudra;
