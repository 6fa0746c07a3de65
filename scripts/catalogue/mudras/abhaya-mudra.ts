import type { MudraSource } from '@/scripts/catalogue/source';
import { HAND_SHAPES } from '@/scripts/illustration/hand/shapes';
import { RAISED } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'abhaya-mudra',
  nameEnglish: 'Fearlessness Gesture',
  nameSanskrit: 'Abhaya Mudra',
  aliases: ['abhay mudra', 'no fear gesture'],
  difficulty: 'beginner',
  bodyAreas: ['hands', 'arms'],
  imageDescription:
    'An open right hand held upright, with the palm facing forward and the straight fingers side by side.',
  steps: [
    'Sit or stand tall, with your left hand resting.',
    'Bend your right elbow, and raise that hand to shoulder height.',
    'Turn the palm forward, with your fingers together and pointing up.',
    'Keep your elbow near your ribs, and breathe calmly as you look ahead.',
    'To finish, lower your hand slowly as you breathe out.',
  ],
  cue: 'Palm forward, shoulder soft.',
  benefits: [
    'Practises holding the arm up while the shoulder stays relaxed.',
    'In tradition, the open palm offers protection and says there is nothing to fear.',
  ],
  mistakes: ['Thrusting the hand out as if stopping traffic.', 'Bending the fingers backward.'],
  easier: { text: 'Hold the hand lower, with your elbow on a cushion or the arm of a chair.' },
  defaultHoldSec: 45,
  suggestedMaxHoldSec: 180,
  suggestedMinutes: 2,
  gesture: {
    right: {
      ...RAISED,
      pose: HAND_SHAPES.together,
      straight: ['index', 'middle', 'ring', 'little'],
    },
    contacts: [],
    camera: { turn: 8, tilt: 0 },
  },
};

export default mudra;
