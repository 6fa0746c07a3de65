import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'handstand',
  nameEnglish: 'Handstand',
  nameSanskrit: 'Adho Mukha Vrksasana',
  aliases: [
    'adho mukha vriksasana',
    'adho mukha vrikshasana',
    'hand stand',
    'downward facing tree',
  ],
  difficulty: 'advanced',
  family: 'inversion',
  bodyAreas: ['shoulders', 'arms', 'hands', 'core'],
  twoSided: false,
  imageDescription:
    'A person balances upside down on the hands, with straight arms, trunk and legs in one upright line.',
  steps: [
    "Learn this pose with a teacher. Start in Downward Dog, with your fingertips a hand's length from a wall.",
    'Spread your fingers, straighten your elbows and walk in until your shoulders are over your wrists.',
    'Swing one leg up and push off lightly with the other, until both heels meet the wall.',
    'Push the mat away, draw your ribs in and squeeze your legs together.',
    'Look between your hands and keep breathing. When you are steady, ease your heels off the wall.',
    'Lower one foot and then the other, and rest with your head down before you stand.',
  ],
  cue: 'Push the mat away and reach up through your feet.',
  benefits: ['Strengthens the wrists, arms and shoulders.', 'Trains balance upside down.'],
  mistakes: [
    'Bending the elbows.',
    'Sagging into the lower back.',
    'Kicking so hard that the heels hit the wall.',
  ],
  easier: {
    text: 'Stay in Downward Dog and lift one leg at a time, keeping your elbows straight.',
    poseId: 'three-legged-dog',
  },
  startsFrom: 'downward-dog',
  counterPose: 'childs-pose',
  defaultHoldSec: 10,
  suggestedMaxHoldSec: 30,
  mechanics: [
    'full-inversion',
    'full-weight-on-hands',
    'arms-loaded-overhead',
    'risk-of-fall',
    'strong-abdominal-work',
  ],
  cautions: [
    {
      condition: 'lower-back',
      level: 'modify',
      advice: 'Keep your ribs drawn in, and come down as soon as your lower back starts to arch.',
    },
    {
      condition: 'neck',
      level: 'modify',
      advice: 'Look at the mat close to your hands, and do not lift your chin.',
    },
  ],
  posture: {
    camera: { turn: -76, tilt: 6 },
    range: 'advanced',
    pelvis: { up: 'down', front: 'back' },
    head: { bend: -42 },
    arms: { upper: 'down', fingers: 'forward', shrug: 15 },
    legs: { upper: 'up 2 in', point: 55 },
    mat: ['palm'],
    facts: [{ inLine: ['wrist', 'hip', 'ankle'] }, { inLine: ['wrist', 'shoulder', 'hip'] }],
  },
} satisfies PoseSource;
