import {
  WORLD,
  add,
  directionToWorld,
  distance,
  mix,
  normalise,
  scale,
  type Frame,
  type Vec3,
} from '../vector';
import { smoothstep } from './field';
import type { Mesh } from './mesh';
import { shadeFrom } from './shadow';
import { extentAlong } from './view';

/** A mesh with the light at each point: `light` multiplies its colour and `gleam` adds white. */
export interface LitMesh extends Mesh {
  light: Float32Array;
  gleam: Float32Array;
}

/** In the camera's frame: above the viewer's left shoulder. */
const KEY: Vec3 = normalise([-0.45, 0.62, 0.66]);
const KEY_SPREAD = 0.36;

/** Directions spread evenly over a sphere. */
function allRound(count: number): Vec3[] {
  return Array.from({ length: count }, (_, i) => {
    const y = 1 - (2 * i + 1) / count;
    const angle = i * Math.PI * (3 - Math.sqrt(5));
    const out = Math.sqrt(1 - y * y);
    return [out * Math.cos(angle), y, out * Math.sin(angle)];
  });
}

/** Averages each point's value with its neighbours', which hides the steps between rays. */
function softened(values: Float32Array, { quads }: Mesh, passes: number): Float32Array {
  const sums = new Float32Array(values.length);
  const counts = new Uint8Array(values.length);
  for (let i = 0; i < quads.length; i++) counts[quads[i]] += 4;
  for (let pass = 0; pass < passes; pass++) {
    sums.fill(0);
    for (let i = 0; i < quads.length; i += 4) {
      const sum =
        values[quads[i]] + values[quads[i + 1]] + values[quads[i + 2]] + values[quads[i + 3]];
      for (let corner = i; corner < i + 4; corner++) sums[quads[corner]] += sum;
    }
    for (let i = 0; i < values.length; i++) values[i] = sums[i] / (counts[i] || 1);
  }
  return values;
}

/** The share of light from the directions that each point of each mesh loses to shadow. */
function lossFrom(directions: Vec3[], meshes: readonly Mesh[], texel: number): Float32Array[] {
  const casters = meshes.filter(({ part }) => !part.role);
  const [x, y, z] = [WORLD.x, WORLD.y, WORLD.z].map((axis) => extentAlong(casters, axis));
  const low: Vec3 = [x[0], y[0], z[0]];
  const high: Vec3 = [x[1], y[1], z[1]];
  const losses = meshes.map(({ points }) => new Float32Array(points.length / 3));
  for (const direction of directions) {
    const shade = shadeFrom(
      direction,
      casters,
      mix(low, high, 0.5),
      distance(low, high) / 2,
      texel
    );
    meshes.forEach((mesh, i) => shade(mesh, losses[i], 1 / directions.length));
  }
  return meshes.map((mesh, i) => softened(losses[i], mesh, mesh.part.role ? 7 : 2));
}

/** Lights the meshes with a broad key light and an even sky, sampled from `rays` directions. */
export function lit(
  meshes: readonly Mesh[],
  camera: Frame,
  texel: number,
  rays: number
): LitMesh[] {
  const key = directionToWorld(camera, KEY);
  const half = normalise(add(key, camera.z));
  const keyRays = allRound(Math.round(rays / 4)).map((ray) =>
    normalise(add(key, scale(ray, KEY_SPREAD)))
  );
  const keyLoss = lossFrom(keyRays, meshes, texel);
  const skyLoss = lossFrom(allRound(rays), meshes, texel);
  return meshes.map((mesh, m) => {
    const { normals, part } = mesh;
    const light = new Float32Array(normals.length / 3);
    const gleam = new Float32Array(light.length);
    const facing = (i: number, to: Vec3): number =>
      normals[3 * i] * to[0] + normals[3 * i + 1] * to[1] + normals[3 * i + 2] * to[2];
    for (let i = 0; i < light.length; i++) {
      // An open surface gathers a quarter of the light from all round.
      const open = Math.max(0, 1 - 4 * skyLoss[m][i]);
      if (part.role) {
        const turnedAway = 0.16 * (1 - smoothstep(-0.4, 0.6, facing(i, key)));
        const shadow = 0.42 * smoothstep(1.05, -0.1, open) + 0.06 * keyLoss[m][i];
        light[i] = 1 - shadow * (part.role === 'backdrop' ? 0.45 : 1) - turnedAway;
        continue;
      }
      const direct = smoothstep(-0.45, 1.15, facing(i, key)) - 0.62 * keyLoss[m][i];
      const rim = (1 - Math.abs(facing(i, camera.z))) ** 2 * Math.max(0, facing(i, camera.x));
      const highlight = Math.max(0, facing(i, half)) ** 14 * Math.max(0, 1 - keyLoss[m][i]);
      light[i] = 0.4 + 0.3 * open + 0.36 * direct + 0.16 * rim * open;
      gleam[i] = part.sheen * 0.16 * highlight + 0.07 * rim * open;
    }
    return { ...mesh, light, gleam };
  });
}
