import type { LitMesh } from './light';
import { inFrame } from './field';
import type { View } from './view';

const { ceil, floor, max, min } = Math;

/** What is nearest the viewer at each sample of a square grid, top row first. */
export interface Raster {
  size: number;
  /** The mesh's place in the list, plus one. 0 where there is nothing. */
  owner: Uint16Array;
  /** Centimetres toward the viewer. */
  depth: Float32Array;
  light: Float32Array;
  gleam: Float32Array;
}

const FAR = -1e4;
const BACKDROP_SHIFT = -1e3;

function fill(
  raster: Raster,
  mesh: LitMesh,
  owner: number,
  screen: Float32Array,
  a: number,
  b: number,
  c: number
): void {
  const { size, depth } = raster;
  const ax = screen[3 * a],
    ay = screen[3 * a + 1];
  const bx = screen[3 * b] - ax,
    by = screen[3 * b + 1] - ay;
  const cx = screen[3 * c] - ax,
    cy = screen[3 * c + 1] - ay;
  const area = bx * cy - by * cx;
  if (area === 0) return;
  const left = max(0, ceil(ax + min(0, bx, cx)));
  const right = min(size - 1, floor(ax + max(0, bx, cx)));
  const top = max(0, ceil(ay + min(0, by, cy)));
  const bottom = min(size - 1, floor(ay + max(0, by, cy)));
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const s = ((x - ax) * cy - (y - ay) * cx) / area;
      const t = ((y - ay) * bx - (x - ax) * by) / area;
      const r = 1 - s - t;
      if (s < -1e-5 || t < -1e-5 || r < -1e-5) continue;
      const at = x + y * size;
      const near = r * screen[3 * a + 2] + s * screen[3 * b + 2] + t * screen[3 * c + 2];
      if (near <= depth[at]) continue;
      depth[at] = near;
      raster.owner[at] = owner;
      raster.light[at] = r * mesh.light[a] + s * mesh.light[b] + t * mesh.light[c];
      raster.gleam[at] = r * mesh.gleam[a] + s * mesh.gleam[b] + t * mesh.gleam[c];
    }
  }
}

export function rasterOf(meshes: readonly LitMesh[], { frame, span }: View, size: number): Raster {
  const raster: Raster = {
    size,
    owner: new Uint16Array(size * size),
    depth: new Float32Array(size * size).fill(FAR),
    light: new Float32Array(size * size),
    gleam: new Float32Array(size * size),
  };
  const centre = (size - 1) / 2;
  const rightward = inFrame(frame, (x) => centre + (x * size) / span);
  const downward = inFrame(frame, (_x, y) => centre - (y * size) / span);
  const nearness = inFrame(frame, (_x, _y, z) => z);
  meshes.forEach((mesh, index) => {
    const { points, quads, part } = mesh;
    const shift = part.role === 'backdrop' ? BACKDROP_SHIFT : 0;
    const screen = new Float32Array(points.length);
    for (let i = 0; i < points.length; i += 3) {
      screen[i] = rightward(points[i], points[i + 1], points[i + 2]);
      screen[i + 1] = downward(points[i], points[i + 1], points[i + 2]);
      screen[i + 2] = nearness(points[i], points[i + 1], points[i + 2]) + shift;
    }
    for (let i = 0; i < quads.length; i += 4) {
      fill(raster, mesh, index + 1, screen, quads[i], quads[i + 1], quads[i + 2]);
      fill(raster, mesh, index + 1, screen, quads[i], quads[i + 2], quads[i + 3]);
    }
  });
  return raster;
}
