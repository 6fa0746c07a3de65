import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'upward-dog',
  nameEnglish: 'Upward-Facing Dog',
  nameSanskrit: 'Urdhva Mukha Svanasana',
  aliases: ['up dog', 'upward dog', 'updog', 'urdhva mukha shvanasana', 'urdhv mukh shvanasana'],
  difficulty: 'intermediate',
  family: 'arm-support',
  bodyAreas: ['back', 'chest', 'arms', 'shoulders'],
  twoSided: false,
  imageDescription:
    'A person arches up on straight arms and the tops of their feet, with chest lifted and hips, thighs and knees off the mat.',
  steps: [
    'Lie on your front with the tops of your feet on the mat, hip-width apart.',
    'Put your hands beside your lowest ribs, with your fingers spread.',
    'Breathe in, straighten your arms and draw your chest forward and up, until your shoulders are over your wrists.',
    'Press the tops of your feet down and firm your legs, so that your thighs and knees leave the mat.',
    'Draw your shoulders away from your ears, look ahead and breathe evenly.',
    'Breathe out, put your knees down and bend your elbows to lower yourself.',
  ],
  cue: 'Thighs lifted, shoulders down, chest forward.',
  benefits: [
    'Stretches the chest, belly and fronts of the hips.',
    'Strengthens the arms, back and legs.',
  ],
  mistakes: [
    'Hanging between the shoulders.',
    'Letting the legs go slack, so that the lower back takes the bend.',
    'Throwing the head back.',
  ],
  easier: {
    text: 'Put your hands on the seat of a chair that cannot slide. Walk back onto the balls of your feet, ease your hips forward and lift your chest. Or keep your legs down in Cobra.',
    poseId: 'cobra',
    imageDescription:
      'A person leans on a chair seat with straight arms, legs long behind them on tucked toes and chest lifted in a mild arch.',
    posture: {
      camera: { turn: -80, tilt: 8 },
      pelvis: { up: 'forward 50 up', front: 'down 50 forward' },
      spine: { bend: -35 },
      head: { gaze: 'forward' },
      arms: { upper: 'down 8 forward', fingers: 'forward', shrug: -4 },
      legs: { upper: 'back 36 down', toes: 'down 30 forward' },
      mat: ['ball of foot'],
      props: [
        { prop: 'chair', facing: 'back', seat: ['palm'], shift: { cm: 8, toward: 'forward' } },
      ],
    },
  },
  startsFrom: 'crocodile',
  counterPose: 'downward-dog',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 30,
  mechanics: ['deep-backbend', 'weight-on-hands', 'neck-turned-or-tipped'],
  advice: {
    wrist: 'Rest on your forearms in Sphinx, with your legs on the mat.',
    shoulder: 'Keep your legs down and your elbows bent, as in a low Cobra.',
  },
  cautions: [
    {
      condition: 'ankle',
      level: 'modify',
      advice: 'Keep your legs on the mat, with a rolled towel under your ankles.',
    },
  ],
  posture: {
    camera: { turn: -80, tilt: 8 },
    range: 'advanced',
    pelvis: { up: 'forward 32 up', front: 'down 32 forward' },
    spine: { bend: -62 },
    head: { gaze: 'forward 10 up' },
    arms: { upper: 'down 3 out', fingers: 'forward', shrug: -6, reach: -8 },
    legs: { upper: 'back 10 down', point: 70 },
    mat: ['palm', 'top of foot'],
    facts: [
      { stack: 'shoulder', over: 'wrist' },
      { lift: 'knee', cm: 6 },
    ],
  },
} satisfies PoseSource;
