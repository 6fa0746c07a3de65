import type { MudraSource } from '@/scripts/catalogue/source';
import { CLASP } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'linga-mudra',
  nameEnglish: 'Upright Gesture',
  nameSanskrit: 'Linga Mudra',
  aliases: ['lingam mudra', 'pillar gesture'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'Two hands clasped with the fingers interlaced. The left thumb stands upright, and the right thumb curls past its base to meet the right index finger.',
  steps: [
    'Sit tall, and interlace your fingers in front of your belly, with your right index finger on top.',
    'Point your left thumb straight up.',
    'Curl your right thumb around its base, to meet your right index finger.',
    'Keep the clasp firm but comfortable, and breathe steadily.',
    'To finish, loosen your fingers and slide your hands apart. Another time, raise the other thumb.',
  ],
  cue: 'Fingers clasped, one thumb standing tall.',
  benefits: [
    'Stretches the spaces between the fingers and works one thumb on its own.',
    'In tradition, the upright thumb is an emblem of Shiva and of inner fire.',
  ],
  mistakes: ['Clenching until the fingertips redden.', 'Pulling the upright thumb backward.'],
  easier: {
    text: 'Interlace loosely, rest your hands in your lap, and leave the lower thumb lying where it falls.',
  },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 300,
  suggestedMinutes: 3,
  gesture: {
    right: { ...CLASP.right, pose: { ...CLASP.pose, thumb: [52, 24, 0, 30, 40] } },
    left: { ...CLASP.left, pose: { ...CLASP.pose, thumb: [64, 6, 0, -8, -18] } },
    contacts: [
      ...CLASP.contacts,
      ['right index end', 'left palm'],
      ['left little end', 'right little'],
      ['right thumb', 'left thumb'],
      ['right thumb end', 'right index'],
    ],
    interlaced: ['right index', 'left index', ...CLASP.order],
    pitch: 15,
    camera: { turn: -25, tilt: 25 },
  },
};

export default mudra;
