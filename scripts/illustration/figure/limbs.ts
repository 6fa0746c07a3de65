import { capsulesField, inFrame, melt, norm, smoothstep, trim, type Field } from '../render/field';
import { boundsOfCapsules, boundsOfPoints, plain, type Part } from '../render/part';
import type { Capsule } from '../solid';
import { dot, pointToWorld, type Frame } from '../vector';
import { FOOT, TOES, limbSlices, placed, type LongBone } from './anatomy';
import type { Appearance, Build } from './appearance';
import type { LimbBone, Side } from './bones';
import { curveThrough } from './curve';

const { max, min } = Math;

type Limbs = Record<LimbBone, Frame>;

export const SHEEN = { skin: 0.45, cloth: 0.12, leggings: 0.5, hair: 0.6 };
/** How far below the knee the leggings end, and how thick they are there. */
const CUFF = { down: 32, thickness: 0.25 };
/** A hand's capsules are its palm, and then three for each digit. */
const DIGIT_CAPSULES = 15;

export function boneField(limbs: Limbs, bone: LongBone, build: Build): Field {
  const slices = limbSlices(bone, build);
  const length = slices[slices.length - 1][0];
  const radius = curveThrough(slices, 1);
  const forward = curveThrough(slices, 2);
  return inFrame(limbs[bone], (x, y, z) => {
    const past = y > 0 ? y : max(0, -y - length);
    return norm(x, past, z - forward(-y)) - radius(-y);
  });
}

/** Two bones, with a fillet that grows with the bend so that a straight joint does not swell. */
function hinged(limbs: Limbs, upper: LongBone, lower: LongBone, build: Build): Field {
  const [above, below] = [boneField(limbs, upper, build), boneField(limbs, lower, build)];
  const fillet = 0.3 + 0.6 * smoothstep(1, 0.5, dot(limbs[upper].y, limbs[lower].y));
  return (x, y, z) => melt(above(x, y, z), below(x, y, z), fillet);
}

/** Distance to a sphere, to spare the work of a detailed field far from it. */
function within(frame: Frame, radius: number, field: Field): Field {
  const [cx, cy, cz] = frame.origin;
  return (x, y, z) => {
    const outside = norm(x - cx, y - cy, z - cz) - radius;
    return outside > 3 ? outside : field(x, y, z);
  };
}

export function armParts(limbs: Limbs, hand: Capsule[], { build, skin }: Appearance): Part[] {
  const { upperArm, forearm, hand: wrist } = limbs;
  const palm = capsulesField(hand.slice(0, -DIGIT_CAPSULES), 1);
  const digits = capsulesField(hand.slice(-DIGIT_CAPSULES), 0);
  const lower = boneField(limbs, 'forearm', build);
  const arm = hinged(limbs, 'upperArm', 'forearm', build);
  const aboveWrist = inFrame(forearm, (_x, y) => y + 25.5);
  const upArm = inFrame(upperArm, (_x, y) => y);
  const skinned = { paint: plain(skin), sheen: SHEEN.skin, limb: 'arm' as const };
  // The arm and the hand overlap above the wrist, where each sinks under the other's surface.
  return [
    {
      ...skinned,
      field: (x, y, z) =>
        arm(x, y, z) +
        0.5 * smoothstep(4.5, 0, aboveWrist(x, y, z)) +
        1.5 * smoothstep(-11, -2, upArm(x, y, z)),
      bounds: boundsOfPoints([upperArm.origin, forearm.origin, wrist.origin], 6.5),
      detail: 0.55,
    },
    {
      ...skinned,
      field: (x, y, z) => {
        const above = aboveWrist(x, y, z);
        const stump =
          lower(x, y, z) + 0.25 * smoothstep(2.5, -1, above) + 4 * smoothstep(4.5, 16, above);
        return melt(melt(palm(x, y, z), digits(x, y, z), 0.6), stump, 2);
      },
      bounds: boundsOfCapsules(
        [...hand, { ...hand[0], to: pointToWorld(forearm, [0, -19, 0]) }],
        2
      ),
      detail: 0.3,
    },
  ];
}

export function legParts(limbs: Limbs, side: Side, { build, skin, bottoms }: Appearance): Part[] {
  const leg = hinged(limbs, 'thigh', 'shin', build);
  const thigh = boneField(limbs, 'thigh', build);
  const shin = boneField(limbs, 'shin', build);
  const pastCuff = inFrame(limbs.shin, (_x, y) => -y - CUFF.down);
  const foot = FOOT.map((local) => placed(limbs.foot, local, side));
  const toes = TOES.map((local) => placed(limbs.toes, local, side));
  const sole = capsulesField(foot, 2);
  const digits = within(limbs.toes, 6.5, capsulesField(toes, 0));
  const ankle = { ...foot[0], to: pointToWorld(limbs.shin, [0, 2 - CUFF.down, 0]) };
  return [
    {
      field: (x, y, z) => {
        const past = pastCuff(x, y, z);
        if (past < -8) return leg(x, y, z);
        return min(thigh(x, y, z), trim(shin(x, y, z), past - 0.3, 0.8));
      },
      bounds: boundsOfPoints([limbs.thigh.origin, limbs.shin.origin, limbs.foot.origin], 10),
      detail: 0.65,
      paint: plain(bottoms),
      sheen: SHEEN.leggings,
      limb: `${side} leg`,
    },
    {
      field: (x, y, z) => {
        const bare = max(shin(x, y, z) + CUFF.thickness, -pastCuff(x, y, z) - 3);
        return melt(melt(sole(x, y, z), bare, 2.2), digits(x, y, z), 1.2);
      },
      bounds: boundsOfCapsules([...foot, ...toes, ankle], 2),
      detail: 0.33,
      paint: plain(skin),
      sheen: SHEEN.skin,
    },
  ];
}
