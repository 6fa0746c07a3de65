import type { MudraSource } from '@/scripts/catalogue/source';
import { HAND_SHAPES } from '@/scripts/illustration/hand/shapes';

const mudra: MudraSource = {
  id: 'anjali-mudra',
  nameEnglish: 'Prayer Gesture',
  nameSanskrit: 'Anjali Mudra',
  aliases: ['namaste', 'namaskara mudra', 'prayer hands', 'salutation seal'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'Two hands pressed palm to palm with the fingers pointing up. Each finger lies against its twin, and the forearms slope away to the sides.',
  steps: [
    'Sit or stand tall, and bring your palms together in front of your chest.',
    'Match each finger to its twin, all pointing up.',
    'Rest your thumbs against your breastbone, and let your elbows drop.',
    'Press evenly and lightly, and feel your chest meet your thumbs as you breathe in.',
    'To finish, bow your head a little and lower your hands.',
  ],
  cue: 'Palms together, shoulders down.',
  benefits: [
    'Gently stretches the wrists and fingers.',
    'Helps you feel whether both arms are working evenly.',
    'In tradition, it is a greeting and a sign of respect that opens and closes a practice.',
  ],
  mistakes: [
    'Lifting the shoulders along with the hands.',
    'Forcing the elbows up until the wrists pinch.',
  ],
  easier: {
    text: 'Touch only your fingertips and leave a space between the palms.',
    poseId: 'hakini-mudra',
  },
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 300,
  suggestedMinutes: 2,
  cautions: [
    {
      condition: 'wrist',
      level: 'modify',
      advice: 'Hold your hands higher and keep your elbows low, so that the wrists bend less.',
    },
  ],
  gesture: {
    right: {
      pose: { ...HAND_SHAPES.together, thumb: [22, 0, -10, 20, 0] },
      straight: ['index', 'middle', 'ring', 'little'],
      at: [-1.6, 0, 0],
      fingers: [0.03, 1, 0],
      palm: [1, 0, 0],
      wrist: { bend: -55 },
    },
    left: 'mirror',
    contacts: [
      ['right heel', 'left heel'],
      ['right thumb end', 'left thumb end'],
      ['right index end', 'left index end'],
      ['right middle end', 'left middle end'],
      ['right ring end', 'left ring end'],
      ['right little end', 'left little end'],
    ],
    camera: { turn: 155, tilt: 8 },
  },
};

export default mudra;
