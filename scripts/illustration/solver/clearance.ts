import type { Flesh } from '../figure/flesh';
import { distanceToProp, type Prop } from '../render/props';
import { mix } from '../vector';
import { nameOf, type Body, type Bone, type Figure } from './body';
import { DOWN } from './direction';
import { extentOf, gapBetween, radiusAt } from './gap';
import { lengthGoal, type Goal } from './goal';
import { SQUASH, type Support } from './supports';

const ARM: Bone[] = ['upperArm', 'forearm', 'hand'];
const LEG: Bone[] = ['thigh', 'shin', 'foot', 'toes'];
const SAMPLES = [0, 0.25, 0.5, 0.75, 1];

interface Piece extends Flesh {
  /** Its place among its bone's capsules, from the joint outward. */
  order: number;
}

const isLimb = ({ bone }: Flesh): boolean => ARM.includes(bone) || LEG.includes(bone);

/** Centimetres by which a limb may press into the trunk, neck or head. */
function giveAgainstTrunk({ bone, order }: Piece, trunk: Bone): number {
  if (trunk === 'head') return 1;
  if (bone === 'upperArm') return order < 2 ? Infinity : 2.5;
  if (bone === 'thigh')
    return order === 0 || trunk === 'pelvis' || trunk === 'lowerBack' ? Infinity : 4.5;
  return bone === 'shin' || bone === 'foot' ? 2.5 : 0.8;
}

/** Centimetres by which two pieces may overlap. Neighbours are kept apart by their joint's range. */
function giveBetween(a: Piece, b: Piece, { hands }: Figure): number {
  if (!isLimb(a)) return isLimb(b) ? giveAgainstTrunk(b, a.bone) : Infinity;
  if (!isLimb(b)) return giveAgainstTrunk(a, b.bone);
  const limb = [ARM, LEG].find((bones) => bones.includes(a.bone) && bones.includes(b.bone));
  if (limb && a.side === b.side) {
    const areNeighbours = Math.abs(limb.indexOf(a.bone) - limb.indexOf(b.bone)) < 2;
    return areNeighbours ? Infinity : 2;
  }
  if (a.bone === 'hand' && b.bone === 'hand' && hands.left === 'interlaced') return Infinity;
  if (a.bone === 'thigh' && b.bone === 'thigh') return a.order + b.order < 2 ? Infinity : 3;
  if (a.bone === 'hand' || b.bone === 'hand') return 0.8;
  return a.bone === 'thigh' || b.bone === 'thigh' ? 2.2 : 1.2;
}

/** Soft flesh flattens against what it lies on. */
const giveUnderWeight = ({ bone }: Flesh): number =>
  bone === 'thigh' ? 1.5 : bone === 'hand' || bone === 'forearm' ? 0.6 : 0.2;

const depthInProp = (flesh: Flesh, prop: Prop): number =>
  Math.max(
    ...SAMPLES.map(
      (share) => radiusAt(flesh, share) - distanceToProp(prop, mix(flesh.from, flesh.to, share))
    )
  );

/** Finds the flesh that is now in the mat, a prop or other flesh, as goals that push it out. */
export function clearanceOf(figure: Figure, support: Support): (body: Body) => Goal[] {
  const pieces = figure.resting.flesh.map((flesh, index, all): Piece => {
    const first = all.findIndex(({ bone, side }) => bone === flesh.bone && side === flesh.side);
    return { ...flesh, order: index - first };
  });
  const placed = new WeakMap<Body, Prop[]>();
  const propsOf = (body: Body): Prop[] => {
    if (!placed.has(body)) placed.set(body, support.place(body));
    return placed.get(body) ?? [];
  };

  const checks: { goal: Goal; depth: (body: Body) => number }[] = [];
  const keepOut = (wanted: string, tolerance: number, depth: (body: Body) => number): void => {
    checks.push({
      depth,
      goal: lengthGoal(wanted, (body) => [Math.max(0, depth(body))], tolerance),
    });
  };

  pieces.forEach((piece, index) => {
    const name = nameOf(piece);
    const soft = giveUnderWeight(piece);
    keepOut(
      `the ${name} stays above the mat`,
      1.2,
      ({ flesh }) => extentOf(flesh[index], DOWN) - soft
    );
    propsOf(figure.resting).forEach(({ kind }, which) => {
      if (kind === 'strap') return;
      const padded = kind === 'bolster' || kind === 'blanket' ? SQUASH[kind] + 1.5 : 0;
      keepOut(
        `the ${name} stays out of the ${kind}`,
        2,
        (body) => depthInProp(body.flesh[index], propsOf(body)[which]) - soft - padded
      );
    });
    pieces.slice(0, index).forEach((other, otherIndex) => {
      const give = giveBetween(piece, other, figure);
      if (give === Infinity) return;
      keepOut(
        `the ${name} stays out of the ${nameOf(other)}`,
        2,
        ({ flesh }) => -gapBetween(flesh[index], flesh[otherIndex]) - give
      );
    });
  });

  return (body) => checks.filter(({ depth }) => depth(body) > 0).map(({ goal }) => goal);
}
