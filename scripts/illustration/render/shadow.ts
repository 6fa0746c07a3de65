import { WORLD, cross, distance, dot, mix, normalise, type Vec3 } from '../vector';
import type { Mesh } from './mesh';
import { extentAlong } from './view';

const { ceil, max } = Math;

/** The points that throw shadows, and a sphere that holds them. */
export interface Casters {
  points: Float32Array;
  centre: Vec3;
  radius: number;
  /** The grain of their shadows in centimetres. It must exceed the meshes' point spacing. */
  texel: number;
}

/** How near the casters come to a light, on a grid across its rays. */
interface ShadowMap {
  nearest: Float32Array;
  size: number;
  texel: number;
  /** From world space to the grid: column and row (each with an offset), then nearness. */
  projection: Float64Array;
}

/** How far a point is lifted off its surface before its shadow is looked up, in texels. */
const LIFT = 1.5;

export function castersOf(meshes: readonly Mesh[], texel: number): Casters {
  const [x, y, z] = [WORLD.x, WORLD.y, WORLD.z].map((axis) => extentAlong(meshes, axis));
  const low: Vec3 = [x[0], y[0], z[0]];
  const high: Vec3 = [x[1], y[1], z[1]];
  const points = new Float32Array(meshes.reduce((sum, mesh) => sum + mesh.points.length, 0));
  let filled = 0;
  for (const mesh of meshes) {
    points.set(mesh.points, filled);
    filled += mesh.points.length;
  }
  return { points, centre: mix(low, high, 0.5), radius: distance(low, high) / 2, texel };
}

export function shadowMapOf({ points, centre, radius, texel }: Casters, toward: Vec3): ShadowMap {
  const size = ceil((2 * radius) / texel) + 4;
  const across = normalise(cross(toward, [0.31, 0.17, 0.93]));
  const gridAxes = [across, cross(toward, across)].flatMap((axis) => [
    ...axis.map((value) => value / texel),
    size / 2 - dot(centre, axis) / texel,
  ]);
  const map = {
    nearest: new Float32Array(size * size).fill(-1e6),
    size,
    texel,
    projection: new Float64Array([...gridAxes, ...toward]),
  };
  stamp(map, points);
  return map;
}

function stamp({ nearest, size, projection: p }: ShadowMap, points: Float32Array): void {
  for (let i = 0; i < points.length; i += 3) {
    const x = points[i],
      y = points[i + 1],
      z = points[i + 2];
    const column = (x * p[0] + y * p[1] + z * p[2] + p[3]) | 0;
    const at = column + size * ((x * p[4] + y * p[5] + z * p[6] + p[7]) | 0);
    nearest[at] = max(nearest[at], x * p[8] + y * p[9] + z * p[10]);
  }
}

/** Adds to `loss` the light that each of the mesh's points loses to shadow, times `weight`. */
export function addShadow(
  { nearest, size, texel, projection: p }: ShadowMap,
  { points, normals }: Mesh,
  loss: Float32Array,
  weight: number
): void {
  const lift = LIFT * texel;
  for (let i = 0, point = 0; i < points.length; i += 3, point++) {
    const facing = normals[i] * p[8] + normals[i + 1] * p[9] + normals[i + 2] * p[10];
    if (facing <= 0) continue;
    const x = points[i] + normals[i] * lift;
    const y = points[i + 1] + normals[i + 1] * lift;
    const z = points[i + 2] + normals[i + 2] * lift;
    const u = x * p[0] + y * p[1] + z * p[2] + p[3] - 0.5;
    const v = x * p[4] + y * p[5] + z * p[6] + p[7] - 0.5;
    if (u < 0 || v < 0 || u >= size - 1 || v >= size - 1) continue;
    const height = x * p[8] + y * p[9] + z * p[10] + texel;
    const at = (u | 0) + (v | 0) * size;
    const s = u - (u | 0),
      t = v - (v | 0);
    let shaded = 0;
    if (nearest[at] > height) shaded += (1 - s) * (1 - t);
    if (nearest[at + 1] > height) shaded += s * (1 - t);
    if (nearest[at + size] > height) shaded += (1 - s) * t;
    if (nearest[at + size + 1] > height) shaded += s * t;
    loss[point] += weight * facing * shaded;
  }
}
