import type { Capsule } from '../solid';
import type { Frame, Vec3 } from '../vector';

// Bound once: under Jest every read of a global is slow, and fields run millions of times.
const { abs, max, min, sqrt } = Math;

/** Signed distance to a surface in centimetres, negative inside. It may be approximate. */
export type Field = (x: number, y: number, z: number) => number;

export const norm = (x: number, y: number, z: number): number => sqrt(x * x + y * y + z * z);

export function smoothstep(from: number, to: number, value: number): number {
  const t = (value - from) / (to - from);
  return t <= 0 ? 0 : t >= 1 ? 1 : t * t * (3 - 2 * t);
}

/** The union of two distances, with a fillet about `width` wide. */
export function melt(a: number, b: number, width: number): number {
  const overlap = width - abs(a - b);
  const nearer = a < b ? a : b;
  return overlap > 0 ? nearer - (overlap * overlap * overlap) / (6 * width * width) : nearer;
}

/** The intersection of two distances, with its edge rounded. */
export const trim = (a: number, b: number, width: number): number => -melt(-a, -b, width);

export function capsuleField({ from, to, fromRadius, toRadius }: Capsule): Field {
  const [ax, ay, az] = from;
  const span = norm(to[0] - ax, to[1] - ay, to[2] - az);
  if (span <= abs(fromRadius - toRadius) + 1e-6) {
    const [cx, cy, cz] = fromRadius > toRadius ? from : to;
    const radius = max(fromRadius, toRadius);
    return (x, y, z) => norm(x - cx, y - cy, z - cz) - radius;
  }
  const [ux, uy, uz] = [(to[0] - ax) / span, (to[1] - ay) / span, (to[2] - az) / span];
  const taper = (toRadius - fromRadius) / span;
  const lean = taper / sqrt(1 - taper * taper);
  return (x, y, z) => {
    const along = (x - ax) * ux + (y - ay) * uy + (z - az) * uz;
    const squared = (x - ax) ** 2 + (y - ay) ** 2 + (z - az) ** 2;
    const out = sqrt(max(0, squared - along * along));
    const nearest = min(span, max(0, along + out * lean));
    return sqrt(out * out + (along - nearest) ** 2) - fromRadius - taper * nearest;
  };
}

export function capsulesField(capsules: readonly Capsule[], blend: number): Field {
  const fields = capsules.map(capsuleField);
  return (x, y, z) => {
    let distance = 1e6;
    for (let i = 0; i < fields.length; i++) distance = melt(distance, fields[i](x, y, z), blend);
    return distance;
  };
}

export function ellipsoidField([cx, cy, cz]: Vec3, [rx, ry, rz]: Vec3): Field {
  return (x, y, z) => {
    const u = (x - cx) / rx;
    const v = (y - cy) / ry;
    const w = (z - cz) / rz;
    const reach = norm(u, v, w);
    return reach < 1e-6 ? -min(rx, ry, rz) : (reach * (reach - 1)) / norm(u / rx, v / ry, w / rz);
  };
}

export function boxField(
  [cx, cy, cz]: Vec3,
  [width, height, depth]: Vec3,
  rounding: number
): Field {
  return (x, y, z) => {
    const u = abs(x - cx) - width / 2 + rounding;
    const v = abs(y - cy) - height / 2 + rounding;
    const w = abs(z - cz) - depth / 2 + rounding;
    const outside = norm(max(u, 0), max(v, 0), max(w, 0));
    return outside + min(0, max(u, v, w)) - rounding;
  };
}

/** A function of a frame's own coordinates, as a function of the world's. */
export function inFrame<T>(
  frame: Frame,
  local: (x: number, y: number, z: number) => T
): (x: number, y: number, z: number) => T {
  const [ox, oy, oz] = frame.origin;
  const [xx, xy, xz] = frame.x;
  const [yx, yy, yz] = frame.y;
  const [zx, zy, zz] = frame.z;
  return (x, y, z) => {
    const a = x - ox;
    const b = y - oy;
    const c = z - oz;
    return local(a * xx + b * xy + c * xz, a * yx + b * yy + c * yz, a * zx + b * zy + c * zz);
  };
}
