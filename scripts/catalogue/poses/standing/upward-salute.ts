import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'upward-salute',
  nameEnglish: 'Upward Salute',
  nameSanskrit: 'Urdhva Hastasana',
  aliases: ['raised hands', 'raised arms', 'arms overhead', 'upward hands'],
  difficulty: 'beginner',
  family: 'standing',
  bodyAreas: ['shoulders', 'arms', 'back'],
  twoSided: false,
  imageDescription:
    'A person stands tall with both arms straight overhead, shoulder-width apart, palms facing each other.',
  steps: [
    'Stand with your feet parallel and about hip-width apart.',
    'Breathe in and sweep your arms out to the sides and overhead.',
    'Keep your hands shoulder-width apart, with your palms facing each other and your elbows straight.',
    'Draw your front ribs in, and look straight ahead or slightly up.',
    'Breathe into the sides of your chest as you reach through your fingertips.',
    'Breathe out and lower your arms to your sides.',
  ],
  cue: 'Reach up through your fingers and keep your ribs soft.',
  benefits: [
    'Stretches the sides of the body and the shoulders.',
    'Practises lifting the arms without arching the back.',
  ],
  mistakes: [
    'Leaning back from the waist to get the arms higher.',
    'Squeezing the shoulders in against the neck.',
  ],
  easier: {
    text: 'Open your arms into a wide V, or bend your elbows and lift them only to shoulder height.',
  },
  startsFrom: 'mountain',
  counterPose: 'standing-forward-bend',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['arms-overhead'],
  advice: {
    shoulder:
      'Lift your arms forwards in a wide V, and stop below the height at which your shoulder pinches.',
  },
  posture: {
    camera: { turn: -28, tilt: 6 },
    spine: { bend: -5 },
    head: { gaze: 'forward 10 up' },
    arms: { upper: 'up 4 out 4 forward', palm: 'in' },
    legs: { upper: 'down', toes: 'forward' },
    mat: ['sole'],
  },
} satisfies PoseSource;
