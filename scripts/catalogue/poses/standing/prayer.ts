import type { PoseSource } from '@/scripts/catalogue/source';

export default {
  id: 'prayer',
  nameEnglish: 'Prayer',
  nameSanskrit: 'Pranamasana',
  aliases: ['prayer pose', 'pranamasan', 'standing prayer', 'hands at heart'],
  difficulty: 'beginner',
  family: 'standing',
  bodyAreas: ['whole-body', 'hands'],
  twoSided: false,
  imageDescription:
    'A person stands upright with feet close together and palms pressed together in front of the breastbone.',
  steps: [
    'Stand tall with your feet close together and your weight shared evenly between them.',
    'Bring your palms together in front of your chest, fingers pointing up.',
    'Rest your thumbs near your breastbone, and let your shoulders and elbows drop.',
    'Soften your gaze and breathe slowly, feeling your chest rise towards your thumbs.',
    'Breathe out and lower your arms to your sides.',
  ],
  cue: 'Palms lightly together, shoulders soft, breath slow.',
  benefits: [
    'Settles your attention at the start or end of a practice.',
    'Gently stretches the wrists and fingers.',
  ],
  mistakes: [
    'Pressing so hard that the shoulders creep up.',
    'Letting the chest sink behind the hands.',
  ],
  easier: {
    text: 'Stand with your feet hip-width apart, and rest one hand over the other on your chest.',
    poseId: 'mountain',
  },
  startsFrom: 'mountain',
  counterPose: null,
  defaultHoldSec: 20,
  suggestedMaxHoldSec: 120,
  mechanics: ['wrists-bent-back'],
  advice: {
    wrist: 'Touch only your fingertips together, or rest one hand over the other on your chest.',
  },
  posture: {
    camera: { turn: -28, tilt: 6 },
    arms: {
      upper: 'down 22 out 10 forward',
      lower: 'in 35 forward 18 up',
      palm: 'in',
      fingers: 'up 10 forward',
    },
    legs: { upper: 'down 2 in', toes: 'forward' },
    mat: ['sole'],
    facts: [{ together: 'palm' }],
  },
} satisfies PoseSource;
