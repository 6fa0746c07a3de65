import type { MudraSource } from '@/scripts/catalogue/source';
import type { HandPose } from '@/scripts/illustration/hand/anatomy';

/** The thumb stands clear, so that it does not hide the hooked fingers. */
const HOOKED: HandPose = {
  thumb: [52, 6, 0, 12, 4],
  index: [-3, 20, 90, 57],
  middle: [1, 22, 88, 58],
  ring: [4, 16, 92, 57],
  little: [10, 8, 76, 57],
  cup: 0,
};

const mudra: MudraSource = {
  id: 'ganesha-mudra',
  nameEnglish: 'Obstacle Remover Gesture',
  nameSanskrit: 'Ganesha Mudra',
  aliases: ['ganesh mudra', 'ganapati mudra'],
  difficulty: 'beginner',
  bodyAreas: ['hands', 'arms', 'shoulders'],
  imageDescription:
    'Two level hands, seen from the front, with all four fingers of each hooked into the other. The left palm faces out with its thumb down, and the right palm faces the chest with its thumb up.',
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
    right: { pose: HOOKED, at: [-10.6, -0.2, 3.5], fingers: [1, 0, 0], palm: [0, 0, -1] },
    left: { pose: HOOKED, at: [10.6, 0.2, -3.5], fingers: [-1, 0, 0], palm: [0, 0, 1] },
    contacts: [
      ['right middle end', 'left ring end'],
      ['right ring end', 'left middle end'],
      ['right middle tip', 'left ring base'],
      ['left middle tip', 'right ring base'],
      ['right index end', 'left little middle'],
      ['left index end', 'right little middle'],
    ],
    camera: { turn: 26, tilt: 24 },
  },
};

export default mudra;
