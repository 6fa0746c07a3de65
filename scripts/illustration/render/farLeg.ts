import { SIDES, type Skeleton } from '../figure/bones';
import type { Camera } from '../picture';
import { dot, scale } from '../vector';
import { norm, smoothstep } from './field';
import type { Part } from './part';
import { cameraFrame } from './view';

const DARKEST = 0.2;

/** Darkens the leg further from a camera at the side, from below the hip, to tell the two apart. */
export function withFarLegShaded(parts: Part[], skeleton: Skeleton, camera: Camera): Part[] {
  const leftward = dot(skeleton.trunk.pelvis.x, cameraFrame(camera).z);
  const far = SIDES[leftward > 0 ? 1 : 0];
  const darkness = DARKEST * smoothstep(0.3, 0.8, Math.abs(leftward));
  const [hx, hy, hz] = skeleton[far].thigh.origin;
  return parts.map((part) => {
    if (part.limb !== `${far} leg`) return part;
    const paint: Part['paint'] = (x, y, z) =>
      scale(part.paint(x, y, z), 1 - darkness * smoothstep(19, 36, norm(x - hx, y - hy, z - hz)));
    return { ...part, paint };
  });
}
