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
import { boundsOfPoints, colourOf, plain, type Part } from '../render/part';
import { dot, pointToWorld, scale, type Frame } from '../vector';
import { BUTTOCK, SHOULDER_SLOPE, capsule, limbSlices, neckOf, placed } from './anatomy';
import type { Appearance } from './appearance';
import { SIDES, type Skeleton } from './bones';
import { SHEEN, boneField } from './limbs';
import { alongSpine, restingTorso } from './torso';

const { abs, max, min } = Math;

/** Heights are in the resting trunk, above the hip joints. */
const SHIRT = { hem: 10.5, thickness: 0.4, sleeve: 14, band: 1.1 };

function distanceFrom({ origin: [cx, cy, cz] }: Frame): Field {
  return (x, y, z) => norm(x - cx, y - cy, z - cz);
}

/** The seat of the leggings. It holds the top of each thigh, which sinks into the leg's own part. */
export function hipsPart(skeleton: Skeleton, { build, bottoms }: Appearance): Part {
  const { trunk } = skeleton;
  const torso = restingTorso(build);
  const buttock = capsuleField(BUTTOCK);
  const pelvis = alongSpine(trunk, (x, y, z) => {
    const seat = buttock(max(abs(x), BUTTOCK.from[0]), y, z) + 0.5 * smoothstep(6, 0, abs(x));
    const tuckedIn = 2 * smoothstep(SHIRT.hem - 1.5, SHIRT.hem + 9, y);
    return max(melt(torso(x, y, z), seat, 3) + tuckedIn, y - SHIRT.hem - 5);
  });
  const thighs = SIDES.map((side) => ({
    field: boneField(skeleton[side], 'thigh', build),
    // From the buttock down the back of the thigh, so that a bent hip has one long curve.
    hamstring: capsuleField(
      capsule(
        placed(trunk.pelvis, BUTTOCK, side).from,
        BUTTOCK.fromRadius - 0.9,
        pointToWorld(skeleton[side].thigh, [0, -19, -0.4]),
        6.4
      )
    ),
    fromHip: distanceFrom(skeleton[side].thigh),
  }));
  return {
    field: (x, y, z) => {
      const toPelvis = pelvis(x, y, z);
      let nearest = toPelvis;
      for (const { field, hamstring, fromHip } of thighs) {
        const away = fromHip(x, y, z);
        const root = field(x, y, z) + 0.7 * smoothstep(20, 6, away) + 0.02 * max(0, away - 17) ** 2;
        const share = smoothstep(24, 8, away);
        const leg = melt(root, hamstring(x, y, z), 3 * share);
        nearest = min(nearest, melt(toPelvis, leg, 5.5 * share));
      }
      return nearest;
    },
    bounds: boundsOfPoints([skeleton.left.thigh.origin, skeleton.right.thigh.origin], 23),
    detail: 0.65,
    paint: plain(bottoms),
    sheen: SHEEN.leggings,
  };
}

/** A T-shirt, with the neck that rises out of it. */
export function shirtPart(skeleton: Skeleton, { build, top, skin }: Appearance): Part {
  const { trunk } = skeleton;
  const resting = restingTorso(build);
  const torso = alongSpine(trunk, (x, y, z) => {
    const loose = SHIRT.thickness * (0.4 + smoothstep(SHIRT.hem + 10, SHIRT.hem, y));
    return trim(resting(x, y, z) - loose, SHIRT.hem - y, 1);
  });
  const neck = capsuleField(placed(trunk.neck, neckOf(build)));
  const upNeck = inFrame(trunk.neck, (_x, y) => y);
  const dip = build === 'broad' ? 7.8 : 9.8;
  const opening = inFrame(trunk.chest, ellipsoidField([0, 25, 2.4], [7.2, dip, 9]));
  const [left, right] = SIDES.map((side) => {
    const { collar, upperArm } = skeleton[side];
    const arm = boneField(skeleton[side], 'upperArm', build);
    const pastHem = inFrame(upperArm, (_x, y) => -y - SHIRT.sleeve);
    const sleeve: Field = (x, y, z) => {
      const past = pastHem(x, y, z);
      return trim(
        arm(x, y, z) - SHIRT.thickness * (2.2 * smoothstep(-14, 1, past) - 0.8),
        past,
        0.9
      );
    };
    const slope = capsuleField(placed(collar, SHOULDER_SLOPE, side));
    // The muscles from the ribs to the arm, which fill the armpit as the arm rises.
    const raised = smoothstep(0.2, -0.9, dot(upperArm.y, trunk.chest.y));
    const ribs = placed(
      trunk.chest,
      capsule([7.5 + 0.3 * raised, 5 - 4 * raised, -1.5], 5),
      side
    ).from;
    const [[, girth]] = limbSlices('upperArm', build);
    const armpit = capsuleField(
      capsule(ribs, 6, pointToWorld(upperArm, [0, -2 - raised, 0]), 2.4 + (girth - 2.4) * raised)
    );
    // A raised arm runs on in line with these muscles, where a wide fillet would swell to a knob.
    const fillet = 5 - 3.6 * raised;
    const girdle: Field = (x, y, z) => melt(slope(x, y, z) - 0.3, armpit(x, y, z), 5 - 2 * raised);
    return { sleeve, girdle, fillet, fromJoint: distanceFrom(upperArm) };
  });
  const joined = (
    body: number,
    { sleeve, fillet, fromJoint }: typeof left,
    x: number,
    y: number,
    z: number
  ): number => {
    const away = fromJoint(x, y, z);
    if (away > 30) return body;
    return melt(body, sleeve(x, y, z), fillet * smoothstep(16, 4, away));
  };
  const [cloth, bare] = [colourOf(top), colourOf(skin)];
  const band = scale(cloth, 0.93);
  const reaches = SIDES.map((side) => pointToWorld(skeleton[side].upperArm, [0, -SHIRT.sleeve, 0]));
  const joints = [
    trunk.lowerBack,
    trunk.midBack,
    trunk.chest,
    trunk.neck,
    skeleton.left.upperArm,
    skeleton.right.upperArm,
  ];
  return {
    field: (x, y, z) => {
      const shoulders = melt(torso(x, y, z), min(left.girdle(x, y, z), right.girdle(x, y, z)), 3.5);
      const body = melt(
        shoulders + 0.3 * smoothstep(0.5, -0.7, opening(x, y, z)),
        neck(x, y, z),
        3
      );
      return min(joined(body, left, x, y, z), joined(body, right, x, y, z));
    },
    bounds: boundsOfPoints([...joints.map(({ origin }) => origin), ...reaches], 18),
    detail: 0.55,
    paint: (x, y, z) => {
      const toNeck = neck(x, y, z);
      if (toNeck > 9) return cloth;
      if (min(left.sleeve(x, y, z), right.sleeve(x, y, z)) < min(0.3, toNeck)) return cloth;
      const outside = min(opening(x, y, z), max(toNeck - 0.6, 3.5 - upNeck(x, y, z)));
      return outside < 0 ? bare : outside < SHIRT.band ? band : cloth;
    },
    sheen: SHEEN.cloth,
  };
}
