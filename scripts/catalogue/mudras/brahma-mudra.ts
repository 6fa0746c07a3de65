import type { MudraSource } from '@/scripts/catalogue/source';
import { THUMB_IN_FIST } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'brahma-mudra',
  nameEnglish: 'All-Pervading Gesture',
  nameSanskrit: 'Brahma Mudra',
  aliases: ['poorna mudra'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'Two fists, palms up, with each thumb tucked inside the fingers. The knuckles of the two hands press together.',
  steps: [
    'Sit tall, and fold each thumb into its palm.',
    'Close your fingers over your thumbs, and turn both fists palm up.',
    'Bring the knuckles of your two hands together, and rest your fists against your low belly.',
    'Breathe in from your belly up to your chest, and breathe out just as slowly.',
    'To finish, draw your fists apart and open your hands.',
  ],
  cue: 'Knuckles together, palms up, a long full breath.',
  benefits: [
    'Lets you feel the belly move against your hands as you breathe.',
    'In tradition, it stands for wholeness and goes with the complete breath.',
  ],
  mistakes: [
    'Pushing the fists together so hard that the shoulders rise.',
    'Holding the hands up at the ribs. Let them sit below the navel.',
  ],
  easier: {
    text: 'Rest your fists apart on your thighs, with the thumbs outside if that is more comfortable.',
    poseId: 'adi-mudra',
  },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 600,
  suggestedMinutes: 3,
  cautions: [
    {
      condition: 'wrist',
      level: 'modify',
      advice:
        'Leave your thumbs outside your fists, and rest your hands in your lap so that the wrists stay straight.',
    },
  ],
  gesture: {
    right: {
      pose: THUMB_IN_FIST,
      at: [-10.5, 0, 0],
      fingers: [1, 0.4, -0.1],
      palm: [0, 1, 0],
      wrist: { bend: 15 },
    },
    left: 'mirror',
    contacts: [
      ['right middle base', 'left middle base'],
      ['right ring base', 'left ring base'],
      ['right index', 'right thumb'],
      ['right middle', 'right thumb'],
      ['right ring', 'right thumb'],
    ],
    camera: { turn: 0, tilt: 58 },
  },
};

export default mudra;
