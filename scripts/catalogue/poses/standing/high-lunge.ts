import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'high-lunge',
  nameEnglish: 'High Lunge',
  nameSanskrit: 'Ashta Chandrasana',
  aliases: ['crescent lunge', 'alanasana', 'crescent pose', 'high crescent lunge'],
  difficulty: 'beginner',
  family: 'standing',
  bodyAreas: ['thighs', 'hips', 'core'],
  twoSided: true,
  imageDescription:
    'A person lunges with the right knee bent above the ankle, the left leg long behind with its heel lifted high, and both arms overhead.',
  steps: [
    'Stand at the front of your mat with your feet hip-width apart and your hands on your hips.',
    'Take a long step back with your left foot, and stay on the ball of that foot with the heel high.',
    'Bend your right knee until it is above your ankle, with both hips facing forward.',
    'Breathe in and raise your arms overhead, palms facing each other.',
    'Lengthen your left leg, look at one spot ahead and breathe steadily.',
    'Breathe out, lower your arms and step your left foot forward.',
  ],
  cue: 'Back heel high, front knee steady, chest lifted.',
  benefits: [
    'Strengthens the thighs and buttocks.',
    'Stretches the front of the hip of the back leg.',
    'Trains balance.',
  ],
  mistakes: [
    'Stepping back onto one line, which makes you wobble.',
    'Letting the front knee fall in.',
    'Arching the lower back to straighten the back leg.',
  ],
  easier: {
    text: 'Take a shorter step, let your back knee bend and keep your hands on your hips, or lower that knee to the mat.',
    poseId: 'low-lunge',
  },
  startsFrom: 'mountain',
  counterPose: 'standing-forward-bend',
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 60,
  mechanics: ['loaded-knee-bend', 'arms-overhead', 'unsteady-stance'],
  advice: {
    shoulder: 'Keep your hands on your hips.',
    knee: 'Take a shorter step, bend your front knee only a little and hold the back of a chair.',
  },
  posture: {
    camera: { turn: -66, tilt: 8 },
    pelvis: { up: 'up 22 forward', front: 'forward' },
    spine: { bend: -26 },
    head: { gaze: 'forward' },
    arms: { upper: 'up 3 out', palm: 'in' },
    rightLeg: { upper: 'forward 16 down', lower: 'down', toes: 'forward' },
    leftLeg: { upper: 'down 54 back', kneecap: 'down 36 forward' },
    mat: ['right sole', 'left ball of foot'],
    facts: [
      { stack: 'right knee', over: 'right ankle' },
      { stack: 'left heel', over: 'left ball of foot' },
    ],
  },
} satisfies PoseSource;
