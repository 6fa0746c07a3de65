import { ellipsoidField, inFrame, melt, smoothstep, trim, type Field } from '../render/field';
import { plain, type Part } from '../render/part';
import { pointToWorld, type Frame, type Vec3 } from '../vector';
import type { Appearance, HairStyle } from './appearance';
import { curveThrough } from './curve';
import { boundsOfHead, scalp } from './head';
import { SHEEN } from './limbs';

interface Cut {
  /** The hairline's height in the head's frame, by degrees round from the middle of the brow. */
  hairline: readonly (readonly [number, number])[];
  /** How far the hair stands off the scalp, in centimetres. */
  depth: Field;
  bun?: Vec3;
}

// prettier-ignore
const SWEPT_BACK: Cut['hairline'] = [[0, 14.2], [25, 13.6], [50, 11.4], [70, 8.4], [80, 7.8], [92, 8.8], [106, 7.4], [125, 4], [180, 2.2]];
// prettier-ignore
const BARBERED: Cut['hairline'] = [[0, 13.4], [25, 13.5], [46, 13], [62, 10.4], [74, 7], [82, 7], [92, 9], [106, 7.6], [128, 4.2], [180, 2.8]];
// prettier-ignore
const OVER_EARS: Cut['hairline'] = [[0, 14.4], [22, 13.4], [45, 11.2], [64, 7], [80, 2], [100, 0.8], [180, 0.6]];

/** Ridges that run from the hairline to a point at height `y` on the back of the head. */
const combedTo =
  (height: number): Field =>
  (x, y, z) =>
    0.07 * Math.sin(17 * Math.atan2(x, y - height + 0.6 * (z + 7) * ((height - 10) / 7)));

const ringlets: Field = (x, y, z) =>
  Math.sin(1.9 * x + Math.sin(1.1 * y)) *
  Math.sin(1.9 * y + Math.sin(1.1 * z)) *
  Math.sin(1.9 * z + Math.sin(1.1 * x));

const [toCrown, toNape] = [combedTo(15), combedTo(6)];

const CUTS: Record<HairStyle, Cut> = {
  bun: { hairline: SWEPT_BACK, depth: (x, y, z) => 0.8 + toCrown(x, y, z), bun: [0, 16.2, -7.4] },
  lowBun: { hairline: SWEPT_BACK, depth: (x, y, z) => 0.85 + toNape(x, y, z), bun: [0, 7, -9.6] },
  bob: {
    hairline: OVER_EARS,
    depth: (x, y, z) =>
      1.1 +
      1.9 * smoothstep(13, 4, y) +
      0.16 * Math.sin(15 * Math.atan2(x, z - 3)) * smoothstep(18, 14, y),
  },
  short: {
    hairline: BARBERED,
    depth: (x, y, z) =>
      0.5 + smoothstep(10, 16, y) * (0.7 + 0.06 * z + 0.1 * Math.sin(2.4 * x + 0.7 * z)),
  },
  curls: {
    hairline: SWEPT_BACK,
    depth: (x, y, z) => 1 + 1.1 * smoothstep(5, 14, y) + 0.32 * ringlets(x, y, z),
  },
  cropped: { hairline: BARBERED, depth: (_x, y) => 0.35 + 0.35 * smoothstep(9, 15, y) },
};

const BUN_RADIUS = 3.8;

/** Hair is pressed flat by the floor and by `obstacles`, and a bun that they would crush is left out. */
export function hairPart(
  head: Frame,
  { hair, hairStyle }: Appearance,
  obstacles: readonly Field[]
): Part {
  const { hairline, depth, bun } = CUTS[hairStyle];
  const lowest = curveThrough(hairline, 1);
  const clearance: Field = (x, y, z) =>
    obstacles.reduce((least, field) => Math.min(least, field(x, y, z)), y);
  const hasRoom = bun && clearance(...pointToWorld(head, bun)) > BUN_RADIUS * 0.7;
  const knot = hasRoom ? ellipsoidField(bun, [BUN_RADIUS * 1.08, BUN_RADIUS, BUN_RADIUS]) : null;
  const styled = inFrame(head, (x, y, z) => {
    const toScalp = scalp(x, y, z);
    const above = y - lowest((Math.atan2(Math.abs(x), z - 1) * 180) / Math.PI);
    const cap = trim(toScalp - depth(x, y, z), -0.6 * above - 0.25 + 0.35 * toScalp, 1.2);
    return knot ? melt(cap, knot(x, y, z) + 0.08 * Math.sin(3 * (x + 0.6 * y)), 0.8) : cap;
  });
  return {
    field: (x, y, z) => Math.max(styled(x, y, z), -clearance(x, y, z)),
    bounds: boundsOfHead(head, 17),
    detail: 0.33,
    paint: plain(hair),
    sheen: SHEEN.hair,
  };
}
