import { norm, type Field } from './field';
import type { Part } from './part';

const { abs, ceil, max, min, sqrt } = Math;

/** A part's surface. Points and normals are x, y, z triples; a quad is four point numbers. */
export interface Mesh {
  part: Part;
  points: Float32Array;
  normals: Float32Array;
  quads: Int32Array;
}

/** Fields are approximate, so a block is skipped only when it is this much clear of the surface. */
const CAUTION = 1.5;
const LEAF = 2;

/** Moves a point onto the surface, and appends it and its normal. */
function settle(
  field: Field,
  x: number,
  y: number,
  z: number,
  cell: number,
  points: number[],
  normals: number[]
): void {
  const h = cell * 0.15;
  const a = field(x + h, y - h, z - h);
  const b = field(x - h, y - h, z + h);
  const c = field(x - h, y + h, z - h);
  const d = field(x + h, y + h, z + h);
  const nx = a - b - c + d;
  const ny = c + d - a - b;
  const nz = b + d - a - c;
  const size = norm(nx, ny, nz) || 1;
  const step = max(-cell / 2, min(cell / 2, ((a + b + c + d) * h) / size)) / size;
  points.push(x - nx * step, y - ny * step, z - nz * step);
  normals.push(nx / size, ny / size, nz / size);
}

/** Surface nets on a grid of `cell` centimetres, visiting only the blocks near the surface. */
export function meshOf(part: Part, cell: number): Mesh {
  const { field, bounds } = part;
  const [x0, y0, z0] = bounds.min;
  const [nx, ny, nz] = bounds.max.map((far, axis) => ceil((far - bounds.min[axis]) / cell));
  const row = nx + LEAF + 1;
  const layer = row * (ny + LEAF + 1);
  // In both grids 0 means "not visited".
  const samples = new Float32Array(layer * (nz + LEAF + 1));
  const pointAt = new Int32Array(samples.length);
  const corners = new Float32Array(8);
  const crossed: number[] = [];
  const points: number[] = [];
  const normals: number[] = [];

  function visitCell(i: number, j: number, k: number): void {
    const at = i + j * row + k * layer;
    let inside = 0;
    for (let c = 0; c < 8; c++) {
      const u = c & 1,
        v = (c >> 1) & 1,
        w = c >> 2;
      const index = at + u + v * row + w * layer;
      if (samples[index] === 0) {
        samples[index] =
          field(x0 + (i + u) * cell, y0 + (j + v) * cell, z0 + (k + w) * cell) || 1e-6;
      }
      corners[c] = samples[index];
      if (corners[c] < 0) inside++;
    }
    if (inside === 0 || inside === 8) return;
    let x = 0,
      y = 0,
      z = 0,
      count = 0;
    for (let c = 0; c < 8; c++) {
      for (let axis = 1; axis < 8; axis <<= 1) {
        if (c & axis || corners[c] < 0 === corners[c | axis] < 0) continue;
        const t = corners[c] / (corners[c] - corners[c | axis]);
        x += axis === 1 ? t : c & 1;
        y += axis === 2 ? t : (c >> 1) & 1;
        z += axis === 4 ? t : c >> 2;
        count++;
      }
    }
    settle(
      field,
      x0 + (i + x / count) * cell,
      y0 + (j + y / count) * cell,
      z0 + (k + z / count) * cell,
      cell,
      points,
      normals
    );
    pointAt[at] = crossed.push(at);
  }

  function visitBlock(i: number, j: number, k: number, size: number): void {
    if (i >= nx || j >= ny || k >= nz) return;
    const half = size / 2;
    const clear = field(x0 + (i + half) * cell, y0 + (j + half) * cell, z0 + (k + half) * cell);
    if (abs(clear) > half * cell * sqrt(3) * CAUTION) return;
    for (let c = 0; c < 8; c++) {
      const u = i + (c & 1) * half,
        v = j + ((c >> 1) & 1) * half,
        w = k + (c >> 2) * half;
      if (size === LEAF) visitCell(u, v, w);
      else visitBlock(u, v, w, half);
    }
  }

  const BLOCK = 16;
  for (let k = 0; k < nz; k += BLOCK)
    for (let j = 0; j < ny; j += BLOCK)
      for (let i = 0; i < nx; i += BLOCK) visitBlock(i, j, k, BLOCK);

  const quads: number[] = [];
  function joinAround(at: number, edge: number, u: number, v: number): void {
    if (samples[at] < 0 === samples[at + edge] < 0) return;
    const b = pointAt[at - u],
      c = pointAt[at - u - v],
      d = pointAt[at - v];
    if (b && c && d) quads.push(pointAt[at] - 1, b - 1, c - 1, d - 1);
  }
  for (const at of crossed) {
    joinAround(at, 1, row, layer);
    joinAround(at, row, layer, 1);
    joinAround(at, layer, 1, row);
  }
  return {
    part,
    points: new Float32Array(points),
    normals: new Float32Array(normals),
    quads: new Int32Array(quads),
  };
}
