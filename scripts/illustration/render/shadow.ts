import { cross, normalise, type Vec3 } from '../vector';
import type { Mesh } from './mesh';

/** Adds to `total` the light that each of the mesh's points loses, times `weight`. */
type Shade = (mesh: Mesh, total: Float32Array, weight: number) => void;

/** How far a point is lifted off its surface before its shadow is looked up, in texels. */
const LIFT = 1.5;

/** The shadow that the casters throw from one direction. `texel` must exceed their point spacing. */
export function shadeFrom(
  toward: Vec3,
  casters: readonly Mesh[],
  centre: Vec3,
  radius: number,
  texel: number
): Shade {
  const [wx, wy, wz] = toward;
  const across = normalise(cross(toward, [0.31, 0.17, 0.93]));
  const [ux, uy, uz] = across.map((value) => value / texel);
  const [vx, vy, vz] = cross(toward, across).map((value) => value / texel);
  const size = Math.ceil((2 * radius) / texel) + 4;
  const u0 = size / 2 - (centre[0] * ux + centre[1] * uy + centre[2] * uz);
  const v0 = size / 2 - (centre[0] * vx + centre[1] * vy + centre[2] * vz);
  const nearest = new Float32Array(size * size).fill(-1e6);
  for (const { points } of casters) {
    for (let i = 0; i < points.length; i += 3) {
      const x = points[i],
        y = points[i + 1],
        z = points[i + 2];
      const at =
        ((x * ux + y * uy + z * uz + u0) | 0) + ((x * vx + y * vy + z * vz + v0) | 0) * size;
      const height = x * wx + y * wy + z * wz;
      if (height > nearest[at]) nearest[at] = height;
    }
  }
  const lift = LIFT * texel;
  return ({ points, normals }, total, weight) => {
    for (let i = 0, point = 0; i < points.length; i += 3, point++) {
      const facing = normals[i] * wx + normals[i + 1] * wy + normals[i + 2] * wz;
      if (facing <= 0) continue;
      const x = points[i] + normals[i] * lift;
      const y = points[i + 1] + normals[i + 1] * lift;
      const z = points[i + 2] + normals[i + 2] * lift;
      const u = x * ux + y * uy + z * uz + u0 - 0.5;
      const v = x * vx + y * vy + z * vz + v0 - 0.5;
      let shaded = 0;
      if (u >= 0 && v >= 0 && u < size - 1 && v < size - 1) {
        const height = x * wx + y * wy + z * wz + texel;
        const at = (u | 0) + (v | 0) * size;
        const s = u - (u | 0),
          t = v - (v | 0);
        if (nearest[at] > height) shaded += (1 - s) * (1 - t);
        if (nearest[at + 1] > height) shaded += s * (1 - t);
        if (nearest[at + size] > height) shaded += (1 - s) * t;
        if (nearest[at + size + 1] > height) shaded += s * t;
      }
      total[point] += weight * facing * shaded;
    }
  };
}
