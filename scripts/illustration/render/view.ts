import type { Camera } from '../picture';
import { WORLD, moved, turned, type Frame, type Vec3 } from '../vector';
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

/** How far the meshes reach along a direction, counting only points below `ceiling`. */
export function extentAlong(
  meshes: readonly Mesh[],
  [x, y, z]: Vec3,
  ceiling = Infinity
): [low: number, high: number] {
  let low = Infinity;
  let high = -Infinity;
  for (const { points } of meshes) {
    for (let i = 0; i < points.length; i += 3) {
      if (points[i + 1] > ceiling) continue;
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
