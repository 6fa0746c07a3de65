import type { Camera, Picture } from '../picture';
import { smoothstep } from './field';
import { lit } from './light';
import type { Mesh } from './mesh';
import { rasterOf, type Raster } from './raster';
import { viewOf } from './view';

const { max, min } = Math;

/** Samples per pixel, each way. */
const SAMPLES = 2;
/** Pictures below this size are drafts, and are lit from fewer directions. */
const FULL_SIZE = 500;
const CONTOUR_DARKNESS = 0.3;
/** How much deeper a colour's hue grows in shade, so that skin turns warm and not grey. */
const SHADE_RICHNESS = 0.42;
const LEG_SIGN = { arm: 0, 'left leg': 1, 'right leg': -1 };

/** From 0 to 1: how sharply the surface drops away within `reach` samples. */
function contourAt({ depth, size }: Raster, at: number, reach: number, jump: number): number {
  const slant = Math.round(reach * 0.7);
  const twice = 2 * depth[at];
  const drop = max(
    twice - depth[at - reach] - depth[at + reach],
    twice - depth[at - reach * size] - depth[at + reach * size],
    twice - depth[at - slant * (size + 1)] - depth[at + slant * (size + 1)],
    twice - depth[at - slant * (size - 1)] - depth[at + slant * (size - 1)]
  );
  return smoothstep(jump, jump * 3, drop);
}

/** Frames, lights and paints the meshes. `spacing` is the widest gap between a mesh's points. */
export function develop(
  meshes: readonly Mesh[],
  camera: Camera,
  size: number,
  spacing: number
): Picture {
  const view = viewOf(meshes, camera);
  const litMeshes = lit(meshes, view.frame, spacing * 1.3, size < FULL_SIZE ? 14 : 56);
  const raster = rasterOf(litMeshes, view, size * SAMPLES);
  const { origin, x: right, y: up, z: toward } = view.frame;
  const step = view.span / raster.size;
  const centre = (raster.size - 1) / 2;
  const reach = max(1, Math.round(raster.size / 600));
  const pixels = new Uint8ClampedArray(size * size * 4);
  const sum = new Float64Array(4);

  const legOf = [0, ...meshes.map(({ part }) => LEG_SIGN[part.limb ?? 'arm'])];

  /** Legs that touch have no drop in depth between them, so their meeting is outlined too. */
  function meetsOtherLeg(at: number): boolean {
    const other = -legOf[raster.owner[at]];
    const down = reach * raster.size;
    return (
      other !== 0 &&
      (legOf[raster.owner[at - reach]] === other ||
        legOf[raster.owner[at + reach]] === other ||
        legOf[raster.owner[at - down]] === other ||
        legOf[raster.owner[at + down]] === other)
    );
  }

  function addSample(column: number, row: number): void {
    const at = column + row * raster.size;
    if (raster.owner[at] === 0) return;
    const { part } = meshes[raster.owner[at] - 1];
    const u = (column - centre) * step,
      v = (centre - row) * step,
      w = raster.depth[at];
    const x = origin[0] + u * right[0] + v * up[0] + w * toward[0];
    const y = origin[1] + u * right[1] + v * up[1] + w * toward[1];
    const z = origin[2] + u * right[2] + v * up[2] + w * toward[2];
    const colour = part.paint(x, y, z);
    const opacity = part.opacity?.(x, y, z) ?? 1;
    const edge = part.role ? 0 : contourAt(raster, at, reach, view.span / 170);
    const contour = max(edge, meetsOtherLeg(at) ? 0.8 : 0);
    const light = raster.light[at] * (1 - CONTOUR_DARKNESS * contour);
    const gleam = raster.gleam[at] * (1 - contour);
    const richness = SHADE_RICHNESS * max(0, 1 - light);
    const brightest = max(colour[0], colour[1], colour[2], 0.01);
    for (let channel = 0; channel < 3; channel++) {
      const deepened = 1 + richness * max(-0.8, 3 * (colour[channel] / brightest) - 2.6);
      sum[channel] += opacity * min(1, colour[channel] * deepened * light + gleam);
    }
    sum[3] += opacity;
  }

  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      for (let j = 0; j < SAMPLES; j++)
        for (let i = 0; i < SAMPLES; i++) addSample(column * SAMPLES + i, row * SAMPLES + j);
      if (sum[3] === 0) continue;
      const at = 4 * (column + row * size);
      for (let channel = 0; channel < 3; channel++)
        pixels[at + channel] = (255 * sum[channel]) / sum[3];
      pixels[at + 3] = (255 * sum[3]) / SAMPLES ** 2;
      sum.fill(0);
    }
  }
  return { size, pixels };
}
