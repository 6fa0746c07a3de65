import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'chair-forward-bend',
  nameEnglish: 'Chair Forward Bend',
  nameSanskrit: 'Chair Uttanasana',
  aliases: ['chair forward fold', 'seated rag doll', 'desk forward fold', 'chair uttanasan'],
  difficulty: 'beginner',
  family: 'chair',
  bodyAreas: ['back', 'hips', 'neck'],
  twoSided: false,
  imageDescription:
    'A person sits on a chair, folded over their thighs with the head hanging and hands reaching the floor by their feet.',
  steps: [
    'Sit on a sturdy chair with your feet flat and a little wider than your hips.',
    'Breathe in and sit tall, with your hands on your thighs.',
    'Breathe out and tip forward from your hips, sliding your hands down your shins.',
    'Rest your body on your thighs, and let your hands reach towards the floor.',
    'Let your head hang, and breathe into your back.',
    'Put your hands on your knees and press up slowly, lifting your head last.',
  ],
  cue: 'Let your thighs carry you and your neck go loose.',
  benefits: [
    'Stretches the lower back and buttocks.',
    'Lets the neck and shoulders relax while the legs carry the trunk.',
  ],
  mistakes: [
    'Perching so near the edge that the chair can tip.',
    'Coming up quickly, which can make you dizzy.',
  ],
  easier: {
    text: 'Rest your forearms on your thighs and stop there, with your back long and your head above your heart.',
  },
  startsFrom: 'chair-mountain',
  counterPose: 'chair-mountain',
  defaultHoldSec: 30,
  suggestedMaxHoldSec: 60,
  mechanics: ['head-below-heart', 'rounded-forward-fold', 'deep-hip-bend'],
  advice: {
    glaucoma: 'Rest your forearms on your thighs and keep your head above your heart instead.',
    'lower-back':
      'Rest your forearms on your thighs with your back long, and use your arms to come up.',
    pregnancy:
      'Take your knees wide to leave room for your belly, and stop with your forearms on your thighs.',
  },
  cautions: [
    {
      condition: 'balance',
      level: 'modify',
      advice:
        'Sit well back on the seat, fold only halfway and sit for a few breaths before you stand.',
    },
  ],
  posture: {
    camera: { turn: -70, tilt: 8 },
    pelvis: { up: 'up 58 forward', front: 'forward' },
    spine: { bend: 52 },
    head: { bend: 42 },
    arms: { upper: 'down 10 forward', lower: 'down 30 forward', palm: 'back', hand: 'relaxed' },
    legs: { upper: 'forward 14 out 9 down', lower: 'down', toes: 'forward 12 out' },
    mat: ['sole', 'fingertips'],
    facts: [{ stack: 'knee', over: 'ankle' }],
    props: [
      { prop: 'chair', facing: 'forward', seat: ['seat'], shift: { cm: 5, toward: 'forward' } },
    ],
  },
} satisfies PoseSource;
