import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'revolved-side-angle',
  nameEnglish: 'Revolved Side Angle',
  nameSanskrit: 'Parivrtta Parsvakonasana',
  aliases: ['twisted side angle', 'parivritta parsvakonasana', 'parivrtta parshvakonasana'],
  difficulty: 'advanced',
  family: 'standing',
  bodyAreas: ['thighs', 'back', 'hips'],
  twoSided: true,
  imageDescription:
    'A person lunges deeply with the right knee bent and twists to the right, the left hand on the mat outside the front foot and the right arm reaching over the ear.',
  steps: [
    'Learn this pose with a teacher. Begin in a long lunge with your right foot forward and your left knee down.',
    'Breathe out, turn to the right and take your left upper arm outside your right knee.',
    'Reach your left hand to the mat or a block, outside your right foot.',
    'Lift your left knee and straighten that leg, turning the heel in and down as far as it goes.',
    'Reach your right arm over your ear, palm down, and breathe evenly as your chest turns.',
    'Look down, unwind and bring both hands and your back knee to the mat.',
  ],
  cue: 'Press back through your heel and turn from your ribs.',
  benefits: [
    'Strengthens the legs and trains balance.',
    'Turns the spine deeply and stretches the outer hip.',
  ],
  mistakes: [
    'Forcing the back heel down, which twists the knee.',
    'Levering with the arm until it is hard to breathe.',
  ],
  easier: {
    text: 'Keep your back knee on the mat, and twist with your palms together.',
    poseId: 'revolved-lunge',
  },
  startsFrom: 'low-lunge',
  counterPose: 'downward-dog',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: [
    'loaded-knee-bend',
    'deep-twist',
    'closed-twist',
    'deep-hip-bend',
    'arms-overhead',
    'neck-turned-or-tipped',
    'risk-of-fall',
  ],
  advice: { shoulder: 'Keep your top hand on your hip.', neck: 'Look down at your front foot.' },
  cautions: [
    {
      condition: 'wrist',
      level: 'modify',
      advice: 'Rest your lower hand on a block, and carry your weight in your legs.',
    },
  ],
  posture: {
    camera: { turn: -68, tilt: 9 },
    range: 'advanced',
    pelvis: { up: 'forward 22 up', front: 'down 22 forward 10 right' },
    spine: { bend: 10, twist: -78, side: -10 },
    head: { gaze: 'right 25 up' },
    leftArm: { upper: 'down 12 right', fingers: 'forward' },
    rightArm: { upper: 'forward 30 up', palm: 'down 30 forward', fingers: 'forward 30 up' },
    rightLeg: { upper: 'forward 5 down', lower: 'down', toes: 'forward' },
    leftLeg: { upper: 'down 56 back', toes: 'forward 45 left' },
    mat: ['sole', 'left palm'],
    facts: [
      { stack: 'right knee', over: 'right ankle' },
      { touch: 'left upper arm', to: 'right knee', from: 'right' },
      { place: 'left wrist', cm: 12, toward: 'right', of: 'right ankle' },
    ],
  },
} satisfies PoseSource;
