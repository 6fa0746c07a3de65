import type { Capsule } from '../solid';
import type { Vec3 } from '../vector';
import {
  BUTTOCK,
  FOOT,
  JAW,
  SHOULDER_SLOPE,
  SKULL,
  TOES,
  TRUNK_SLICES,
  capsule,
  limbSlices,
  neckOf,
  placed,
  type LongBone,
  type TrunkSlice,
} from './anatomy';
import type { Appearance, Build } from './appearance';
import { SIDES, type LimbBone, type Side, type Skeleton, type TrunkBone } from './bones';

export type Flesh = Capsule & { bone: TrunkBone | LimbBone; side: Side | null };

const LONG_BONES: readonly LongBone[] = ['upperArm', 'forearm', 'thigh', 'shin'];

/** Which trunk slices each bone carries, and where the bone's joint lies in the resting trunk. */
const CARRIED: readonly [bone: TrunkBone, slice: number, y: number, z: number][] = [
  ['pelvis', 1, 0, 0],
  ['lowerBack', 2, 8, -1.5],
  ['midBack', 3, 19, -1.5],
  ['chest', 4, 31, -1.5],
  ['chest', 5, 31, -1.5],
  ['chest', 6, 31, -1.5],
];

function acrossTrunk(
  [y, halfWidth, front, back]: TrunkSlice,
  jointY: number,
  jointZ: number
): Capsule {
  const radius = (front - back) / 2;
  const end = (sign: number): Vec3 => [
    sign * (halfWidth - radius),
    y - jointY,
    back + radius - jointZ,
  ];
  return capsule(end(1), radius, end(-1));
}

function restingFlesh(build: Build): Flesh[] {
  const on = (bone: Flesh['bone'], side: Side | null, capsules: readonly Capsule[]): Flesh[] =>
    capsules.map((local) => ({ ...local, bone, side }));
  const along = (bone: LongBone): Capsule[] =>
    limbSlices(bone, build).flatMap(([down, radius, z], i, slices) => {
      const next = slices[i + 1];
      return next ? [capsule([0, -down, z], radius, [0, -next[0], next[2]], next[1])] : [];
    });
  const [x, y, z] = BUTTOCK.from;
  return [
    ...on('pelvis', null, [{ ...BUTTOCK, to: [-x, y, z] }]),
    ...CARRIED.flatMap(([bone, slice, jointY, jointZ]) =>
      on(bone, null, [acrossTrunk(TRUNK_SLICES[build][slice], jointY, jointZ)])
    ),
    ...on('neck', null, [neckOf(build)]),
    ...on('head', null, [SKULL, JAW]),
    ...SIDES.flatMap((side) => [
      ...on('collar', side, [SHOULDER_SLOPE]),
      ...LONG_BONES.flatMap((bone) => on(bone, side, along(bone))),
      ...on('foot', side, FOOT),
      ...on('toes', side, [TOES[0], TOES[2], TOES[4]]),
    ]),
  ];
}

const RESTING: Record<Build, Flesh[]> = {
  slight: restingFlesh('slight'),
  full: restingFlesh('full'),
  broad: restingFlesh('broad'),
};

/** The body's main volumes in world space, without the hands, in the same order on every call. */
export function fleshOf(skeleton: Skeleton, { build }: Appearance): Flesh[] {
  return RESTING[build].map((local) => {
    const { bone, side } = local;
    const frame = side ? skeleton[side][bone as LimbBone] : skeleton.trunk[bone as TrunkBone];
    const { from, to, fromRadius, toRadius } = placed(frame, local, side);
    return { from, to, fromRadius, toRadius, bone, side };
  });
}
