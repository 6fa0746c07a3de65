import type { MudraSource } from '@/scripts/catalogue/source';
import { ARCHED, OPEN, RAISED } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'prithvi-mudra',
  nameEnglish: 'Earth Gesture',
  nameSanskrit: 'Prithvi Mudra',
  aliases: ['prthvi mudra', 'prithivi mudra'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'A right hand with the tip of the ring finger meeting the thumb tip. The index, middle and little fingers are straight.',
  steps: [
    'Sit with your weight even on both sides, palms up on your thighs.',
    'On each hand, bring your thumb across to meet the tip of your ring finger.',
    'Lengthen your index, middle and little fingers without stiffening them.',
    'With each breath out, feel the floor or the chair holding you up.',
    'To finish, release the touch and lay your palms on your legs.',
  ],
  cue: 'Ring fingertip to thumb tip. Sit heavy.',
  benefits: [
    'Trains the ring finger, the hardest one to move alone.',
    'In tradition, the ring finger stands for earth, and the gesture for steadiness.',
  ],
  mistakes: [
    'Pressing the finger down into the palm, which is Surya Mudra.',
    'Tensing the whole hand to keep the little finger up.',
  ],
  easier: { text: 'Let the middle and little fingers bend partway along with the ring finger.' },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 600,
  suggestedMinutes: 5,
  gesture: {
    right: {
      ...RAISED,
      pose: { ...OPEN, thumb: [8, 42, 0, 10, 15], ring: ARCHED, cup: 10 },
      straight: ['index', 'middle', 'little'],
    },
    contacts: [['right thumb tip', 'right ring tip']],
    marks: [['right thumb tip', 'right ring tip']],
    camera: { turn: -42, tilt: 0 },
  },
};

export default mudra;
