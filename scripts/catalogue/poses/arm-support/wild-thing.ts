import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'wild-thing',
  nameEnglish: 'Wild Thing',
  nameSanskrit: 'Camatkarasana',
  aliases: ['chamatkarasana', 'flip the dog', 'flipped dog', 'rock star'],
  difficulty: 'advanced',
  family: 'arm-support',
  bodyAreas: ['back', 'chest', 'shoulders', 'hips', 'arms'],
  twoSided: true,
  imageDescription:
    'A person arches face up on the right hand and both feet, with the right leg straight, the left knee bent and the left arm reaching overhead.',
  steps: [
    'Learn this pose with a teacher. Begin in Side Plank on your right hand.',
    'Bend your left knee and step the ball of that foot onto the mat behind you.',
    'Keep your right leg straight. Breathe in, lift your hips and turn your chest towards the ceiling.',
    'Sweep your left arm past your ear, and let your head follow the curve of your spine.',
    'Keep pushing the mat away with your right hand, and breathe into your chest.',
    'Breathe out, turn back to face the mat, and put down your left hand and your knees.',
  ],
  cue: 'Press down, lift your hips and reach long.',
  benefits: [
    'Stretches the chest, shoulders and fronts of the hips.',
    'Strengthens the supporting arm, the back and the buttocks.',
  ],
  mistakes: [
    'Sinking into the supporting shoulder.',
    'Dropping the back foot to the mat with a thud.',
    'Letting the hips hang.',
  ],
  easier: {
    text: 'Keep both hands on the mat and lift your hips in Reverse Table.',
    poseId: 'reverse-table',
  },
  startsFrom: 'side-plank',
  counterPose: 'childs-pose',
  defaultHoldSec: 10,
  suggestedMaxHoldSec: 30,
  mechanics: [
    'full-weight-on-hands',
    'deep-backbend',
    'neck-bent-hard',
    'mild-inversion',
    'risk-of-fall',
    'loaded-knee-bend',
    'straining',
  ],
  advice: {
    knee: 'Keep your hips low, and set your back foot flat and further from your hips.',
    ankle: 'Keep your hips low, and set your back foot flat and further from your hips.',
  },
  posture: {
    camera: { turn: -88, tilt: 10 },
    range: 'advanced',
    pelvis: { up: 'back 20 up', front: 'up 12 right' },
    spine: { bend: -62, twist: -32 },
    head: { bend: -25 },
    rightArm: { upper: 'down 5 back', fingers: 'back 40 right' },
    leftArm: { upper: 'back 5 up', lower: 'back 28 down', palm: 'down', hand: 'relaxed' },
    rightLeg: { upper: 'forward 40 down', toes: 'forward 50 right' },
    leftLeg: { upper: 'forward 22 down 2 out', lower: 'down 18 back', toes: 'forward 40 down' },
    mat: ['right palm', 'right outer foot', 'left ball of foot'],
    facts: [
      { aim: 'right arm', along: 'down 3 back' },
      { place: 'hips', cm: 6, toward: 'up', of: 'right shoulder' },
    ],
  },
} satisfies PoseSource;
