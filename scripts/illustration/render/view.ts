import type { Camera } from '../picture';
import { WORLD, moved, turned, type Frame, type Vec3 } from '../vector';
import type { Field } from './field';
import type { Mesh } from './mesh';

/** What the picture shows: a frame at its centre (x right, y up, z toward the viewer). */
export interface View {
  frame: Frame;
  /** The picture's width in centimetres. */
  span: number;
}

/** The share of the picture left empty on each side. */
const MARGIN = 0.04;

export const cameraFrame = ({ turn, tilt }: Camera): Frame =>
  turned(turned(WORLD, 'y', turn), 'x', -tilt);

/** How far the meshes reach along a direction, counting only points inside `region`. */
export function extentAlong(
  meshes: readonly Mesh[],
  [x, y, z]: Vec3,
  region?: Field
): [low: number, high: number] {
  let low = Infinity;
  let high = -Infinity;
  for (const { points } of meshes) {
    for (let i = 0; i < points.length; i += 3) {
      if (region && region(points[i], points[i + 1], points[i + 2]) > 0) continue;
      const along = points[i] * x + points[i + 1] * y + points[i + 2] * z;
      if (along < low) low = along;
      if (along > high) high = along;
    }
  }
  return [low, high];
}

/** The closest view that holds all of the meshes. */
export function viewOf(meshes: readonly Mesh[], camera: Camera): View {
  const frame = cameraFrame(camera);
  const [left, right] = extentAlong(meshes, frame.x);
  const [bottom, top] = extentAlong(meshes, frame.y);
  if (!(right > left)) throw new Error('There is nothing to draw');
  return {
    frame: moved(frame, [(left + right) / 2, (bottom + top) / 2, 0]),
    span: Math.max(right - left, top - bottom) / (1 - 2 * MARGIN),
  };
}

/** The mesh without the quads that are turned well away from the viewer. */
export function nearSideOf({ part, points, normals, quads }: Mesh, [x, y, z]: Vec3): Mesh {
  const renumbered = new Int32Array(points.length / 3).fill(-1);
  const near = {
    points: new Float32Array(points.length),
    normals: new Float32Array(points.length),
    quads: new Int32Array(quads.length),
  };
  const shows = (point: number): boolean =>
    normals[3 * point] * x + normals[3 * point + 1] * y + normals[3 * point + 2] * z > -0.25;
  let pointCount = 0;
  let cornerCount = 0;
  for (let i = 0; i < quads.length; i += 4) {
    if (!(shows(quads[i]) || shows(quads[i + 1]) || shows(quads[i + 2]) || shows(quads[i + 3])))
      continue;
    for (let corner = i; corner < i + 4; corner++) {
      const point = quads[corner];
      if (renumbered[point] < 0) {
        for (let axis = 0; axis < 3; axis++) {
          near.points[3 * pointCount + axis] = points[3 * point + axis];
          near.normals[3 * pointCount + axis] = normals[3 * point + axis];
        }
        renumbered[point] = pointCount++;
      }
      near.quads[cornerCount++] = renumbered[point];
    }
  }
  return {
    part,
    points: near.points.subarray(0, 3 * pointCount),
    normals: near.normals.subarray(0, 3 * pointCount),
    quads: near.quads.subarray(0, cornerCount),
  };
}
