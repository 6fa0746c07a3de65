import type { MudraSource } from '@/scripts/catalogue/source';
import { OPEN } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'chin-mudra',
  nameEnglish: 'Consciousness Gesture',
  nameSanskrit: 'Chin Mudra',
  aliases: ['cin mudra', 'meditation hands'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'A right hand, palm up. The tips of the thumb and index finger meet in a ring, and the other three fingers reach out long.',
  steps: [
    'Sit tall on a cushion or a chair, and rest the backs of your hands on your knees.',
    'On each hand, curve your index finger until its tip meets the tip of your thumb.',
    'Let your other three fingers lie long, with your palms open to the ceiling.',
    'Breathe slowly through your nose, and notice the two small points of touch.',
    'To finish, open the rings and rest your hands flat.',
  ],
  cue: 'Palms up, thumb and index finger just touching.',
  benefits: [
    'Gives wandering attention one small thing to return to.',
    'Turns the arms outward, which helps the chest stay open as you sit.',
    'In tradition, the ring joins the single self with the whole, and the upturned palm receives.',
  ],
  mistakes: [
    'Pinching until the nails turn pale. Touch as if holding a petal.',
    'Reaching for the knees with locked elbows. Slide the hands up the thighs.',
  ],
  easier: {
    text: 'If your forearms resist turning up, make the same ring with your palms down. Some schools swap the names of these two gestures.',
    poseId: 'jnana-mudra',
  },
  defaultHoldSec: 120,
  suggestedMaxHoldSec: 600,
  suggestedMinutes: 10,
  gesture: {
    right: {
      fingers: [0, 0.5, 1],
      palm: [0, 1, 0],
      wrist: { bend: -5 },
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
    camera: { turn: -80, tilt: 0 },
  },
};

export default mudra;
