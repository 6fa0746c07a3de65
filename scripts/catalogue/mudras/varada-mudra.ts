import type { MudraSource } from '@/scripts/catalogue/source';
import { OPEN } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'varada-mudra',
  nameEnglish: 'Giving Gesture',
  nameSanskrit: 'Varada Mudra',
  aliases: ['vara mudra', 'generosity gesture'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'An open left hand, lowered, with the palm facing forward and the fingers pointing down.',
  steps: [
    'Sit tall, and rest the back of your left forearm on your left thigh.',
    'Let the hand reach just past your knee, with the palm open.',
    'Tip your fingers toward the floor, so that the palm faces forward.',
    'With each breath out, let the hand open as if offering something.',
    'To finish, draw your hand back into your lap.',
  ],
  cue: 'Palm open, fingers flowing down.',
  benefits: [
    'Gently opens the palm and the front of the wrist.',
    'In tradition, it stands for generosity, and is often paired with Abhaya Mudra in the other hand.',
  ],
  mistakes: [
    'Forcing the fingers down. Let their own weight take them.',
    'Leaning toward the lowered hand.',
  ],
  easier: { text: 'Lay the back of your hand on your thigh, and keep the wrist straight.' },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 300,
  suggestedMinutes: 3,
  cautions: [
    {
      condition: 'wrist',
      level: 'modify',
      advice: 'Keep the back of your hand on your thigh, so that the wrist does not bend backward.',
    },
  ],
  gesture: {
    left: {
      fingers: [0, -1, 0.25],
      palm: [0, 0, 1],
      wrist: { bend: -40 },
      pose: {
        ...OPEN,
        thumb: [38, 12, 0, 8, 5],
        index: [2, 4, 6, 4],
        ring: [-2, 8, 8, 4],
        little: [-6, 10, 8, 5],
      },
      straight: ['index', 'middle', 'ring', 'little'],
    },
    contacts: [],
    camera: { turn: 25, tilt: 10 },
  },
};

export default mudra;
