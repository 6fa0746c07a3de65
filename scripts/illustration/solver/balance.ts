import type { Capsule } from '../solid';
import { radians } from '../vector';
import type { Body, Bone } from './body';
import { lengthGoal, wish, type Goal } from './goal';
import type { Landmark } from './landmark';

/** Hundredths of the body's mass, for one bone on one side. */
const MASS: Record<Bone, number> = {
  pelvis: 12,
  lowerBack: 7,
  midBack: 7,
  chest: 18,
  neck: 1.5,
  head: 6,
  collar: 0.75,
  upperArm: 2.7,
  forearm: 1.5,
  hand: 0.6,
  thigh: 12.8,
  shin: 4.6,
  foot: 1.1,
  toes: 0.2,
};

const HEADINGS = Array.from({ length: 16 }, (_, index) => {
  const angle = radians(index * 22.5);
  return { sin: Math.sin(angle), cos: Math.cos(angle) };
});

/** Nobody balances on the very edge of a foot. */
const COMFORT = 2.5;

/** How far the centre of mass lies outside the base, seen from above. Negative inside. */
function overhangOf({ flesh }: Body, shares: number[], base: Capsule[]): number {
  let x = 0;
  let z = 0;
  flesh.forEach(({ from, to }, index) => {
    x += ((from[0] + to[0]) / 2) * shares[index];
    z += ((from[2] + to[2]) / 2) * shares[index];
  });
  let worst = -Infinity;
  for (const { sin, cos } of HEADINGS) {
    let edge = -Infinity;
    for (const { from, to, fromRadius } of base) {
      const reach = Math.max(from[0] * sin + from[2] * cos, to[0] * sin + to[2] * cos);
      edge = Math.max(edge, reach + fromRadius / 2);
    }
    worst = Math.max(worst, x * sin + z * cos - edge);
  }
  return worst;
}

/** Keeps the centre of mass over the places that carry weight. */
export function balanceGoals(resting: Body, bearing: Landmark[]): Goal[] {
  if (bearing.length === 0) return [];
  const shares = resting.flesh.map(({ bone, side }, _, all) => {
    const pieces = all.filter((other) => other.bone === bone && other.side === side).length;
    return MASS[bone] / 100 / pieces;
  });

  const measured = new WeakMap<Body, number>();
  const overhang = (body: Body): number => {
    const size =
      measured.get(body) ??
      overhangOf(
        body,
        shares,
        bearing.flatMap(({ solids }) => solids(body))
      );
    measured.set(body, size);
    return size;
  };

  const over = lengthGoal(
    'the centre of mass is over what carries the weight',
    (body) => [Math.max(0, overhang(body))],
    4
  );
  return [over, wish(0.4, (body) => [Math.max(0, overhang(body) + COMFORT)])];
}
