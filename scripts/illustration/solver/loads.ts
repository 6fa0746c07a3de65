import { SIDES, type Side } from '../figure/bones';
import { LIMB_SLOTS } from '../figure/posing';
import { dot } from '../vector';
import type { Body, Bone } from './body';
import { DOWN } from './direction';
import { extentOf } from './gap';

const TOUCHING_CM = 1.5;
const FOLDED_KNEE_DEGREES = 130;

const isDown = ({ flesh }: Body, bone: Bone, side?: Side): boolean =>
  flesh.some(
    (each) =>
      each.bone === bone && (!side || each.side === side) && extentOf(each, DOWN) > -TOUCHING_CM
  );

const isLow = ({ skeleton }: Body): boolean => skeleton.trunk.pelvis.origin[1] < 20;
const isFootDown = (body: Body, side: Side): boolean =>
  isDown(body, 'foot', side) || isDown(body, 'toes', side);

/** What a position plainly asks of the body, read from its geometry alone. */
const LOADS = {
  'head below heart': ({ skeleton: { trunk } }) =>
    trunk.head.origin[1] < trunk.chest.origin[1] - 10,
  'on one foot': (body) =>
    body.skeleton.trunk.pelvis.origin[1] > 65 &&
    SIDES.filter((side) => isFootDown(body, side)).length === 1,
  kneeling: (body) => !isLow(body) && SIDES.some((side) => body.skeleton[side].shin.origin[1] < 9),
  'knee folded': ({ angles }) =>
    SIDES.some((side) => angles[LIMB_SLOTS[side].kneeBend] > FOLDED_KNEE_DEGREES),
  'on the back': ({ skeleton: { trunk } }) => trunk.chest.z[1] > 0.7 && trunk.chest.origin[1] < 20,
  // The thighs face the mat too, as they do not in a seated fold.
  'on the belly': (body) =>
    SIDES.some((side) => body.skeleton[side].thigh.z[1] < -0.5) &&
    isLow(body) &&
    body.skeleton.trunk.lowerBack.z[1] < -0.7 &&
    body.skeleton.trunk.lowerBack.origin[1] < 16,
  'on the hands': (body) =>
    body.skeleton.trunk.pelvis.origin[1] > 35 &&
    SIDES.some((side) => {
      const { hand, forearm } = body.skeleton[side];
      // Fingertips and resting forearms spare the wrist.
      return hand.origin[1] < 6 && forearm.y[1] > 0.5;
    }),
  'arm overhead': ({ skeleton }) =>
    SIDES.some((side) => dot(skeleton[side].upperArm.y, skeleton.trunk.chest.y) < -0.7),
} satisfies Record<string, (body: Body) => boolean>;

export type Load = keyof typeof LOADS;

export const loadsOn = (body: Body): Load[] =>
  (Object.keys(LOADS) as Load[]).filter((load) => LOADS[load](body));
