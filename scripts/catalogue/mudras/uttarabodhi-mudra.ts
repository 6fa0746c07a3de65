import type { MudraSource } from '@/scripts/catalogue/source';
import type { HandPose } from '@/scripts/illustration/hand/anatomy';
import { CLASP } from '@/scripts/illustration/hand/startingPoints';

const pose: HandPose = { ...CLASP.pose, thumb: [62, 14, 0, -5, -10], index: [15, 8, 2, 0] };

const mudra: MudraSource = {
  id: 'uttarabodhi-mudra',
  nameEnglish: 'Awakening Gesture',
  nameSanskrit: 'Uttarabodhi Mudra',
  aliases: ['uttara bodhi mudra', 'enlightenment gesture'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'Two clasped hands with the index fingers straight, together and pointing up. The other fingers interlace, and the straight thumbs meet at their tips, stretched away from the index fingers.',
  steps: [
    'Sit or stand tall, and clasp your hands in front of your chest.',
    'Release your index fingers, and point them together at the ceiling.',
    'Leave your other fingers interlaced. Join your thumb tips, and stretch them towards your breastbone.',
    'Each time you breathe in, grow taller in the direction your fingers point.',
    'To finish, fold the index fingers down and let your hands part.',
  ],
  cue: 'Index fingers to the sky, spine following.',
  benefits: [
    'Gives you an upright line to match as you sit or stand.',
    'In tradition, it stands for the highest awakening. Some schools point the thumbs at the floor, or cross them.',
  ],
  mistakes: ['Letting the index fingers tip forward.', 'Raising the shoulders toward the ears.'],
  easier: { text: 'Rest the clasp against your chest with your elbows at your sides.' },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 300,
  suggestedMinutes: 3,
  gesture: {
    right: { ...CLASP.right, pose, straight: ['index'] },
    left: { ...CLASP.left, pose, straight: ['index'] },
    contacts: [
      ...CLASP.contacts,
      ['right index tip', 'left index tip'],
      ['right thumb tip', 'left thumb tip'],
    ],
    marks: [
      ['right index tip', 'left index tip'],
      ['right thumb tip', 'left thumb tip'],
    ],
    interlaced: CLASP.order,
    pitch: 80,
    camera: { turn: 115, tilt: 8 },
  },
};

export default mudra;
