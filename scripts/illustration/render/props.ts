import { WORLD, turned, type Frame, type Vec3 } from '../vector';
import { boxField, capsulesField, inFrame, trim, type Field } from './field';

/** `at` is the middle of the underside; `turn` is in degrees about the vertical, +z toward +x. */
interface Standing {
  at: Vec3;
  turn?: number;
}

/** Centimetres, in world space. Unturned, a block, bolster or blanket is longest along z. */
export type Prop =
  | (Standing & { kind: 'block'; height?: keyof typeof BLOCK_SIZES })
  | (Standing & { kind: 'bolster' })
  /** A draped one is folded small, and curves over the bolster whose top is at `at`. */
  | (Standing & { kind: 'blanket'; draped?: boolean })
  /** Unturned, its sitter faces +z, and its back is at -z. */
  | (Standing & { kind: 'chair' })
  /** `at` is on the foot of its face. Unturned, the face looks toward +z. */
  | (Standing & { kind: 'wall' })
  | { kind: 'strap'; through: Vec3[] };

/** Sizes are width (x), height (y) and length (z). */
export const BLOCK_SIZES = {
  low: [15, 10, 23],
  medium: [10, 15, 23],
  high: [10, 23, 15],
} as const satisfies Record<string, Vec3>;
export const BOLSTER_SIZE: Vec3 = [22, 20, 64];
export const BLANKET_SIZE: Vec3 = [38, 6, 54];
export const DRAPED_BLANKET_SIZE: Vec3 = [30, 5, 22];
export const CHAIR = { seatHeight: 45, seatWidth: 42, backHeight: 84 } as const;
export const STRAP_RADIUS = 0.7;

export const frameOfProp = ({ at, turn = 0 }: Standing): Frame =>
  turned({ ...WORLD, origin: at }, 'y', turn);

const restingBox = (size: Vec3, rounding: number): Field =>
  boxField([0, size[1] / 2, 0], size, rounding);

function bolsterField(): Field {
  const [width, height, length] = BOLSTER_SIZE;
  const roll = boxField([0, height / 2, 0], [width, height, length * 2], height / 2);
  return (x, y, z) => trim(roll(x, y, z), Math.abs(z) - length / 2, 6);
}

/** Two layers, joined by the fold along one side. */
function blanketField([width, height, length]: Vec3): Field {
  const layer = boxField([0, height / 4, 0], [width, height / 2 + 0.2, length], height / 4);
  const fold = boxField([width / 2 - height, height / 2, 0], [height * 2, height, length], 2);
  return (x, y, z) => Math.min(layer(x, Math.abs(y - height / 2), z), fold(x, y, z));
}

function drapedBlanketField(): Field {
  const flat = blanketField(DRAPED_BLANKET_SIZE);
  const radius = BOLSTER_SIZE[0] / 2;
  return (x, y, z) =>
    flat(radius * Math.atan2(x, y + radius), Math.hypot(x, y + radius) - radius, z);
}

function chairField(): Field {
  const { seatHeight, seatWidth, backHeight } = CHAIR;
  const corner = seatWidth / 2 - 2.5;
  const seat = boxField([0, seatHeight - 1.75, 0], [seatWidth, 3.5, seatWidth], 1.5);
  const rest = boxField([0, backHeight - 7, -corner - 1], [seatWidth, 14, 3], 1.4);
  const legs = capsulesField(
    [
      {
        from: [corner, 1.3, corner],
        to: [corner - 1, seatHeight - 3, corner - 1],
        fromRadius: 1.3,
        toRadius: 1.8,
      },
      {
        from: [corner, 1.3, -corner - 1],
        to: [corner, seatHeight, -corner - 1],
        fromRadius: 1.3,
        toRadius: 1.8,
      },
      {
        from: [corner, seatHeight, -corner - 1],
        to: [corner, backHeight - 4, -corner - 1],
        fromRadius: 1.8,
        toRadius: 1.3,
      },
    ],
    0
  );
  return (x, y, z) => Math.min(seat(x, y, z), rest(x, y, z), legs(Math.abs(x), y, z));
}

function restingField(prop: Exclude<Prop, { kind: 'strap' }>): Field {
  switch (prop.kind) {
    case 'block':
      return restingBox(BLOCK_SIZES[prop.height ?? 'high'], 1.2);
    case 'bolster':
      return bolsterField();
    case 'blanket':
      return prop.draped ? drapedBlanketField() : blanketField(BLANKET_SIZE);
    case 'chair':
      return chairField();
    case 'wall':
      return (_x, _y, z) => z;
  }
}

export function fieldOfProp(prop: Prop): Field {
  if (prop.kind !== 'strap') return inFrame(frameOfProp(prop), restingField(prop));
  const runs = prop.through.slice(1).map((to, i) => ({
    from: prop.through[i],
    to,
    fromRadius: STRAP_RADIUS,
    toRadius: STRAP_RADIUS,
  }));
  return capsulesField(runs, 0);
}

const fields = new WeakMap<Prop, Field>();

/** Centimetres from the point to the prop's surface, negative inside. Props must not be mutated. */
export function distanceToProp(prop: Prop, [x, y, z]: Vec3): number {
  const field = fields.get(prop) ?? fieldOfProp(prop);
  fields.set(prop, field);
  return field(x, y, z);
}
