import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'mountain',
  nameEnglish: 'Mountain',
  nameSanskrit: 'Tadasana',
  aliases: ['samasthiti', 'equal standing', 'standing tall'],
  difficulty: 'beginner',
  family: 'standing',
  bodyAreas: ['whole-body', 'feet'],
  twoSided: false,
  imageDescription:
    'A person stands upright with feet parallel, arms by their sides and eyes looking straight ahead.',
  steps: [
    'Stand with your feet parallel and about hip-width apart, arms by your sides.',
    'Spread your toes, and share your weight evenly between the heels and balls of both feet.',
    'Firm your thighs without locking your knees.',
    'Lift your breastbone, let your shoulders drop and keep your chin level.',
    'Breathe slowly through your nose, growing a little taller with each breath in.',
    'To finish, soften your knees and shake out your arms.',
  ],
  cue: 'Press down through your feet and grow tall.',
  benefits: [
    'Trains an upright, evenly balanced stance.',
    'Wakes up the small muscles of the feet and ankles.',
    'Gives you a place to steady your breath between standing poses.',
  ],
  mistakes: [
    'Pushing the knees back until they lock.',
    'Thrusting the ribs forward, so that the lower back arches.',
  ],
  easier: {
    text: 'Stand with your back against a wall and your heels a little way from it, or take your feet wider.',
  },
  startsFrom: null,
  counterPose: null,
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 180,
  mechanics: [],
  posture: {
    camera: { turn: -25, tilt: 6 },
    arms: { upper: 'down 9 out', palm: 'in 35 forward' },
    legs: { upper: 'down', toes: 'forward' },
    mat: ['sole'],
  },
} satisfies PoseSource;
