import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'chair-eagle-arms',
  nameEnglish: 'Chair Eagle Arms',
  nameSanskrit: 'Chair Garudasana',
  aliases: [
    'seated eagle',
    'eagle arms',
    'garuda arms',
    'desk shoulder stretch',
    'upper back stretch',
  ],
  difficulty: 'beginner',
  family: 'chair',
  bodyAreas: ['shoulders', 'back', 'arms'],
  twoSided: true,
  imageDescription:
    'A person sits on a chair with the right arm crossed under the left at the elbows, forearms upright and hands meeting in front of the face.',
  steps: [
    'Sit tall on a sturdy chair with your feet flat, and reach both arms forward.',
    'Cross your right arm under your left, and bend your elbows so that your fingers point up.',
    'Bring the backs of your hands together, or wind further until your palms meet.',
    'Lift your elbows towards shoulder height, and let your shoulders drop.',
    'Breathe into the space between your shoulder blades.',
    'Breathe out, unwind your arms and lower them.',
  ],
  cue: 'Elbows up, shoulders down, and breathe into your back.',
  benefits: ['Stretches the upper back and the backs of the shoulders.'],
  mistakes: [
    'Bending the wrists hard to make the palms meet.',
    'Hunching the shoulders towards the ears.',
  ],
  easier: { text: 'Cross your arms and hold opposite shoulders, as if hugging yourself.' },
  startsFrom: 'chair-mountain',
  counterPose: 'chair-chest-opener',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['arms-bound'],
  advice: {
    shoulder:
      'Hold opposite shoulders with your elbows low, and stop if the front of a shoulder pinches.',
  },
  cautions: [
    {
      condition: 'wrist',
      level: 'modify',
      advice: 'Keep your wrists straight, and leave your hands apart.',
    },
  ],
  posture: {
    camera: { turn: -20, tilt: 6 },
    range: 'advanced',
    leftArm: {
      upper: 'forward 45 in',
      lower: 'up 12 out 10 forward',
      fingers: 'up',
      palm: 'in',
      reach: 30,
    },
    rightArm: {
      upper: 'forward 45 in 14 down',
      lower: 'up 12 out 5 forward',
      fingers: 'up',
      palm: 'in',
      reach: 30,
    },
    legs: { upper: 'forward 9 down 3 out', lower: 'down', toes: 'forward' },
    mat: ['sole'],
    facts: [
      { stack: 'knee', over: 'ankle' },
      { aim: 'trunk', along: 'up' },
      { aim: 'shoulder line', along: 'left' },
      { level: 'left upper arm' },
      { place: 'left elbow', cm: 7, toward: 'up', of: 'right elbow' },
      { place: 'right elbow', cm: 9, toward: 'left', of: 'left elbow' },
      { place: 'right wrist', cm: 3, toward: 'back', of: 'left wrist' },
      // The lower hand sits lower, since level palms would bend these wrists hard.
      { touch: 'right fingertips', to: 'left hand' },
      { touch: 'left palm', to: 'right hand', from: 'left' },
      { place: 'right fingertips', cm: 1, toward: 'back', of: 'left fingertips' },
      { place: 'right palm', cm: 2, toward: 'back', of: 'left palm' },
      { place: 'left palm', cm: 3, toward: 'left', of: 'chest' },
    ],
    props: [{ prop: 'chair', facing: 'forward', seat: ['seat'] }],
  },
} satisfies PoseSource;
