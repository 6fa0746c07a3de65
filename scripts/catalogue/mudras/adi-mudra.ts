import type { MudraSource } from '@/scripts/catalogue/source';
import { RAISED, THUMB_IN_FIST } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'adi-mudra',
  nameEnglish: 'Primal Gesture',
  nameSanskrit: 'Adi Mudra',
  aliases: ['aadi mudra', 'first gesture'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'A right hand in a soft fist, seen from the thumb side. The thumb folds across the palm and the fingers close over it.',
  steps: [
    'Sit tall and open both hands.',
    'Fold each thumb across its palm, toward the root of your little finger.',
    'Close your four fingers over the thumb to make a soft fist.',
    'Rest your fists on your knees, and feel each breath rise toward your collarbones.',
    'To finish, open your fingers first, then let your thumbs out.',
  ],
  cue: 'Thumbs tucked inside soft fists.',
  benefits: [
    'Gently bends every joint of the thumb and fingers.',
    'In tradition, it is called the first gesture, after the way a newborn holds its hands.',
  ],
  mistakes: [
    'Squeezing the thumb. The fingers only cover it.',
    'Tipping the wrist toward the little finger, which pulls on the thumb.',
  ],
  easier: { text: 'Leave your thumbs outside and close your fingers loosely.' },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 600,
  suggestedMinutes: 5,
  cautions: [
    {
      condition: 'wrist',
      level: 'modify',
      advice:
        'Tucking the thumb pulls on that side of the wrist. Keep your wrist straight, and leave the thumb outside the fist if it hurts.',
    },
  ],
  gesture: {
    right: { ...RAISED, pose: THUMB_IN_FIST },
    contacts: [
      ['right index', 'right thumb'],
      ['right middle', 'right thumb'],
      ['right ring', 'right thumb'],
      ['right little tip', 'right palm'],
    ],
    camera: { turn: 58, tilt: -8 },
  },
};

export default mudra;
