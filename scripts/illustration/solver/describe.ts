import { SIDES, type Side } from '../figure/bones';
import { SPINE_MOTIONS, type SpineJoint } from '../figure/joints';
import { LIMB_SLOTS, SPINE_SLOTS } from '../figure/posing';
import { degrees, type Vec3 } from '../vector';
import { nameOf } from './body';
import { DOWN } from './direction';
import { extentOf } from './gap';
import type { SolvedPosture } from './solve';

const AXIS_WORDS = [
  ['right', 'left'],
  ['down', 'up'],
  ['back', 'forward'],
];

/** A unit vector in the words that a sketch uses. */
function directionInWords(vector: Vec3): string {
  const [main, second, third] = vector
    .map((value, axis) => ({ size: Math.abs(value), word: AXIS_WORDS[axis][value > 0 ? 1 : 0] }))
    .sort((a, b) => b.size - a.size);
  const tips = [
    { angle: Math.round(degrees(Math.atan2(second.size, main.size))), word: second.word },
    { angle: Math.round(degrees(Math.asin(third.size))), word: third.word },
  ];
  return [
    main.word,
    ...tips.filter(({ angle }) => angle > 1).map(({ angle, word }) => `${angle} ${word}`),
  ].join(' ');
}

/** Where the solver left the body, for comparing with the sketch. */
export function describePosture({ body: { angles, skeleton, flesh } }: SolvedPosture): string {
  const curve = (joints: SpineJoint[]): string =>
    SPINE_MOTIONS.map((motion) => {
      const total = joints.reduce((sum, joint) => sum + angles[SPINE_SLOTS[joint][motion]], 0);
      return `${motion} ${Math.round(total)}`;
    }).join(', ');
  const limbs = (side: Side): string[] => {
    const angle = (motion: keyof typeof LIMB_SLOTS.left): number =>
      Math.round(angles[LIMB_SLOTS[side][motion]]);
    const along = (bone: keyof typeof skeleton.left): string => {
      const [x, y, z] = skeleton[side][bone].y;
      return `'${directionInWords([-x, -y, -z])}'`;
    };
    return [
      `${side} arm: upper ${along('upperArm')}, lower ${along('forearm')}, elbow ${angle('elbowBend')}, wrist ${angle('wristBend')}`,
      `${side} leg: upper ${along('thigh')}, lower ${along('shin')}, knee ${angle('kneeBend')}, point ${angle('anklePoint')}`,
    ];
  };
  const { y, z, origin } = skeleton.trunk.pelvis;
  const onMat = new Set(flesh.filter((each) => extentOf(each, DOWN) > -1).map(nameOf));
  return [
    `pelvis: up '${directionInWords(y)}', front '${directionInWords(z)}', ${Math.round(origin[1])} cm high`,
    `spine: ${curve(['lowerBack', 'midBack', 'chest'])}; head: ${curve(['neck', 'head'])}`,
    ...SIDES.flatMap(limbs),
    `on the mat: ${[...onMat].join(', ') || 'nothing'}`,
  ].join('\n');
}
