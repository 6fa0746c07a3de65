import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'five-pointed-star',
  nameEnglish: 'Five-Pointed Star',
  nameSanskrit: 'Utthita Tadasana',
  aliases: ['star', 'star pose', 'five pointed star', 'utthita hasta padasana'],
  difficulty: 'beginner',
  family: 'standing',
  bodyAreas: ['whole-body', 'shoulders'],
  twoSided: false,
  imageDescription:
    'A person stands with straight legs wide apart and both arms stretched out at shoulder height, like a star.',
  steps: [
    'Face the long edge of your mat and step your feet wide apart.',
    'Point your toes forward or slightly out, and straighten your legs without locking your knees.',
    'Breathe in and lift your arms out to shoulder height, palms facing forward.',
    'Spread your fingers, look ahead and breathe steadily as you reach in every direction.',
    'Breathe out, lower your arms and step your feet together.',
  ],
  cue: 'Reach out through your hands, your feet and the top of your head.',
  benefits: [
    'Builds stamina in the shoulders and legs.',
    'Teaches the wide stance that many standing poses start from.',
  ],
  mistakes: ['Hunching the shoulders towards the ears.', 'Letting the arches of the feet roll in.'],
  easier: { text: 'Bring your feet closer together and hold your arms lower.', poseId: 'mountain' },
  startsFrom: 'mountain',
  counterPose: 'mountain',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: [],
  cautions: [
    {
      condition: 'shoulder',
      level: 'modify',
      advice: 'Hold your arms below shoulder height, or put your hands on your hips.',
    },
  ],
  posture: {
    camera: { turn: 0, tilt: 8 },
    arms: { upper: 'out 3 up', palm: 'forward', hand: 'spread' },
    legs: { upper: 'down 26 out', toes: 'forward 15 out' },
    mat: ['sole'],
    facts: [{ aim: 'trunk', along: 'up' }],
  },
} satisfies PoseSource;
