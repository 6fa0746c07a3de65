import type { MudraSource } from '@/scripts/catalogue/source';

const mudra: MudraSource = {
  id: 'ganesha-mudra',
  nameEnglish: 'Obstacle Remover Gesture',
  nameSanskrit: 'Ganesha Mudra',
  aliases: ['ganesh mudra', 'ganapati mudra'],
  difficulty: 'beginner',
  bodyAreas: ['hands', 'arms', 'shoulders'],
  imageDescription:
    'Two level hands, seen as you look down at your own, with their bent fingers hooked together. The left palm faces away from the chest, the right palm faces it, and the forearms point to opposite sides.',
  steps: [
    'Hold your left hand in front of your chest, palm facing out and thumb down, and bend its fingers.',
    'Turn your right palm toward you, and hook its fingers into the left ones.',
    'Lift your elbows out to the sides.',
    'As you breathe out, pull gently without letting go. As you breathe in, soften.',
    'Halfway through, swap your hands so that the other palm faces out.',
    'To finish, unhook your fingers and rest both palms on your chest.',
  ],
  cue: 'Pull as you breathe out, soften as you breathe in.',
  benefits: [
    'Works the grip, the upper arms and the muscles between the shoulder blades.',
    'In tradition, it is named for Ganesha, who removes obstacles.',
  ],
  mistakes: ['Hunching the shoulders while pulling.', 'Holding the breath during the effort.'],
  easier: { text: 'Keep your elbows low, and hold the hook without pulling.' },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 180,
  suggestedMinutes: 2,
  cautions: [
    {
      condition: 'shoulder',
      level: 'modify',
      advice: 'Keep your elbows down by your ribs, and leave out the pull.',
    },
    {
      condition: 'wrist',
      level: 'modify',
      advice: 'Keep both wrists straight, and hook your fingers without pulling.',
    },
  ],
  gesture: {
    right: {
      pose: {
        thumb: [26, 30, 0, 24, 22],
        index: [-4, 28, 92, 55],
        middle: [2, 29, 88, 57],
        ring: [4, 20, 96, 54],
        little: [4, 16, 82, 55],
        cup: 1,
      },
      at: [-10.1, 0.3, 3],
      fingers: [1, 0.02, -0.03],
      palm: [-0.03, 0, -1],
      wrist: { bend: 10 },
    },
    left: {
      pose: {
        thumb: [26, 30, 0, 24, 22],
        index: [-4, 28, 92, 55],
        middle: [2, 30, 88, 57],
        ring: [5, 21, 96, 58],
        little: [4, 16, 82, 55],
        cup: 0,
      },
      at: [10.2, 0.7, -4.5],
      fingers: [-1, -0.02, 0.01],
      palm: [0.01, -0.01, 1],
      wrist: { bend: 10 },
    },
    contacts: [
      ['right middle end', 'left ring end'],
      ['right ring end', 'left middle end'],
      ['right middle tip', 'left ring base'],
      ['left middle tip', 'right ring base'],
      ['right index end', 'left little middle'],
      ['left index end', 'right little middle'],
    ],
    camera: { turn: 180, tilt: 56 },
  },
};

export default mudra;
