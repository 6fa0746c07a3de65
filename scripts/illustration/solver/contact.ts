import { capsule } from '../figure/anatomy';
import type { Capsule } from '../solid';
import { add, normalise, scale, subtract, type Vec3 } from '../vector';
import type { Body } from './body';
import { bridgeBetween, extentOf, gapBetween } from './gap';
import { angleGoal, lengthGoal, turnBetween, wish, type Goal } from './goal';
import type { Landmark } from './landmark';

export const reachOf = (landmark: Landmark, body: Body, direction: Vec3): number =>
  Math.max(...landmark.solids(body).map((solid) => extentOf(solid, direction)));

/** A flat surface that lies `reach` along the direction `toward` from the room's origin. */
export interface Surface {
  name: string;
  toward: Vec3;
  reach: (body: Body) => number;
}

export function restGoals(landmark: Landmark, { name, toward, reach }: Surface): Goal[] {
  const { flat, normal } = landmark;
  const rests = lengthGoal(
    `the ${landmark.name} rests on the ${name}`,
    (body) => [reachOf(landmark, body, toward) - reach(body)],
    1.3
  );
  if (!flat || !normal) return [rests];
  const liesFlat = `the ${landmark.name} lies flat on the ${name}`;
  return [rests, angleGoal(liesFlat, (body) => turnBetween(normal(body), toward), 7)];
}

function nearestPair(these: Capsule[], those: Capsule[]): [Capsule, Capsule] {
  let nearest: [Capsule, Capsule] = [these[0], those[0]];
  let least = Infinity;
  for (const one of these) {
    for (const other of those) {
      const gap = gapBetween(one, other);
      if (gap < least) [least, nearest] = [gap, [one, other]];
    }
  }
  return nearest;
}

const FACING_WEIGHT = 0.12;

/** Two patches of skin meet point to point. A joint or a whole part is touched anywhere. */
export function touchGoals(a: Landmark, b: Landmark): Goal[] {
  if (!a.normal && b.normal) return touchGoals(b, a);
  const wanted = `the ${a.name} touches the ${b.name}`;
  const [faces, otherFaces] = [a.normal, b.normal];

  if (faces && otherFaces) {
    const weight = a.flat && b.flat ? 0.6 : a.flat || b.flat ? FACING_WEIGHT : 0.02;
    return [
      lengthGoal(wanted, (body) => subtract(a.point(body), b.point(body)), 3),
      wish(weight, (body) => turnBetween(faces(body), scale(otherFaces(body), -1))),
    ];
  }
  if (!faces) {
    return [
      lengthGoal(wanted, (body) => [gapBetween(...nearestPair(a.solids(body), b.solids(body)))]),
    ];
  }
  // A ball just under the skin, so that a patch which faces away cannot count as touching.
  const pair = (body: Body) =>
    nearestPair([capsule(add(a.point(body), scale(faces(body), -1)), 1)], b.solids(body));
  return [
    lengthGoal(wanted, (body) => [gapBetween(...pair(body))]),
    wish(FACING_WEIGHT, (body) =>
      turnBetween(faces(body), normalise(bridgeBetween(...pair(body))))
    ),
  ];
}

/** Which side of `b` it is that `a` lies on: what decides which of two crossed limbs is on top. */
export function approachGoal(a: Landmark, b: Landmark, from: Vec3, words: string): Goal {
  const misses = (body: Body): Vec3 => {
    const pair = nearestPair(b.solids(body), [capsule(a.point(body), 0)]);
    return turnBetween(normalise(bridgeBetween(...pair)), from);
  };
  return { ...angleGoal(`the ${a.name} lies ${words} of the ${b.name}`, misses, 40), weight: 0.3 };
}
