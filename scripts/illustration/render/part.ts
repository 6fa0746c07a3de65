import type { Capsule } from '../solid';
import type { Vec3 } from '../vector';
import type { Field } from './field';

/** Red, green and blue, each from 0 to 1. */
export type Colour = Vec3;

export interface Bounds {
  min: Vec3;
  max: Vec3;
}

/** One closed surface. Parts pass through each other without melting together. */
export interface Part {
  field: Field;
  bounds: Bounds;
  /** The size of the smallest feature that must survive meshing, in centimetres. */
  detail: number;
  paint: (x: number, y: number, z: number) => Colour;
  /** The strength of highlights, from 0 (matt) to 1. */
  sheen: number;
  opacity?: (x: number, y: number, z: number) => number;
  /** Set on arms, which may lie off the mat, and on the leggings of each leg. */
  limb?: 'arm' | 'left leg' | 'right leg';
  /** Scenery casts no shadow and has no contour; a backdrop also never hides another part. */
  role?: 'scenery' | 'backdrop';
}

export function colourOf(hex: string): Colour {
  if (!/^#[0-9a-f]{6}$/i.test(hex)) throw new Error(`"${hex}" is not a #rrggbb colour`);
  const channel = (at: number): number => parseInt(hex.slice(at, at + 2), 16) / 255;
  return [channel(1), channel(3), channel(5)];
}

export function plain(hex: string): Part['paint'] {
  const colour = colourOf(hex);
  return () => colour;
}

const perAxis = (value: (axis: number) => number): Vec3 => [value(0), value(1), value(2)];

export function boundsOfPoints(points: readonly Vec3[], margin: number): Bounds {
  return {
    min: perAxis((axis) => Math.min(...points.map((point) => point[axis])) - margin),
    max: perAxis((axis) => Math.max(...points.map((point) => point[axis])) + margin),
  };
}

export function boundsOfCapsules(capsules: readonly Capsule[], margin: number): Bounds {
  const radius = Math.max(...capsules.flatMap((c) => [c.fromRadius, c.toRadius]));
  return boundsOfPoints(
    capsules.flatMap(({ from, to }) => [from, to]),
    radius + margin
  );
}
