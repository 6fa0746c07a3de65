import { add, dot, mix, radians, scale, type Vec3 } from '../vector';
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

const HEADINGS = Array.from({ length: 16 }, (_, index): Vec3 => {
  const angle = radians(index * 22.5);
  return [Math.sin(angle), 0, Math.cos(angle)];
});

/** Nobody balances on the very edge of a foot. */
const COMFORT = 2.5;

/** Keeps the centre of mass over the places that carry weight. */
export function balanceGoals(resting: Body, bearing: Landmark[]): Goal[] {
  if (bearing.length === 0) return [];
  const shares = resting.flesh.map(({ bone, side }, _, all) => {
    const pieces = all.filter((other) => other.bone === bone && other.side === side).length;
    return MASS[bone] / 100 / pieces;
  });

  const overhang = (body: Body): number => {
    const centre = body.flesh.reduce<Vec3>(
      (sum, { from, to }, index) => add(sum, scale(mix(from, to, 0.5), shares[index])),
      [0, 0, 0]
    );
    const base = bearing.flatMap((landmark) => landmark.solids(body));
    let worst = -Infinity;
    for (const heading of HEADINGS) {
      let edge = -Infinity;
      for (const { from, to, fromRadius } of base) {
        edge = Math.max(edge, Math.max(dot(from, heading), dot(to, heading)) + fromRadius / 2);
      }
      worst = Math.max(worst, dot(centre, heading) - edge);
    }
    return worst;
  };

  const over = lengthGoal(
    'the centre of mass is over what carries the weight',
    (body) => [Math.max(0, overhang(body))],
    4
  );
  return [over, wish(0.4, (body) => [Math.max(0, overhang(body) + COMFORT)])];
}
