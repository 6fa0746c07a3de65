import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'simple-seated-twist',
  nameEnglish: 'Simple Seated Twist',
  nameSanskrit: 'Vakrasana',
  aliases: [
    'seated twist',
    'seated spinal twist',
    'sitting twist',
    'half twist',
    'one leg seated twist',
    'vakrasan',
    // Many classes teach this shape as Marichi III, whose full form binds the arms round the knee.
    'unbound marichi iii',
    'unbound marichyasana 3',
    'unbound marichyasana c',
  ],
  difficulty: 'beginner',
  family: 'seated',
  bodyAreas: ['back', 'hips'],
  twoSided: true,
  imageDescription:
    'A person sits with one leg straight and the other knee raised, holding that knee with the opposite hand and turning towards it, the other hand on the mat behind.',
  steps: [
    'Sit with your legs straight out in front of you.',
    'Bend your right knee, and stand that foot on the mat beside your left calf, without crossing it over.',
    'Put your right hand on the mat behind you, and hold your right knee with your left hand.',
    'Breathe in and sit tall. Breathe out and turn your chest to the right.',
    'Let your head follow, and keep breathing easily.',
    'To come out, turn back to the front and straighten your right leg.',
  ],
  cue: 'Grow taller as you breathe in, and turn gently as you breathe out.',
  benefits: [
    'Trains the upper and middle back to turn.',
    'Stretches the outer hip and the sides of the waist.',
  ],
  mistakes: [
    'Slumping back onto the rear hand.',
    'Hauling on the knee, or turning the head further than is comfortable.',
  ],
  easier: {
    text: 'Sit on a folded blanket with your right foot further away, or do the twist on a chair.',
    poseId: 'chair-twist',
  },
  startsFrom: 'staff',
  counterPose: 'staff',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['gentle-twist', 'neck-turned-or-tipped', 'deep-hip-bend'],
  advice: {
    pregnancy: 'Turn the other way, away from your raised knee, so that your belly has room.',
  },
  posture: {
    camera: { turn: -54, tilt: 16 },
    spine: { twist: -50 },
    head: { twist: -36 },
    leftLeg: { upper: 'forward 3 down', toes: 'up' },
    rightLeg: { upper: 'forward 42 up 4 out', lower: 'down 38 forward', toes: 'forward' },
    rightArm: { upper: 'down 25 back 5 out', fingers: 'back', reach: -15 },
    leftArm: {
      upper: 'down 45 forward 10 in',
      lower: 'right 35 forward 5 up',
      fingers: 'right 15 forward',
      palm: 'back 30 down',
      hand: 'cupped',
      reach: 10,
    },
    mat: ['seat', 'left heel', 'right sole', 'right palm'],
    facts: [
      { touch: 'left palm', to: 'right knee', from: 'forward 40 up' },
      { aim: 'trunk', along: 'up' },
      { aim: 'hip line', along: 'left' },
      { aim: 'left leg', along: 'forward 3 down' },
      // The foot stands well forward. With the heel drawn in, the shape is Marichi III.
      { place: 'right ankle', cm: 14, toward: 'forward', of: 'left knee' },
      { place: 'right ankle', cm: 17, toward: 'right', of: 'left knee' },
      { place: 'right knee', cm: 0, toward: 'right', of: 'right ankle' },
    ],
  },
} satisfies PoseSource;
