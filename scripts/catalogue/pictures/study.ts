import { drawGesture } from '@/scripts/illustration/hand/drawGesture';
import { gestureFaults } from '@/scripts/illustration/hand/gestureFaults';
import type { Camera, Picture } from '@/scripts/illustration/picture';
import { describePosture } from '@/scripts/illustration/solver/describe';
import { drawPosture } from '@/scripts/illustration/solver/drawPosture';
import { postureFaults } from '@/scripts/illustration/solver/faults';
import { solvePosture } from '@/scripts/illustration/solver/solve';

import type { Subject } from '../subjects';

/** A subject that is solved once, and can then be checked and drawn from any angle. */
export interface Study {
  faults: string[];
  /** The solved body in words. Postures only. */
  description?: string;
  draw: (size: number, camera?: Camera) => Picture;
}

export function study({ kind, shape, appearance }: Subject): Study {
  if (kind === 'gesture') {
    return {
      faults: gestureFaults(shape),
      draw: (size, camera = shape.camera) => drawGesture({ ...shape, camera }, appearance, size),
    };
  }
  const solved = solvePosture(shape, appearance);
  return {
    faults: postureFaults(solved),
    description: describePosture(solved),
    draw: (size, camera = shape.camera) =>
      drawPosture({ ...solved, posture: { ...shape, camera } }, size),
  };
}
