import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'standing-backbend',
  nameEnglish: 'Standing Backbend',
  nameSanskrit: 'Ardha Chakrasana',
  aliases: [
    'ardha cakrasana',
    'anuvittasana',
    'standing back bend',
    'standing back stretch',
    'half wheel',
  ],
  difficulty: 'beginner',
  family: 'standing',
  bodyAreas: ['back', 'chest'],
  twoSided: false,
  imageDescription:
    'A person stands with both palms on the back of the hips and the elbows pointing behind, chest lifted in a gentle backward arch.',
  steps: [
    'Stand with your feet parallel and hip-width apart.',
    'Put your palms on the back of your hips, fingers pointing down, and draw your elbows towards each other.',
    'Firm your thighs. Breathe in, lift your breastbone and arch your upper back.',
    'Look up a little, keeping the back of your neck long, and breathe evenly.',
    'Breathe in to come upright, chest first and head last, then release your hands.',
  ],
  cue: 'Lift your chest up before you lean back.',
  benefits: [
    'Stretches the chest and the front of the body.',
    'Moves the spine the opposite way from sitting at a desk.',
  ],
  mistakes: [
    'Folding at the lower back instead of lifting the chest.',
    'Dropping the head back.',
    'Holding the breath.',
  ],
  easier: {
    text: 'Stay upright and look ahead, and only draw your elbows back and lift your breastbone.',
    poseId: 'chair-cow',
  },
  startsFrom: 'mountain',
  counterPose: 'halfway-lift',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 30,
  mechanics: ['gentle-backbend', 'neck-turned-or-tipped'],
  advice: { neck: 'Look straight ahead, with your chin slightly tucked.' },
  cautions: [
    {
      condition: 'balance',
      level: 'modify',
      advice: 'Take your feet wider and keep looking ahead, or arch while sitting on a chair.',
    },
    {
      condition: 'pregnancy',
      level: 'modify',
      advice: 'Lift only your breastbone, and stop before you feel a pull across your belly.',
    },
    {
      condition: 'hernia',
      level: 'modify',
      advice: 'Lift only your breastbone, and stop before you feel a pull across your belly.',
    },
  ],
  posture: {
    camera: { turn: -84, tilt: 6 },
    pelvis: { up: 'up 6 back', front: 'forward' },
    spine: { lowerBack: { bend: -8 }, midBack: { bend: -16 }, chest: { bend: -16 } },
    head: { gaze: 'forward 30 up' },
    arms: {
      upper: 'down 45 back 12 out',
      lower: 'down 50 forward 18 in',
      palm: 'forward',
      fingers: 'down',
    },
    legs: { upper: 'down 6 back', toes: 'forward' },
    mat: ['sole'],
    facts: [{ touch: 'palm', to: 'hips', from: 'back' }],
  },
} satisfies PoseSource;
