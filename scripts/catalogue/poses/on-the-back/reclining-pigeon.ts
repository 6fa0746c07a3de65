import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'reclining-pigeon',
  nameEnglish: 'Reclining Pigeon',
  nameSanskrit: 'Supta Kapotasana',
  aliases: [
    'pigeon',
    'hip opener',
    'figure four',
    'figure 4',
    'reclined pigeon',
    'supine pigeon',
    'eye of the needle',
    'sucirandhrasana',
    'piriformis stretch',
  ],
  difficulty: 'beginner',
  family: 'on-the-back',
  bodyAreas: ['hips'],
  twoSided: true,
  imageDescription:
    'A person lies on their back with the right ankle crossed over the lifted left thigh, holding that thigh with both hands.',
  steps: [
    'Lie on your back with your knees bent and your feet flat.',
    'Cross your right ankle over your left thigh, just above the knee, and draw the toes back.',
    'Lift your left foot and hold the left thigh, with your right hand through the gap between your legs.',
    'Draw the thigh closer until you feel a stretch in your right buttock.',
    'Rest your head on the mat and breathe slowly.',
    'Lower your left foot and uncross your legs.',
  ],
  cue: 'Feel it in your right hip, never in the knee.',
  benefits: ['Stretches the buttock and outer hip with no body weight on the knee.'],
  mistakes: [
    'Pushing down on the crossed knee.',
    'Letting the crossed foot go slack and roll.',
    'Lifting the head to reach the thigh.',
  ],
  easier: {
    text: 'Keep your left foot on the mat and your arms by your sides. Slide that foot further away for less stretch.',
  },
  startsFrom: 'constructive-rest',
  counterPose: 'knees-to-chest',
  defaultHoldSec: 45,
  suggestedMaxHoldSec: 120,
  mechanics: ['lying-on-back', 'deep-hip-bend'],
  cautions: [
    {
      condition: 'knee',
      level: 'modify',
      advice:
        'Keep your lower foot on the mat, never press on the crossed knee, and uncross if it hurts.',
    },
  ],
  posture: {
    camera: { turn: -62, tilt: 30 },
    pelvis: { up: 'back 15 down', front: 'up' },
    spine: { bend: 16 },
    head: { gaze: 'up' },
    arms: { hand: 'cupped', palm: 'back' },
    leftArm: { upper: 'forward 25 up 10 out', lower: 'forward 45 up 25 in', fingers: 'in 20 up' },
    rightArm: {
      upper: 'forward 35 up 20 in',
      lower: 'forward 35 up 25 in',
      fingers: 'in 20 forward',
    },
    leftLeg: { upper: 'up 35 back', lower: 'forward 10 up', point: 5 },
    rightLeg: { upper: 'up 42 out 15 back', lower: 'in 35 back 10 up', point: 0 },
    mat: ['lower back', 'upper back', 'back of head'],
    facts: [
      { touch: 'right ankle', to: 'left top of knee' },
      { touch: 'left palm', to: 'left thigh' },
      { touch: 'right palm', to: 'left back of thigh' },
    ],
  },
} satisfies PoseSource;
