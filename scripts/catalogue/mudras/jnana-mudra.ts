import type { MudraSource } from '@/scripts/catalogue/source';
import { OPEN } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'jnana-mudra',
  nameEnglish: 'Knowledge Gesture',
  nameSanskrit: 'Jnana Mudra',
  aliases: ['gyan mudra', 'gyana mudra', 'gnana mudra', 'wisdom gesture'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'A right hand, palm down, seen from the thumb side. The index finger curves down to meet the thumb tip, and the other three fingers reach forward.',
  steps: [
    'Sit comfortably and lay your hands on your knees, palms down.',
    'Bring the tip of each index finger to the tip of the thumb beside it.',
    'Let the other three fingers reach forward over your knees, palms still facing the floor.',
    'Let your elbows hang, and make each breath out slow and quiet.',
    'To finish, part the fingertips and smooth your palms along your thighs.',
  ],
  cue: 'Palms down, a light ring, heavy elbows.',
  benefits: [
    'Gives restless hands a settled place during meditation.',
    'Shows you when attention drifts, because the ring slips open.',
    'In tradition, it stands for wisdom and for turning inward.',
  ],
  mistakes: [
    'Gripping the knees with the three free fingers.',
    'Worrying about which way the palm faces. Schools differ, and some teach this name with the palm up.',
  ],
  easier: {
    text: 'Rest your hands halfway up your thighs, and lay the thumb against the side of the index finger.',
  },
  defaultHoldSec: 120,
  suggestedMaxHoldSec: 600,
  suggestedMinutes: 10,
  gesture: {
    right: {
      fingers: [0, 0.45, 1],
      palm: [0, -1, 0],
      wrist: { bend: -20 },
      pose: {
        ...OPEN,
        index: [4, 42, 56, 36],
        middle: [0, 20, 12, 6],
        ring: [-7, 6, 8, 4],
        little: [-18, -8, 6, 4],
      },
      straight: ['middle', 'ring', 'little'],
    },
    contacts: [['right thumb tip', 'right index tip']],
    marks: [['right thumb tip', 'right index tip']],
    camera: { turn: 72, tilt: 14 },
  },
};

export default mudra;
