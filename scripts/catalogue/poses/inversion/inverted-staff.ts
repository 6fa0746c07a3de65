import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'inverted-staff',
  nameEnglish: 'Inverted Staff',
  nameSanskrit: 'Dwi Pada Viparita Dandasana',
  aliases: [
    'dvi pada viparita dandasana',
    'viparita dandasana',
    'upward facing two foot staff',
    'forearm wheel',
  ],
  difficulty: 'advanced',
  family: 'inversion',
  bodyAreas: ['back', 'chest', 'shoulders'],
  twoSided: false,
  imageDescription:
    'A person arches face up between the forearms and the feet, with the hands clasped behind the head, the crown lightly on the mat and the legs straight.',
  steps: [
    'Learn this pose with a teacher. Lie on your back with your knees bent and your palms by your ears, fingers towards your shoulders.',
    'Press up as for Wheel, then bend your elbows and set the crown of your head lightly on the mat.',
    'Lower one forearm at a time, and interlace your fingers behind your head.',
    'Press your forearms down and lift your chest, so that your head carries almost no weight.',
    'Walk your feet away until your legs are straight, with your soles down. Breathe evenly.',
    'Walk your feet in, put your palms back by your ears, lift your head, tuck your chin and lower slowly.',
  ],
  cue: 'Press your forearms down and lift your chest.',
  benefits: [
    'Stretches the chest, shoulders and fronts of the hips.',
    'Strengthens the back, buttocks and shoulders.',
  ],
  mistakes: [
    'Resting the weight on the head.',
    'Letting the elbows slide apart.',
    'Pinching the lower back to straighten the legs.',
  ],
  easier: {
    text: 'Practise Bridge, with your shoulders and arms on the mat and your knees bent.',
    poseId: 'bridge',
  },
  startsFrom: 'wheel',
  counterPose: 'knees-to-chest',
  defaultHoldSec: 10,
  suggestedMaxHoldSec: 30,
  mechanics: [
    'full-inversion',
    'weight-on-head-or-neck',
    'arms-loaded-overhead',
    'deep-backbend',
    'full-weight-on-hands',
    'risk-of-fall',
  ],
  cautions: [
    {
      condition: 'knee',
      level: 'modify',
      advice: 'Set your feet further from your hips, and keep your knees in line with your toes.',
    },
    {
      condition: 'hip',
      level: 'modify',
      advice: 'Keep your knees bent and your hips lower.',
    },
  ],
  posture: {
    camera: { turn: -143, tilt: 8 },
    range: 'advanced',
    pelvis: { up: 'back 20 up', front: 'up' },
    spine: { bend: -108 },
    head: { bend: -45 },
    arms: { upper: 'down 20 back 4 out', lower: 'forward 38 in', hand: 'interlaced', palm: 'in' },
    legs: { upper: 'forward 32 down', toes: 'forward' },
    mat: ['crown', 'elbow', 'hand', 'sole'],
    facts: [{ together: 'hand' }, { apart: 'elbow', cm: 40 }, { touch: 'palm', to: 'head' }],
  },
} satisfies PoseSource;
