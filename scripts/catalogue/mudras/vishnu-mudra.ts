import type { MudraSource } from '@/scripts/catalogue/source';
import { CURLED, OPEN, RAISED } from '@/scripts/illustration/hand/startingPoints';

const mudra: MudraSource = {
  id: 'vishnu-mudra',
  nameEnglish: 'Nostril Breathing Gesture',
  nameSanskrit: 'Vishnu Mudra',
  aliases: ['visnu mudra', 'alternate nostril hand', 'nadi shodhana hand'],
  difficulty: 'beginner',
  bodyAreas: ['hands'],
  imageDescription:
    'A right hand with the index and middle fingers curled into the palm. The thumb stands out on one side, and the ring and little fingers on the other.',
  steps: [
    'Sit tall, and raise your right hand with the palm toward your face.',
    'Curl your index and middle fingers into your palm, leaving your thumb, ring finger and little finger free.',
    'Close your right nostril with your thumb, and breathe in through the left.',
    'Close your left nostril with your ring finger, lift your thumb, and breathe out through the right.',
    'Breathe in on that same side, then switch and breathe out on the other. Carry on without holding your breath.',
    'To finish, or if you feel light-headed, lower your hand and breathe normally.',
  ],
  cue: 'Change sides after each breath in.',
  benefits: [
    'Lets one hand close either nostril for alternate nostril breathing.',
    'In tradition, it is named for Vishnu the preserver and stands for balance.',
  ],
  mistakes: [
    'Pushing the nose to one side. A light touch closes it.',
    'Dropping the head to meet the hand.',
  ],
  easier: {
    text: 'Rest the two fingers straight between your eyebrows instead of curling them. With a blocked nose, just hold the shape and breathe normally.',
  },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 300,
  suggestedMinutes: 3,
  cautions: [
    {
      condition: 'shoulder',
      level: 'modify',
      advice: 'Support your raised elbow with your other hand, or on a cushion.',
    },
  ],
  gesture: {
    right: {
      ...RAISED,
      pose: {
        ...OPEN,
        thumb: [48, 18, 0, 0, -5],
        index: CURLED,
        middle: CURLED,
        ring: [-4, 14, 10, 6],
        little: [-6, 10, 10, 6],
      },
      straight: ['ring', 'little'],
    },
    contacts: [
      ['right index tip', 'right palm'],
      ['right middle tip', 'right palm'],
    ],
    camera: { turn: 10, tilt: 5 },
  },
};

export default mudra;
