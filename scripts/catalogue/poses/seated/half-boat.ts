import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'half-boat',
  nameEnglish: 'Half Boat',
  nameSanskrit: 'Ardha Navasana',
  aliases: ['bent knee boat', 'easy boat', 'modified boat', 'ardha naukasana'],
  difficulty: 'beginner',
  family: 'seated',
  bodyAreas: ['core', 'thighs', 'back'],
  twoSided: false,
  imageDescription:
    'A person balances on their seat, leaning back with knees bent, shins level with the floor and arms reaching forward.',
  steps: [
    'Sit with your knees bent and your feet flat, and hold the backs of your thighs.',
    'Lift your chest and lean back a little, keeping your back long.',
    'Raise one foot, then the other, until your shins are level with the floor.',
    'If you feel steady, reach your arms forward beside your legs.',
    'Keep your chest lifted, and breathe evenly.',
    'To come out, put your feet down and sit up.',
  ],
  cue: 'Lift your chest and keep breathing.',
  benefits: [
    'Strengthens the belly and the fronts of the hips.',
    'Trains the back to stay long while you balance.',
  ],
  mistakes: ['Rounding the lower back and rolling onto the tailbone.', 'Holding the breath.'],
  easier: {
    text: 'Keep hold of your thighs and leave your toes on the mat, or lift one foot at a time.',
  },
  startsFrom: 'staff',
  counterPose: 'bridge',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: ['strong-abdominal-work'],
  cautions: [
    {
      condition: 'high-blood-pressure',
      level: 'modify',
      advice: 'Keep your toes on the mat and the hold short, and never hold your breath.',
    },
    {
      condition: 'heart',
      level: 'modify',
      advice: 'Keep your toes on the mat and the hold short, and never hold your breath.',
    },
    {
      condition: 'lower-back',
      level: 'modify',
      advice: 'Keep your feet on the mat, hold your thighs and lean back only a little.',
    },
    {
      condition: 'osteoporosis',
      level: 'modify',
      advice: 'Keep your feet on the mat and your back straight, and stop if it starts to round.',
    },
    {
      condition: 'hip',
      level: 'modify',
      advice: 'Leave your feet on the mat, well away from your hips.',
    },
  ],
  posture: {
    camera: { turn: -74, tilt: 8 },
    pelvis: { up: 'up 35 back', front: 'forward' },
    spine: { bend: 0 },
    head: { gaze: 'forward 8 up' },
    arms: { upper: 'forward 16 down 4 out', palm: 'in' },
    legs: { upper: 'up 35 forward 2 in', lower: 'forward', point: 35 },
    mat: ['hips'],
    facts: [{ level: 'shin' }, { aim: 'trunk', along: 'up 32 back' }],
  },
} satisfies PoseSource;
