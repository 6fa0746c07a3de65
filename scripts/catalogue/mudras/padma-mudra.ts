import type { MudraSource } from '@/scripts/catalogue/source';

const mudra: MudraSource = {
  id: 'padma-mudra',
  nameEnglish: 'Lotus Gesture',
  nameSanskrit: 'Padma Mudra',
  aliases: ['kamal mudra', 'lotus flower hands'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'Two hands opened like a flower. The heels of the hands, the thumbs and the little fingers touch, and the other fingers spread up and apart.',
  steps: [
    'Bring your palms together in front of your chest, fingers pointing up.',
    'Keep the heels of your hands, your thumbs and your little fingers touching.',
    'Peel your index, middle and ring fingers apart, and spread them like petals.',
    'Open the flower a little wider as you breathe in, and soften it as you breathe out.',
    'To finish, close your palms again and lower your hands.',
  ],
  cue: 'Wrists, thumbs and little fingers together. Let the rest open.',
  benefits: [
    'Stretches the palms and works the muscles that spread the fingers.',
    'In tradition, it shows the lotus, which rises clean out of muddy water.',
  ],
  mistakes: ['Letting the heels of the hands come apart.', 'Stiffening the fingers into claws.'],
  easier: { text: 'Open the fingers only slightly, like a bud.', poseId: 'anjali-mudra' },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 300,
  suggestedMinutes: 3,
  cautions: [
    {
      condition: 'wrist',
      level: 'modify',
      advice:
        'Bring your elbows closer together so that the wrists bend less, and open the fingers only partway.',
    },
  ],
  gesture: {
    right: {
      pose: {
        thumb: [35, 30, 0, 5, 10],
        index: [16, -2, 10, 6],
        middle: [2, -14, 10, 6],
        ring: [-12, 8, 10, 6],
        little: [-28, 18, 14, 8],
        cup: 16,
      },
      at: [-1.6, 0, 0],
      fingers: [-0.4, 1, 0],
      palm: [1, 0, 0],
      wrist: { bend: -60 },
    },
    left: 'mirror',
    contacts: [
      ['right heel', 'left heel'],
      ['right thumb tip', 'left thumb tip'],
      ['right little tip', 'left little tip'],
    ],
    apart: [
      ['right index', 'left index'],
      ['right middle', 'left middle'],
      ['right ring', 'left ring'],
    ],
    camera: { turn: 180, tilt: 15 },
  },
};

export default mudra;
