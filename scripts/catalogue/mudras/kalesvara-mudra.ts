import type { MudraSource } from '@/scripts/catalogue/source';

const mudra: MudraSource = {
  id: 'kalesvara-mudra',
  nameEnglish: 'Lord of Time Gesture',
  nameSanskrit: 'Kalesvara Mudra',
  aliases: ['kaleshvara mudra', 'kaleshwara mudra'],
  difficulty: 'intermediate',
  bodyAreas: ['hands'],
  imageDescription:
    'Two hands with the straight middle fingers meeting in a peak. The other fingers fold in and meet at their middle joints, and the thumb tips touch below.',
  steps: [
    'Sit tall, and touch the tips of your straight middle fingers together in front of your chest.',
    'Fold your index, ring and little fingers inward, and rest each against its twin at the middle joints.',
    'Join the tips of your thumbs, and point them toward your chest.',
    'Let your elbows widen, and count ten slow breaths at a time.',
    'To finish, unfold your fingers and lower your hands.',
  ],
  cue: 'Middle fingers in a peak, thumbs toward your chest.',
  benefits: [
    'Trains the middle fingers to stay straight while the others fold.',
    'In tradition, it is named for the lord of time and is used for watching thoughts come and go.',
  ],
  mistakes: ['Letting the middle fingers buckle.', 'Grinding the knuckles together.'],
  easier: {
    text: 'Keep all five pairs of fingertips touching, as in Hakini Mudra.',
    poseId: 'hakini-mudra',
  },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 600,
  suggestedMinutes: 5,
  gesture: {
    right: {
      pose: {
        thumb: [50, 25, 0, 0, 0],
        index: [4, 35, 100, 35],
        middle: [0, 5, 3, 2],
        ring: [0, 35, 100, 35],
        little: [0, 42, 90, 35],
        cup: 6,
      },
      straight: ['middle'],
      at: [-8, 0, 0],
      fingers: [0.4, 1, 0],
      palm: [1, 0, 0],
      wrist: { bend: -20 },
    },
    left: 'mirror',
    contacts: [
      ['right middle tip', 'left middle tip'],
      ['right thumb tip', 'left thumb tip'],
      ['right index middle', 'left index middle'],
      ['right ring middle', 'left ring middle'],
      ['right little middle', 'left little middle'],
    ],
    camera: { turn: 176, tilt: 5 },
  },
};

export default mudra;
