import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'three-legged-dog',
  nameEnglish: 'Three-Legged Dog',
  nameSanskrit: 'Eka Pada Adho Mukha Svanasana',
  aliases: [
    'one-legged downward dog',
    'down dog split',
    '3 legged dog',
    'tri pada adho mukha svanasana',
  ],
  difficulty: 'intermediate',
  family: 'inversion',
  bodyAreas: ['hamstrings', 'shoulders', 'hips', 'arms'],
  twoSided: true,
  imageDescription:
    'A person in Downward-Facing Dog lifts the straight right leg high behind them, in line with their back and arms.',
  steps: [
    'Start in Downward-Facing Dog, with your feet close together.',
    'Breathe in and lift your right leg up and back, with the knee straight.',
    'Keep your hips level, with your right kneecap facing the floor.',
    'Press evenly into both hands and let your left heel sink. Breathe slowly, with your ears between your arms.',
    'Breathe out, lower your right foot, then bring your knees to the mat.',
  ],
  cue: 'Level hips, even hands, long lifted leg.',
  benefits: [
    'Stretches the calf and back of the thigh of the standing leg.',
    'Strengthens the shoulders, arms and the buttock of the lifted leg.',
  ],
  mistakes: [
    'Twisting the hips open to lift higher.',
    'Sinking into one shoulder.',
    'Arching the lower back.',
  ],
  easier: {
    text: 'Lift your foot only a little, or keep both feet down in Downward-Facing Dog.',
    poseId: 'downward-dog',
  },
  startsFrom: 'downward-dog',
  counterPose: 'childs-pose',
  defaultHoldSec: 15,
  suggestedMaxHoldSec: 45,
  mechanics: ['head-below-heart', 'weight-on-hands', 'arms-overhead', 'unsteady-stance'],
  advice: {
    'high-blood-pressure':
      'Put your hands on a wall or the back of a chair, so that your head stays level with your heart.',
    heart:
      'Put your hands on a wall or the back of a chair, so that your head stays level with your heart.',
    balance:
      'Keep both feet down, or hold the back of a sturdy chair and lift your leg only a little.',
    pregnancy:
      'Keep both feet down, or hold the back of a sturdy chair and lift your leg only a little.',
    wrist: 'Put your hands on a wall, or rest on your forearms.',
    shoulder: 'Put your hands on a wall, only as high as your shoulder allows.',
  },
  posture: {
    camera: { turn: -80, tilt: 8 },
    pelvis: { up: 'forward 50 down', front: 'down 50 back' },
    arms: { upper: 'forward 44 down 3 out', fingers: 'forward' },
    leftLeg: { upper: 'down 34 back', toes: 'forward' },
    rightLeg: { upper: 'back 48 up', kneecap: 'down 48 back', point: 25 },
    mat: ['palm', 'left sole'],
    facts: [{ inLine: ['wrist', 'shoulder', 'hip'] }, { level: 'hip line' }],
  },
} satisfies PoseSource;
