import { capsule } from '../figure/anatomy';
import { SIDES, type Side } from '../figure/bones';
import { onSide } from '../figure/posing';
import type { Capsule } from '../solid';
import {
  add,
  directionToWorld,
  distance,
  normalise,
  pointToWorld,
  scale,
  type Vec3,
} from '../vector';
import { frameOf, type Body, type Figure } from './body';
import { gapBetween } from './gap';
import type { Spot } from './posture';
import { PAIRED_SPOTS, RESTING_ENDS, TRUNK_SPOTS, type SpotShape } from './spots';

/** One spot on one side of one figure, which can be found in any position of the body. */
export interface Landmark {
  name: string;
  flat: boolean;
  point: (body: Body) => Vec3;
  /** Which way a patch of skin faces. Joints and whole parts have none. */
  normal?: (body: Body) => Vec3;
  solids: (body: Body) => Capsule[];
}

const SHAPES: Partial<Record<string, SpotShape>> = { ...TRUNK_SPOTS, ...PAIRED_SPOTS };

export function splitSide(name: string): [side: Side | null, bare: string] {
  const side = SIDES.find((each) => name.startsWith(`${each} `));
  return side ? [side, name.slice(side.length + 1)] : [null, name];
}

const meansBoth = (spot: Spot): boolean => spot in PAIRED_SPOTS;

/** The spots once, or once for each side if any of them names no side. */
export const forEachSide = (spots: Spot[]): Spot[][] =>
  spots.some(meansBoth)
    ? SIDES.map((side) => spots.map((spot) => (meansBoth(spot) ? `${side} ${spot}` : spot) as Spot))
    : [spots];

export const eachOf = (spots: Spot[]): Spot[] =>
  spots.flatMap((spot) => forEachSide([spot]).flat());

/** The single places on which the spots rest. */
export const restingLandmarks = (figure: Figure, spots: Spot[]): Landmark[] =>
  eachOf(spots).flatMap((spot) => {
    const [side, bare] = splitSide(spot);
    const ends = RESTING_ENDS[bare]?.map((end) => `${side} ${end}` as Spot) ?? [spot];
    return ends.map((end) => landmarkOf(figure, end));
  });

function depthOfFlesh(flesh: Capsule[], from: Vec3, direction: Vec3): number {
  const isInside = (depth: number): boolean => {
    const probe = capsule(add(from, scale(direction, depth)), 0);
    return flesh.some((each) => gapBetween(probe, each) < 0);
  };
  let depth = 0;
  while (isInside(depth)) depth += 0.1;
  return depth;
}

export function landmarkOf({ resting }: Figure, name: Spot): Landmark {
  const [side, bare] = splitSide(name);
  const shape = SHAPES[bare];
  if (!shape) throw new Error(`There is no spot called "${name}".`);
  const boneSide = shape.bones[0] in resting.skeleton.trunk ? null : side;
  const frame = (body: Body) => frameOf(body.skeleton, shape.bones[0], boneSide);
  const core = onSide(shape.core, side ?? 'left');
  const restingCore = pointToWorld(frame(resting), core);

  const indices = resting.flesh.flatMap((each, index) =>
    each.side === boneSide && shape.bones.includes(each.bone) ? [index] : []
  );
  const ends = indices.flatMap((index) =>
    (['from', 'to'] as const).map((end) => ({
      away: distance(resting.flesh[index][end], restingCore),
      sphere: ({ flesh }: Body) => capsule(flesh[index][end], flesh[index][`${end}Radius`]),
    }))
  );
  const reach = Math.max(shape.reach, Math.min(...ends.map(({ away }) => away)) + 0.01);
  const near = ends.filter(({ away }) => away <= reach);
  const solids = (body: Body): Capsule[] =>
    reach === Infinity
      ? indices.map((index) => body.flesh[index])
      : near.map(({ sphere }) => sphere(body));

  const flat = shape.flat ?? false;
  if (!shape.out) return { name, flat, solids, point: (body) => pointToWorld(frame(body), core) };

  const out = normalise(onSide(shape.out, side ?? 'left'));
  const flesh = indices.map((index) => resting.flesh[index]);
  const surface = add(core, scale(out, depthOfFlesh(flesh, restingCore, out)));
  return {
    name,
    flat,
    solids,
    point: (body) => pointToWorld(frame(body), surface),
    normal: (body) => directionToWorld(frame(body), out),
  };
}
