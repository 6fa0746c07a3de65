import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'chair-upward-salute',
  nameEnglish: 'Chair Upward Salute',
  nameSanskrit: 'Chair Urdhva Hastasana',
  aliases: [
    'chair raised arms',
    'seated overhead reach',
    'desk arm stretch',
    'chair hasta uttanasana',
  ],
  difficulty: 'beginner',
  family: 'chair',
  bodyAreas: ['shoulders', 'arms', 'back'],
  twoSided: false,
  imageDescription:
    'A person sits tall on a chair with both arms straight overhead and palms facing each other.',
  steps: [
    'Sit towards the front of a sturdy chair, with your feet flat and your arms by your sides.',
    'Breathe in and raise your arms forward and up, shoulder-width apart.',
    'Turn your palms to face each other, and reach up through your fingertips.',
    'Keep your lower ribs in and your neck soft, and breathe evenly.',
    'Breathe out and lower your hands to your thighs.',
  ],
  cue: 'Sit down into the chair and reach up from your waist.',
  benefits: [
    'Stretches the shoulders and both sides of the trunk.',
    'Keeps the arms able to reach overhead.',
  ],
  mistakes: [
    'Arching the lower back to get the arms higher.',
    'Squeezing the shoulders against the neck.',
  ],
  easier: {
    text: 'Take your arms into a wide V, or bend your elbows and lift them only to shoulder height.',
  },
  startsFrom: 'chair-mountain',
  counterPose: 'chair-mountain',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: ['arms-overhead'],
  posture: {
    camera: { turn: -38, tilt: 6 },
    arms: { upper: 'up 4 forward 3 out', palm: 'in', shrug: 10 },
    legs: { upper: 'forward 9 down 3 out', lower: 'down', toes: 'forward' },
    mat: ['sole'],
    facts: [
      { stack: 'knee', over: 'ankle' },
      { aim: 'trunk', along: 'up' },
    ],
    props: [{ prop: 'chair', facing: 'forward', seat: ['seat'] }],
  },
} satisfies PoseSource;
