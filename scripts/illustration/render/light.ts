import { add, directionToWorld, normalise, scale, type Frame, type Vec3 } from '../vector';
import { smoothstep } from './field';
import type { Mesh } from './mesh';
import { addShadow, castersOf, shadowMapOf, type Casters } from './shadow';
import { nearSideOf } from './view';

const { abs, max, sqrt } = Math;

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
    const angle = i * Math.PI * (3 - sqrt(5));
    const out = sqrt(1 - y * y);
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

/** On a flat surface, faint shadows spread wide while the deep ones at a contact stay tight. */
function pooled(loss: Float32Array, mesh: Mesh): Float32Array {
  const tight = softened(loss, mesh, 4);
  const wide = softened(tight.slice(), mesh, 30);
  return wide.map((value, i) => value + smoothstep(0.08, 0.2, tight[i]) * (tight[i] - value));
}

/** The share of light from the directions that each point of each mesh loses to shadow. */
function lossFrom(directions: Vec3[], casters: Casters, meshes: readonly Mesh[]): Float32Array[] {
  const losses = meshes.map(({ points }) => new Float32Array(points.length / 3));
  for (const direction of directions) {
    const map = shadowMapOf(casters, direction);
    meshes.forEach((mesh, i) => addShadow(map, mesh, losses[i], 1 / directions.length));
  }
  return meshes.map((mesh, i) =>
    mesh.part.role ? pooled(losses[i], mesh) : softened(losses[i], mesh, 2)
  );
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
  const casters = castersOf(
    meshes.filter(({ part }) => !part.role),
    texel
  );
  const visible = meshes.map((mesh) => nearSideOf(mesh, camera.z));
  const keyLoss = lossFrom(keyRays, casters, visible);
  const skyLoss = lossFrom(allRound(rays), casters, visible);
  return visible.map((mesh, m) => {
    const { normals, part } = mesh;
    const light = new Float32Array(normals.length / 3);
    const gleam = new Float32Array(light.length);
    const facing = (i: number, to: Vec3): number =>
      normals[3 * i] * to[0] + normals[3 * i + 1] * to[1] + normals[3 * i + 2] * to[2];
    for (let i = 0; i < light.length; i++) {
      // An open surface gathers a quarter of the light from all round.
      const open = max(0, 1 - 4 * skyLoss[m][i]);
      if (part.role) {
        const turnedAway = 0.16 * (1 - smoothstep(-0.4, 0.6, facing(i, key)));
        const shadow = 0.42 * smoothstep(1.05, -0.1, open) + 0.06 * keyLoss[m][i];
        light[i] = 1 - shadow * (part.role === 'backdrop' ? 0.45 : 1) - turnedAway;
        continue;
      }
      const direct = smoothstep(-0.45, 1.15, facing(i, key)) - 0.62 * keyLoss[m][i];
      const rim = (1 - abs(facing(i, camera.z))) ** 2 * max(0, facing(i, camera.x));
      const highlight = max(0, facing(i, half)) ** 14 * max(0, 1 - keyLoss[m][i]);
      light[i] =
        0.39 + 0.28 * open + 0.33 * direct + 0.08 * facing(i, camera.z) + 0.16 * rim * open;
      gleam[i] = part.sheen * 0.16 * highlight + 0.07 * rim * open;
    }
    return { ...mesh, light, gleam };
  });
}
