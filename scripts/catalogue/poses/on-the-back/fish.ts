import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'fish',
  nameEnglish: 'Fish',
  nameSanskrit: 'Matsyasana',
  aliases: ['matsyasan', 'matsya asana', 'supported fish'],
  difficulty: 'intermediate',
  family: 'on-the-back',
  bodyAreas: ['chest', 'neck', 'back'],
  twoSided: false,
  imageDescription:
    'A person lies with legs straight and chest arched high on the forearms, the head tipped back and its crown touching the mat.',
  steps: [
    'Lie on your back with your legs together, and your palms down close beside your hips.',
    'Breathe in, press into your forearms and lift your chest into an arch.',
    'Tip your head back until it just touches the mat, with your weight still on your forearms.',
    'Keep your legs firm and your head still, and breathe into your chest.',
    'Press into your forearms, lift your head, tuck your chin and lie down.',
  ],
  cue: 'Lift your chest. Your forearms carry you, not your head.',
  benefits: ['Stretches the chest and the front of the neck.', 'Strengthens the upper back.'],
  mistakes: ['Resting weight on the head.', 'Dropping the head back without lifting the chest.'],
  easier: {
    text: 'Lie back along a bolster with your hips on the mat, so that it lifts your chest. Put a folded blanket under your head.',
    imageDescription:
      'A person lies with legs together and chest arched over the end of a bolster that runs along the spine, head on a folded blanket and arms out wide, palms up.',
    posture: {
      // Side on and with the legs together, or it reads as a propped Corpse.
      camera: { turn: -86, tilt: 8 },
      pelvis: { up: 'back 44 up', front: 'up' },
      spine: { bend: -56 },
      head: { bend: 2 },
      arms: {
        upper: 'out 35 down 20 forward',
        lower: 'out 30 forward 10 down',
        palm: 'up',
        hand: 'relaxed',
        reach: -20,
      },
      legs: { upper: 'forward 5 down 2 in', kneecap: 'up', point: 50 },
      mat: ['hips', 'heel', 'back of hand'],
      props: [
        {
          prop: 'bolster',
          under: ['upper back'],
          blanketUnder: 'back of head',
          shift: { cm: 6, toward: 'back' },
        },
      ],
    },
  },
  startsFrom: 'corpse',
  counterPose: 'knees-to-chest',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 45,
  mechanics: [
    'lying-on-back',
    'weight-on-head-or-neck',
    'gentle-backbend',
    'weight-on-forearms',
    'head-below-heart',
  ],
  advice: {
    heart: 'Lie back along a bolster, with your head higher than your chest.',
    neck: 'Lie back along a bolster that supports your head, without tipping it back, instead.',
  },
  cautions: [
    {
      condition: 'high-blood-pressure',
      level: 'avoid',
      advice: 'Lie back along a bolster, with your head higher than your chest, instead.',
    },
  ],
  posture: {
    camera: { turn: -84, tilt: 10 },
    range: 'advanced',
    pelvis: { up: 'back 48 up', front: 'up' },
    spine: { bend: -68 },
    head: { bend: -60 },
    arms: { upper: 'down 35 forward 4 out', lower: 'forward', fingers: 'forward' },
    legs: { upper: 'forward 5 down 2 in', kneecap: 'up', point: 55 },
    mat: ['hips', 'heel', 'elbow', 'palm', 'crown'],
  },
} satisfies PoseSource;
