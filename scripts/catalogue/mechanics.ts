import type { Caution, Condition } from '@/types/pose';

const cautionsAt =
  (level: Caution['level']) =>
  (conditions: Condition[], advice: string): Caution[] =>
    conditions.map((condition) => ({ condition, level, advice }));
const avoid = cautionsAt('avoid');
const modify = cautionsAt('modify');

const SIT_TALL = 'Sit upright on a chair and breathe slowly instead.';
const REST_ON_SIDE = 'Rest on your side with a cushion between your knees instead.';

/**
 * What a pose can ask of the body, and the cautions that follow. The advice has to suit every pose
 * with the tag, so it is general; a pose gives particular advice in its own source.
 */
export const MECHANICS = {
  /** Standing folds, Downward Dog. */
  'head-below-heart': [
    ...avoid(['glaucoma'], 'Choose a pose that keeps your head above your heart instead.'),
    ...modify(
      ['high-blood-pressure', 'heart'],
      'Keep your head no lower than your heart, breathe freely and come up slowly.'
    ),
  ],
  /** Legs or hips raised while the head rests on the mat, or a head only just below the heart. */
  'mild-inversion': modify(
    ['glaucoma', 'high-blood-pressure', 'heart'],
    'Stay for only a few easy breaths, and come out slowly if pressure builds in your head.'
  ),
  /** The trunk upside down: Headstand, Shoulderstand, Plough. */
  'full-inversion': avoid(['glaucoma', 'high-blood-pressure', 'heart', 'pregnancy'], SIT_TALL),

  'weight-on-head-or-neck': avoid(
    ['neck', 'osteoporosis'],
    'Choose a pose that puts no weight on your head or neck instead.'
  ),
  /** The head dropped right back, or the chin pressed to the chest. */
  'neck-bent-hard': modify(
    ['neck', 'osteoporosis'],
    'Keep your neck long and in line with your spine, and go only as far as that allows.'
  ),
  /** The gaze turned up or over a shoulder. */
  'neck-turned-or-tipped': modify(
    ['neck'],
    'Move your head only a little, or keep it in line with your spine.'
  ),

  /** Shared with the knees or feet: Table Top, Plank. */
  'weight-on-hands': [
    ...modify(['wrist'], 'Put less weight on your hands, and rest as soon as your wrists ache.'),
    ...modify(['shoulder'], 'Put less weight on your arms, and stay for only a few breaths.'),
  ],
  /** Arm balances, or most of the body on one hand. */
  'full-weight-on-hands': avoid(
    ['wrist', 'shoulder'],
    'Choose a pose that keeps your weight off your arms instead.'
  ),
  'weight-on-forearms': modify(
    ['shoulder'],
    'Put less weight on your arms, and come down if your shoulder pinches.'
  ),
  /** Palms pressed together or fingers stretched back, with no body weight on them. */
  'wrists-bent-back': modify(['wrist'], 'Keep your wrists nearly straight and press only lightly.'),
  'arms-overhead': modify(['shoulder'], 'Take your arms only as far as they go without pain.'),
  /** Wrapped, clasped behind the back, or reaching back for a foot. */
  'arms-bound': modify(
    ['shoulder'],
    'Leave out the clasp, and rest your hands wherever they reach without pulling.'
  ),
  /** Most of the body's weight through raised arms: Wheel, Forearm Stand. */
  'arms-loaded-overhead': avoid(
    ['shoulder'],
    'Choose a pose that keeps your arms low and free of weight instead.'
  ),

  /** Weight on a knee that is bent to about a right angle. */
  kneeling: [
    ...modify(['knee'], 'Kneel on a folded blanket, and come out if your knee still hurts.'),
    ...modify(['ankle'], 'Put a rolled towel under the front of your ankle.'),
  ],
  /** Standing on a bent knee: Chair, the Warriors. */
  'loaded-knee-bend': [
    ...modify(['knee'], 'Bend your knee only a little, and keep it pointing the way your toes do.'),
    ...modify(['ankle'], 'Stay higher, so that your ankle bends less and carries less weight.'),
  ],
  /** Heel to buttock under body weight: Hero, a full squat. */
  'deep-knee-bend': [
    ...avoid(['knee'], 'Choose a pose that bends your knees no more than halfway instead.'),
    ...modify(['ankle'], 'Support your ankles with a rolled blanket, and put less weight on them.'),
  ],
  /** A knee folded with no body weight on it: hugged in, or the foot held behind. */
  'knee-folded': modify(['knee'], 'Bend your knee less, and never pull on your shin or foot.'),
  /** Bent knees dropped outwards: Easy Pose, Bound Angle. */
  'knees-out': modify(
    ['knee', 'hip'],
    'Bend your legs less, and prop any knee that hangs in the air on a cushion.'
  ),
  /** Lotus, half lotus, or a shin turned across the body under weight. */
  'lotus-legs': avoid(
    ['knee', 'ankle', 'hip'],
    'Choose a pose that does not twist or fold your legs tightly instead.'
  ),

  /** A rounded back with no pull on it: Cat, Child's Pose. */
  'gentle-rounding': modify(
    ['lower-back', 'osteoporosis'],
    'Round your back only slightly, and keep the movement slow.'
  ),
  'rounded-forward-fold': [
    ...modify(['lower-back'], 'Keep your knees bent and your back long, and fold only part way.'),
    ...avoid(['osteoporosis'], 'Choose a pose that keeps your back long and straight instead.'),
    ...modify(['pregnancy'], 'Leave room for your belly, and fold only part way.'),
  ],
  /** An easy, open turn of the spine. */
  'gentle-twist': modify(
    ['lower-back', 'osteoporosis', 'pregnancy'],
    'Turn only a little, from your upper back, without pulling with your arms.'
  ),
  /** A twist levered by the arms. */
  'deep-twist': [
    ...modify(['lower-back'], 'Lengthen your back first, and turn only halfway without pulling.'),
    ...avoid(['osteoporosis'], 'Sit tall and turn a little, without using your arms, instead.'),
  ],
  /** A twist that presses the belly against a thigh. */
  'closed-twist': avoid(
    ['pregnancy', 'hernia'],
    'Sit tall and turn only your shoulders, leaving your belly free, instead.'
  ),
  'side-bend': modify(
    ['lower-back', 'osteoporosis'],
    'Keep both sides of your waist long, and lean only a little way.'
  ),
  /** Cow, Sphinx, Bridge. */
  'gentle-backbend': modify(['lower-back'], 'Arch less, and ease off if your lower back pinches.'),
  /** Camel, Bow, Wheel. */
  'deep-backbend': [
    ...avoid(
      ['lower-back', 'osteoporosis', 'pregnancy', 'hernia', 'high-blood-pressure'],
      'Sit tall, draw your shoulders back and lift your breastbone a little instead.'
    ),
    ...modify(['heart'], 'Arch only a little, keep the hold short and never hold your breath.'),
  ],

  'lying-on-belly': [
    ...avoid(['pregnancy'], REST_ON_SIDE),
    ...avoid(['hernia'], 'Choose a pose that keeps your weight off your belly instead.'),
  ],
  'strong-abdominal-work': avoid(
    ['pregnancy', 'hernia'],
    'Choose a pose in which your belly stays soft and you can breathe freely instead.'
  ),
  /** An effort that is hard to make without holding the breath: arm balances. */
  straining: [
    ...avoid(
      ['high-blood-pressure', 'heart'],
      'Choose a pose that you can hold without straining or holding your breath instead.'
    ),
    ...avoid(
      ['glaucoma'],
      'Choose a pose that keeps your head above your heart and needs no straining instead.'
    ),
  ],
  'lying-on-back': modify(
    ['pregnancy'],
    'After 16 weeks, stay on your back only briefly, and roll onto your side if you feel faint.'
  ),

  /** A thigh drawn close to the chest, crossed over the other or turned well out. */
  'deep-hip-bend': modify(
    ['hip'],
    'Use a smaller range. After a hip replacement, keep to the limits your surgeon gave you.'
  ),
  /** The end of the hip's range: the splits, Pigeon, a leg behind the shoulder. */
  'extreme-hip-range': [
    ...avoid(['hip'], 'Choose a pose that keeps your hips in their everyday range instead.'),
    ...modify(['pregnancy'], 'Stop well short of your full stretch, and support your hips.'),
  ],

  'one-leg-balance': [
    ...modify(['balance', 'pregnancy'], 'Keep one hand on a wall or a sturdy chair throughout.'),
    ...modify(['ankle'], 'Hold a wall, and put your other foot down if your ankle wobbles.'),
  ],
  /** Both feet down, on a narrow base. */
  'unsteady-stance': modify(
    ['balance', 'pregnancy'],
    'Take a steadier stance, within reach of a wall or a sturdy chair.'
  ),
  /** A fall would be hard to catch: arm balances, standing binds. */
  'risk-of-fall': avoid(
    ['balance', 'pregnancy', 'osteoporosis'],
    'Choose a steady, upright pose that you can leave at any moment instead.'
  ),
} satisfies Record<string, Caution[]>;

export type Mechanic = keyof typeof MECHANICS;
