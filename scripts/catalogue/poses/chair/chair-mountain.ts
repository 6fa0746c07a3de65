import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'chair-mountain',
  nameEnglish: 'Chair Mountain',
  nameSanskrit: 'Chair Tadasana',
  aliases: ['chair yoga', 'sitting tall', 'sitting posture', 'desk posture', 'seated tadasana'],
  difficulty: 'beginner',
  family: 'chair',
  bodyAreas: ['back', 'core'],
  twoSided: false,
  imageDescription:
    'A person sits tall on a chair, clear of its back, with feet flat under their knees and hands resting on their thighs.',
  steps: [
    'Sit towards the front of a sturdy chair that has no wheels.',
    'Set your feet flat and hip-width apart, with your ankles under your knees.',
    'Rest your hands on your thighs and let your shoulders drop.',
    'Breathe in and grow tall, with your ears over your shoulders and your chin level.',
    'Keep that height as you breathe slowly through your nose.',
    'To finish, relax and sit back.',
  ],
  cue: 'Feet heavy, back long, shoulders soft.',
  benefits: [
    'Trains the back and belly to hold you upright.',
    'Gives you a steady seat for breathing practice without getting down to the floor.',
  ],
  mistakes: [
    'Slumping against the back of the chair.',
    'Pushing the ribs or chin forward in an effort to sit straight.',
  ],
  easier: {
    text: 'Sit well back with a cushion behind your lower back. If your feet do not reach the floor, rest them on blocks or thick books.',
  },
  startsFrom: null,
  counterPose: null,
  defaultHoldSec: 45,
  suggestedMaxHoldSec: 300,
  mechanics: [],
  posture: {
    camera: { turn: -55, tilt: 8 },
    arms: { upper: 'down 5 out', lower: 'forward 30 down 8 in', palm: 'down', hand: 'relaxed' },
    legs: { upper: 'forward 9 down 3 out', lower: 'down', toes: 'forward' },
    mat: ['sole'],
    facts: [
      { touch: 'palm', to: 'front of thigh' },
      { stack: 'knee', over: 'ankle' },
      { aim: 'trunk', along: 'up' },
    ],
    props: [{ prop: 'chair', facing: 'forward', seat: ['seat'] }],
  },
} satisfies PoseSource;
