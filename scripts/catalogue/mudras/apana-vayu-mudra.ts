import type { MudraSource } from '@/scripts/catalogue/source';
import { ARCHED, OPEN, RAISED } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'apana-vayu-mudra',
  nameEnglish: 'Heart Gesture',
  nameSanskrit: 'Apana Vayu Mudra',
  aliases: ['apan vayu mudra', 'hridaya mudra', 'mritsanjivani mudra'],
  difficulty: 'intermediate',
  bodyAreas: ['hands'],
  imageDescription:
    'A right hand with the index finger folded to the base of the thumb. The middle and ring fingertips meet the thumb tip, and the little finger stays straight.',
  steps: [
    'Sit tall and turn your palms up on your thighs.',
    'On each hand, curl your index finger down until its tip rests at the base of your thumb.',
    'Arch your middle and ring fingers, and touch their tips to the tip of your thumb.',
    'Leave your little finger long, and let your breath be slow and unforced.',
    'To finish, release your thumb, then unroll your index finger.',
  ],
  cue: 'Index tucked, two tips to the thumb, little finger long.',
  benefits: [
    'Builds finger coordination by holding three shapes in one hand.',
    'In tradition, it joins the Air and Downward Breath gestures and is linked with the heart as the seat of feeling.',
  ],
  mistakes: [
    'Joining the fingertips first, which leaves no room to tuck the index finger.',
    'Letting the little finger curl in with the rest.',
  ],
  easier: {
    text: 'Leave the index finger straight, which makes Apana Mudra.',
    poseId: 'apana-mudra',
  },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 600,
  suggestedMinutes: 5,
  gesture: {
    right: {
      ...RAISED,
      pose: {
        ...OPEN,
        thumb: [15, 50, 0, 5, 15],
        index: [8, 50, 105, 55],
        middle: ARCHED,
        ring: ARCHED,
        little: [-24, 0, 5, 4],
        cup: 8,
      },
      straight: ['little'],
    },
    contacts: [
      ['right thumb tip', 'right middle tip'],
      ['right thumb tip', 'right ring tip'],
      ['right index tip', 'right ball'],
    ],
    marks: [['right thumb tip', 'right middle tip', 'right ring tip']],
    camera: { turn: 44, tilt: 5 },
  },
};

export default mudra;
