import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'big-toe',
  nameEnglish: 'Big Toe',
  nameSanskrit: 'Padangusthasana',
  aliases: ['big toe pose', 'padangustasana', 'big toe hold', 'big toe forward fold'],
  difficulty: 'intermediate',
  family: 'standing',
  bodyAreas: ['hamstrings', 'back'],
  twoSided: false,
  imageDescription:
    'A person stands folded deeply over straight legs, holding each big toe with the fingers, elbows bent out to the sides.',
  steps: [
    'Stand with your feet parallel and hip-width apart.',
    'Breathe out and fold forward from your hips, bending your knees as much as you need.',
    'Hook your first two fingers round each big toe, and close the hold with your thumb.',
    'Breathe in, straighten your arms and lengthen your back.',
    'Breathe out and fold, bending your elbows out to the sides. Ease your legs towards straight, let your head hang and keep breathing.',
    'Let go of your toes, bend your knees and rise slowly as you breathe in.',
  ],
  cue: 'Hips high, elbows wide, neck loose.',
  benefits: [
    'Stretches the backs of the thighs and the calves deeply.',
    'Lengthens the muscles along the back.',
  ],
  mistakes: [
    'Hauling on the toes to force the fold.',
    'Locking the knees or hunching the shoulders.',
  ],
  easier: {
    text: 'Keep your knees bent, or stand on a strap and hold its ends.',
    poseId: 'standing-forward-bend',
  },
  startsFrom: 'standing-forward-bend',
  counterPose: 'mountain',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['head-below-heart', 'rounded-forward-fold', 'deep-hip-bend'],
  advice: {
    'high-blood-pressure':
      'Leave out the toe hold. Rest your hands on a chair with your back level, and rise slowly.',
    heart:
      'Leave out the toe hold. Rest your hands on a chair with your back level, and rise slowly.',
    pregnancy:
      'Leave out the toe hold. Rest your hands on a chair with your back level, and rise slowly.',
    'lower-back':
      'Leave out the toe hold. Rest your hands on a chair with your back level, and rise slowly.',
  },
  cautions: [
    {
      condition: 'balance',
      level: 'modify',
      advice: 'Keep your hands on a sturdy chair rather than holding your toes.',
    },
  ],
  posture: {
    camera: { turn: -62, tilt: 8 },
    range: 'advanced',
    pelvis: { up: 'forward 48 down', front: 'down 48 back' },
    spine: { bend: 42 },
    head: { bend: 5 },
    arms: {
      upper: 'out 40 down',
      lower: 'down 35 in',
      palm: 'in',
      fingers: 'down',
      hand: 'toeHold',
    },
    legs: { upper: 'down 2 out', toes: 'forward' },
    mat: ['sole'],
    facts: [{ touch: 'fingertips', to: 'big toe' }],
  },
} satisfies PoseSource;
