import type { MudraSource } from '@/scripts/catalogue/source';

const mudra: MudraSource = {
  id: 'shankha-mudra',
  nameEnglish: 'Conch Gesture',
  nameSanskrit: 'Shankha Mudra',
  aliases: ['shankh mudra', 'shell gesture'],
  difficulty: 'intermediate',
  bodyAreas: ['hands'],
  imageDescription:
    'The right fingers wrap the left thumb. The left fingers lie long against the right fist, and the right thumb rises to meet the left middle finger.',
  steps: [
    'Sit tall, and lay your left thumb across your right palm.',
    'Close the four fingers of your right hand around that thumb.',
    'Rest your left fingers long against the back of your right fingers.',
    'Lift your right thumb to meet the tip of your left middle finger.',
    'Hold the shell in front of your chest and breathe slowly, humming on the way out if you like.',
    'To finish, open your right hand and slide the thumb free.',
  ],
  cue: 'One thumb held, the other meeting the middle finger.',
  benefits: [
    'Builds coordination, because each hand has a different job.',
    'In tradition, it shows the conch that is blown to open a ritual, and it accompanies chanting.',
  ],
  mistakes: ['Gripping the thumb too tightly.', 'Twisting the wrists to make the tips meet.'],
  easier: { text: 'Hold your thumb and rest both hands in your lap, without joining the tips.' },
  defaultHoldSec: 60,
  suggestedMaxHoldSec: 600,
  suggestedMinutes: 5,
  gesture: {
    right: {
      pose: {
        thumb: [42, 29, -1, 1, -1],
        index: [0, 71, 91, 57],
        middle: [-2, 71, 82, 56],
        ring: [1, 71, 91, 56],
        little: [3, 53, 74, 54],
        cup: 1,
      },
      at: [0.2, -0.6, -0.1],
      fingers: [0, 0.01, 1],
      palm: [0.89, 0.45, 0],
      wrist: { bend: -20, lean: -25 },
    },
    left: {
      pose: {
        thumb: [-7, 31, 5, 1, 0],
        index: [-2, 22, 18, 10],
        middle: [-1, 29, 17, 9],
        ring: [2, 22, 19, 8],
        little: [3, 18, 19, 9],
        cup: 8,
      },
      at: [5.7, -8, 8.4],
      fingers: [0.14, 0.99, -0.01],
      palm: [-0.99, 0.14, 0],
      wrist: { bend: -30 },
    },
    contacts: [
      ['right thumb tip', 'left middle tip'],
      ['right ring base', 'left thumb'],
      ['right ring middle', 'left thumb'],
      ['right ring end', 'left thumb'],
      ['right little end', 'left thumb'],
      ['right middle', 'left middle'],
    ],
    marks: [['right thumb tip', 'left middle tip']],
    camera: { turn: -55, tilt: 0 },
  },
};

export default mudra;
