import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'chair-neck-stretch',
  nameEnglish: 'Chair Neck Stretch',
  nameSanskrit: 'Chair Greeva Sanchalana',
  aliases: ['neck stretch', 'ear to shoulder', 'neck release', 'stiff neck', 'griva sanchalana'],
  difficulty: 'beginner',
  family: 'chair',
  bodyAreas: ['neck', 'shoulders'],
  twoSided: true,
  imageDescription:
    'A person sits upright on a chair with the right ear tipped towards the right shoulder, the right hand on the thigh and the left arm hanging down.',
  steps: [
    'Sit tall on a sturdy chair, with your feet flat and your hands on your thighs.',
    'Let your left arm hang by your side, so that the shoulder drops.',
    'Breathe out and tip your right ear towards your right shoulder, still facing forward.',
    'Let the weight of your head do the work, and breathe slowly.',
    'Breathe in and bring your head slowly upright.',
  ],
  cue: 'Keep your left shoulder heavy and your jaw loose.',
  benefits: ['Stretches the side of the neck and the top of the shoulder.'],
  mistakes: [
    'Lifting the shoulder to meet the ear.',
    'Pulling on the head, or rolling it backwards.',
  ],
  easier: { text: 'Keep both hands in your lap, and tip your head only half as far.' },
  startsFrom: 'chair-mountain',
  counterPose: 'chair-mountain',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: ['neck-turned-or-tipped'],
  advice: {
    neck: 'Tip your head only a little. Stop if you feel dizzy, or if pain or tingling runs down an arm.',
  },
  posture: {
    camera: { turn: 14, tilt: 8 },
    head: { side: -36 },
    rightArm: { upper: 'down 5 out', lower: 'forward 30 down 8 in', palm: 'down' },
    leftArm: { upper: 'down 14 out', palm: 'in', hand: 'relaxed', shrug: -7 },
    legs: { upper: 'forward 9 down 3 out', lower: 'down', toes: 'forward' },
    mat: ['sole'],
    facts: [
      { touch: 'right palm', to: 'right front of thigh' },
      { stack: 'knee', over: 'ankle' },
      { aim: 'trunk', along: 'up' },
    ],
    props: [{ prop: 'chair', facing: 'forward', seat: ['seat'] }],
  },
} satisfies PoseSource;
