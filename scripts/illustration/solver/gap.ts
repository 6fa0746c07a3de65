import type { Capsule } from '../solid';
import { clamp, dot, mix, subtract, type Vec3 } from '../vector';

/** How far along each capsule's axis, from 0 to 1, the two axes come closest. */
function closestShares(a: Capsule, b: Capsule): [number, number] {
  const u = subtract(a.to, a.from);
  const v = subtract(b.to, b.from);
  const w = subtract(a.from, b.from);
  // The padding keeps spheres and parallel axes from dividing by zero.
  const uu = dot(u, u) + 1e-6;
  const vv = dot(v, v) + 1e-6;
  const uv = dot(u, v);
  const uw = dot(u, w);
  const vw = dot(v, w);
  const first = clamp((uv * vw - vv * uw) / (uu * vv - uv * uv), 0, 1);
  const onB = clamp((uv * first + vw) / vv, 0, 1);
  return [clamp((uv * onB - uw) / uu, 0, 1), onB];
}

export const radiusAt = ({ fromRadius, toRadius }: Capsule, share: number): number =>
  fromRadius + (toRadius - fromRadius) * share;

/** From the nearest point of one capsule's axis to the other's. */
export function bridgeBetween(a: Capsule, b: Capsule): Vec3 {
  const [onA, onB] = closestShares(a, b);
  return subtract(mix(b.from, b.to, onB), mix(a.from, a.to, onA));
}

/** Centimetres between two capsules' surfaces, negative where they overlap. */
export function gapBetween(a: Capsule, b: Capsule): number {
  const [onA, onB] = closestShares(a, b);
  let squared = 0;
  for (let axis = 0; axis < 3; axis++) {
    const here = a.from[axis] + (a.to[axis] - a.from[axis]) * onA;
    const there = b.from[axis] + (b.to[axis] - b.from[axis]) * onB;
    squared += (here - there) * (here - there);
  }
  return Math.sqrt(squared) - radiusAt(a, onA) - radiusAt(b, onB);
}

/** How far the capsule reaches along a unit direction. */
export const extentOf = ({ from, to, fromRadius, toRadius }: Capsule, direction: Vec3): number =>
  Math.max(dot(from, direction) + fromRadius, dot(to, direction) + toRadius);
