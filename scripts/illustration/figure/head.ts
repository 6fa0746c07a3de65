import {
  capsuleField,
  ellipsoidField,
  inFrame,
  melt,
  norm,
  smoothstep,
  trim,
  type Field,
} from '../render/field';
import { boundsOfPoints, colourOf, type Bounds, type Colour, type Part } from '../render/part';
import { mix, pointToWorld, scale, type Frame } from '../vector';
import { capsule, neckOf, placed } from './anatomy';
import type { Appearance, Build } from './appearance';
import type { Skeleton } from './bones';
import { SHEEN } from './limbs';

const { abs, max, sqrt } = Math;

/* Everything here is in the head's frame, for the left half, and is mirrored. */

const cranium = ellipsoidField([0, 10.1, 1.1], [7.1, 7.7, 8.8]);
const cheeks = ellipsoidField([0, 5.2, 3.8], [6.2, 6.2, 5.8]);
const bridge = capsuleField(capsule([0, 8, 9.1], 0.55, [0, 5, 10.35], 0.8));
const nostril = ellipsoidField([0, 4.65, 9.7], [1.45, 0.7, 0.9]);
const lips = ellipsoidField([0, 2.3, 8.5], [2.1, 1, 1.1]);
const ear = capsuleField(capsule([6.7, 7.5, 0.6], 1.15, [6.3, 5.4, 1.3], 0.75));
const earHollow = ellipsoidField([7.85, 7, 1], [0.7, 1.1, 0.65]);

/** The head without its features, which hair lies on. */
export const scalp: Field = (x, y, z) => melt(cranium(x, y, z), cheeks(x, y, z), 2.5);

export const boundsOfHead = (head: Frame, radius: number): Bounds =>
  boundsOfPoints([pointToWorld(head, [0, 8.5, 1])], radius);

function shapeOf(build: Build): Field {
  const square = build === 'broad' ? 0.6 : 0;
  const jaw = capsuleField(
    capsule([3 + square, 3.5 - square, 3], 2, [0.35 + square, -0.1, 6.6], 1.9)
  );
  return (signedX, y, z) => {
    const x = abs(signedX);
    let head = melt(scalp(x, y, z), melt(jaw(x, y, z), jaw(-x, y, z), 1), 3);
    if (z > 5) {
      head += 0.4 * smoothstep(2.8, 0, norm((x - 2.9) * 0.8, (y - 7.9) * 1.2, (z - 9) * 0.5));
      head = melt(head, melt(bridge(x, y, z), nostril(x, y, z), 0.6), 1);
      head = melt(head, lips(x, y, z), 0.8);
    }
    return x > 3 ? melt(head, trim(ear(x, y, z), -earHollow(x, y, z), 0.6), 0.6) : head;
  };
}

/** From 0 to 1: how much of a point a curved stroke covers. The stroke thins toward its ends. */
function stroke(x: number, y: number, halfLength: number, sag: number, thickness: number): number {
  const t = x / halfLength;
  if (abs(t) >= 1) return 0;
  const half = (thickness / 2) * sqrt(1 - t * t);
  return smoothstep(half + 0.06, half - 0.06, abs(y + sag * (1 - t * t)));
}

function faceOf({ skin, hair, build }: Appearance): Part['paint'] {
  const bare = colourOf(skin);
  const tinted = (r: number, g: number, b: number): Colour => [
    bare[0] * r,
    bare[1] * g,
    bare[2] * b,
  ];
  const broad = build === 'broad';
  const blush = tinted(1.02, 0.84, 0.86);
  const lip = broad ? tinted(0.9, 0.74, 0.76) : tinted(0.93, 0.62, 0.68);
  const lash: Colour = [0.16, 0.11, 0.11];
  const brow = mix(scale(colourOf(hair), 0.75), lash, 0.3);
  return (signedX, y, z) => {
    if (z < 5) return bare;
    const x = abs(signedX);
    let colour = mix(
      bare,
      blush,
      (broad ? 0.25 : 0.55) * smoothstep(2.4, 0, norm(x - 3.9, y - 5, 0))
    );
    colour = mix(
      colour,
      brow,
      stroke(x - 3.1, y - 9.5 + 0.06 * (x - 3.1), 1.8, -0.4, broad ? 0.62 : 0.42)
    );
    colour = mix(colour, lash, stroke(x - 2.95, y - 7.9, 1.45, 0.55, 0.4));
    colour = mix(colour, lip, stroke(x, y - 2.55, 2, 0.4, broad ? 0.9 : 1.2));
    return mix(colour, tinted(0.58, 0.38, 0.4), stroke(x, y - 2.65, 2.15, 0.42, 0.22));
  };
}

export function headPart({ trunk }: Skeleton, appearance: Appearance): Part {
  const head = inFrame(trunk.head, shapeOf(appearance.build));
  const neck = capsuleField(placed(trunk.neck, neckOf(appearance.build)));
  const upNeck = inFrame(trunk.neck, (_x, y) => y);
  return {
    field: (x, y, z) => {
      const nape = neck(x, y, z) + 0.05 * max(0, 6.5 - upNeck(x, y, z)) ** 2;
      return melt(head(x, y, z), nape, 1.8);
    },
    bounds: boundsOfHead(trunk.head, 15),
    detail: 0.3,
    paint: inFrame(trunk.head, faceOf(appearance)),
    sheen: SHEEN.skin,
  };
}
