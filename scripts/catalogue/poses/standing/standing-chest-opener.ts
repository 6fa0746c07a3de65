import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'standing-chest-opener',
  nameEnglish: 'Standing Chest Opener',
  nameSanskrit: 'Baddha Hasta Tadasana',
  aliases: [
    'chest stretch',
    'chest expansion',
    'hands clasped behind back',
    'standing shoulder stretch',
  ],
  difficulty: 'beginner',
  family: 'standing',
  bodyAreas: ['chest', 'shoulders', 'arms'],
  twoSided: false,
  imageDescription:
    'A person stands upright with the chest lifted and the hands clasped behind the back, arms long and raised away from the hips.',
  steps: [
    'Stand with your feet hip-width apart.',
    'Take your hands behind your back and interlace your fingers.',
    'Roll your shoulders back, and reach your knuckles towards the floor to lengthen your arms.',
    'Breathe in, lift your breastbone and ease your hands away from your hips.',
    'Keep your chin level, and breathe into the top of your chest.',
    'Breathe out, lower your hands and let go of the clasp.',
  ],
  cue: 'Broad across the collarbones, knuckles reaching away.',
  benefits: [
    'Stretches the chest and the fronts of the shoulders.',
    'Works the muscles between the shoulder blades.',
  ],
  mistakes: [
    'Tipping the shoulders forward to lift the hands higher.',
    'Pushing the ribs out and arching the lower back.',
  ],
  easier: {
    text: 'Hold a strap or a towel behind you with your hands well apart, and keep your elbows a little bent.',
    poseId: 'chair-chest-opener',
  },
  startsFrom: 'mountain',
  counterPose: 'mountain',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: ['arms-bound'],
  advice: {
    shoulder:
      'Leave out the clasp. Rest your hands on the back of your hips and ease your elbows back.',
  },
  posture: {
    camera: { turn: -105, tilt: 6 },
    spine: { bend: -12 },
    head: { gaze: 'forward' },
    arms: { upper: 'down 38 back 16 in', palm: 'in', hand: 'interlaced', reach: -15 },
    legs: { upper: 'down', toes: 'forward' },
    mat: ['sole'],
    facts: [{ together: 'palm' }],
  },
} satisfies PoseSource;
