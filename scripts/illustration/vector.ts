export type Vec3 = readonly [number, number, number];

/** A rigid frame: where it is, and its three unit axes in world space. */
export interface Frame {
  origin: Vec3;
  x: Vec3;
  y: Vec3;
  z: Vec3;
}

export const WORLD: Frame = { origin: [0, 0, 0], x: [1, 0, 0], y: [0, 1, 0], z: [0, 0, 1] };

export const radians = (angle: number): number => (angle * Math.PI) / 180;
export const degrees = (angle: number): number => (angle * 180) / Math.PI;
export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

export const add = (a: Vec3, b: Vec3): Vec3 => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
export const subtract = (a: Vec3, b: Vec3): Vec3 => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const scale = (a: Vec3, factor: number): Vec3 => [
  a[0] * factor,
  a[1] * factor,
  a[2] * factor,
];
export const dot = (a: Vec3, b: Vec3): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const cross = (a: Vec3, b: Vec3): Vec3 => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];
export const length = (a: Vec3): number => Math.sqrt(dot(a, a));
export const distance = (a: Vec3, b: Vec3): number => length(subtract(a, b));
export const normalise = (a: Vec3): Vec3 => scale(a, 1 / (length(a) || 1));
export const mix = (a: Vec3, b: Vec3, share: number): Vec3 => add(a, scale(subtract(b, a), share));

export const directionToWorld = ({ x, y, z }: Frame, [a, b, c]: Vec3): Vec3 => [
  x[0] * a + y[0] * b + z[0] * c,
  x[1] * a + y[1] * b + z[1] * c,
  x[2] * a + y[2] * b + z[2] * c,
];

export const pointToWorld = (frame: Frame, local: Vec3): Vec3 =>
  add(frame.origin, directionToWorld(frame, local));

export function pointToLocal(frame: Frame, point: Vec3): Vec3 {
  const offset = subtract(point, frame.origin);
  return [dot(offset, frame.x), dot(offset, frame.y), dot(offset, frame.z)];
}

/** The frame moved along its own axes. */
export const moved = (frame: Frame, local: Vec3): Frame => ({
  ...frame,
  origin: pointToWorld(frame, local),
});

/** The frame turned about one of its own axes, right-handed, in degrees. */
export function turned(frame: Frame, axis: 'x' | 'y' | 'z', angle: number): Frame {
  const cos = Math.cos(radians(angle));
  const sin = Math.sin(radians(angle));
  const { origin, x, y, z } = frame;
  const toward = (from: Vec3, to: Vec3, sign: number): Vec3 =>
    add(scale(from, cos), scale(to, sign * sin));
  if (axis === 'x') return { origin, x, y: toward(y, z, 1), z: toward(z, y, -1) };
  if (axis === 'y') return { origin, x: toward(x, z, -1), y, z: toward(z, x, 1) };
  return { origin, x: toward(x, y, 1), y: toward(y, x, -1), z };
}
