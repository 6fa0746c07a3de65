import { smoothstep, trim, type Field } from '../render/field';
import { add, normalise, dot, pointToLocal, type Vec3 } from '../vector';
import { TRUNK_SLICES } from './anatomy';
import type { Build } from './appearance';
import { TRUNK_JOINTS, type Skeleton } from './bones';
import { curveThrough } from './curve';

const { max, sqrt } = Math;

const SPINE = ['lowerBack', 'midBack', 'chest'] as const;
/** How far on each side of a spinal joint its bend is spread, in centimetres. */
const SPREAD = 11;
/** Twelve numbers for a bone's affine map to the resting trunk, and four for its joint's plane. */
const STRIDE = 16;

/** A field given for the resting trunk, bent and twisted to follow the spine. */
export function alongSpine(trunk: Skeleton['trunk'], resting: Field): Field {
  let joint: Vec3 = [0, 0, 0];
  let below = trunk.pelvis;
  const maps = new Float64Array(
    (['pelvis', ...SPINE] as const).flatMap((bone) => {
      const frame = trunk[bone];
      if (bone !== 'pelvis') joint = add(joint, TRUNK_JOINTS[bone]);
      const shift = add(joint, pointToLocal(frame, [0, 0, 0]));
      const upward = normalise(add(frame.y, below.y));
      below = frame;
      return [
        ...frame.x,
        shift[0],
        ...frame.y,
        shift[1],
        ...frame.z,
        shift[2],
        ...upward,
        -dot(upward, frame.origin),
      ];
    })
  );
  const apply = (at: number, x: number, y: number, z: number): number =>
    maps[at] * x + maps[at + 1] * y + maps[at + 2] * z + maps[at + 3];
  return (x, y, z) => {
    let u = apply(0, x, y, z),
      v = apply(4, x, y, z),
      w = apply(8, x, y, z);
    for (let at = STRIDE; at < maps.length; at += STRIDE) {
      const share = smoothstep(-SPREAD, SPREAD, apply(at + 12, x, y, z));
      u += share * (apply(at, x, y, z) - u);
      v += share * (apply(at + 4, x, y, z) - v);
      w += share * (apply(at + 8, x, y, z) - w);
    }
    return resting(u, v, w);
  };
}

/** The resting trunk: a stack of slices, each between an ellipse and a rounded rectangle. */
export function restingTorso(build: Build): Field {
  const slices = TRUNK_SLICES[build];
  const [halfWidth, front, back] = [1, 2, 3].map((column) => curveThrough(slices, column));
  const bottom = slices[0][0];
  const top = slices[slices.length - 1][0];
  return (x, y, z) => {
    const ahead = front(y);
    const halfDepth = (ahead - back(y)) / 2;
    const u = (x / halfWidth(y)) ** 2;
    const w = ((z - ahead + halfDepth) / halfDepth) ** 2;
    const reach = sqrt(0.7 * (u + w) + 0.3 * sqrt(u * u + w * w));
    return trim((reach - 1) * (halfDepth + 1.5), max(bottom - y, y - top), 7);
  };
}
