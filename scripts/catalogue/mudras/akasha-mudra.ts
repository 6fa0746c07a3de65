import type { MudraSource } from '@/scripts/catalogue/source';
import { ARCHED, OPEN, RAISED } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'akasha-mudra',
  nameEnglish: 'Space Gesture',
  nameSanskrit: 'Akasha Mudra',
  aliases: ['akash mudra', 'shuni mudra', 'patience gesture'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'A right hand with the tip of the middle finger meeting the thumb tip in a ring. The index, ring and little fingers are straight.',
  steps: [
    'Sit comfortably, and open your hands on your knees.',
    'On each hand, arch your middle finger until its tip meets the tip of your thumb.',
    'Let your index, ring and little fingers stay long and a little apart.',
    'Breathe easily, and notice the short pause after each breath out.',
    'To finish, let the ring open and turn your palms down.',
  ],
  cue: 'Middle fingertip to thumb tip, with space inside the ring.',
  benefits: [
    'Practises a light, exact touch with the longest finger.',
    'In tradition, the middle finger stands for space, and under the name Shuni the same shape stands for patience.',
  ],
  mistakes: [
    'Trapping the finger under the thumb, which is Shunya Mudra.',
    'Letting the index finger drift down onto the thumb.',
  ],
  easier: { text: 'Touch pad to pad, and let the free fingers curve as they like.' },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 600,
  suggestedMinutes: 5,
  gesture: {
    right: { ...RAISED, pose: { ...OPEN, middle: ARCHED }, straight: ['index', 'ring', 'little'] },
    contacts: [['right thumb tip', 'right middle tip']],
    marks: [['right thumb tip', 'right middle tip']],
    camera: { turn: -45, tilt: 0 },
  },
};

export default mudra;
