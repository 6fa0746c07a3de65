import type { Vec3 } from './vector';

/** Two spheres and the cone that joins them: the one shape that flesh is built from. */
export interface Capsule {
  from: Vec3;
  to: Vec3;
  fromRadius: number;
  toRadius: number;
}
