import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'wide-knee-frog',
  nameEnglish: 'Wide-Knee Frog',
  nameSanskrit: 'Mandukasana',
  aliases: [
    'frog',
    'frog stretch',
    'kneeling frog',
    'yin frog',
    'groin stretch',
    'adho mukha mandukasana',
  ],
  difficulty: 'intermediate',
  family: 'kneeling',
  bodyAreas: ['hips', 'thighs'],
  twoSided: false,
  imageDescription:
    'A person rests on their forearms with knees spread very wide and bent square, hips low and feet turned out.',
  steps: [
    'Come onto your hands and knees, with a folded blanket under each knee if you need it.',
    'Walk your knees apart a little at a time, until you feel a mild stretch in your inner thighs.',
    'Line your ankles up behind your knees, and turn your feet out to rest on their inner edges.',
    'Lower onto your forearms, with your hips in line with your knees.',
    'Keep your belly lightly firm, and breathe slowly.',
    'To come out, press onto your hands, bring your feet together and walk your knees in.',
  ],
  cue: 'Keep your back level, and let your inner thighs soften.',
  benefits: ['Stretches the inner thighs and groin.'],
  mistakes: [
    'Forcing the knees wider, or staying on through pain in the inner knee.',
    'Letting the lower back sag.',
  ],
  easier: {
    text: "Keep your big toes together and your knees less wide, and sit back into Child's Pose.",
    poseId: 'childs-pose',
  },
  startsFrom: 'table-top',
  counterPose: 'childs-pose',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['kneeling', 'extreme-hip-range', 'weight-on-forearms'],
  advice: { ankle: 'Pad your inner ankles, or let your toes point back.' },
  cautions: [
    {
      condition: 'knee',
      level: 'avoid',
      advice: 'Sit tall on a chair and step your feet and knees a little apart instead.',
    },
    {
      condition: 'lower-back',
      level: 'modify',
      advice: 'Rest your chest on a bolster, so that your lower back does not sag.',
    },
  ],
  posture: {
    camera: { turn: -118, tilt: 52 },
    range: 'advanced',
    pelvis: { up: 'forward 4 up', front: 'down' },
    head: { gaze: 'down 15 forward' },
    arms: { upper: 'down', lower: 'forward', fingers: 'forward', palm: 'down' },
    legs: { upper: 'out 32 down', lower: 'back', toes: 'out', point: 0 },
    mat: ['forearm', 'palm', 'knee', 'inner foot'],
    facts: [
      { stack: 'shoulder', over: 'elbow' },
      { bend: 'knee', degrees: 90 },
      { apart: 'knee', cm: 86 },
      { place: 'knee', cm: 0, toward: 'forward', of: 'hip' },
    ],
  },
} satisfies PoseSource;
