import type { Camera } from '../picture';
import { WORLD, dot, pointToWorld, type Frame, type Vec3 } from '../vector';
import { boxField, inFrame, trim } from './field';
import type { Mesh } from './mesh';
import { boundsOfPoints, colourOf, plain, type Bounds, type Part } from './part';
import {
  BLANKET_SIZE,
  BOLSTER_SIZE,
  CHAIR,
  DRAPED_BLANKET_SIZE,
  fieldOfProp,
  frameOfProp,
  type Prop,
} from './props';
import { partOfStrap } from './strap';
import { cameraFrame, extentAlong } from './view';

type Wall = Extract<Prop, { kind: 'wall' }>;
type Range = [low: number, high: number];

const MAT = {
  colour: '#BFD3F6',
  thickness: 1.6,
  width: 56,
  widest: 100,
  underSpreadArms: 66,
  shortest: 84,
  border: 7,
};
const WALL = { colour: '#D9E1EE', thickness: 5, lowest: 70, reach: 18 };
/** Whatever is below this height has mat under it, except arms spread wide. */
const NEAR_FLOOR = 14;
/** The mat runs the whole length of any head, trunk or leg below this height. */
const LOW = 60;

const lengthOf = ([low, high]: Range): number => high - low;

function boundsOfBox(frame: Frame, centre: Vec3, size: Vec3): Bounds {
  const corners = [0, 1, 2, 3, 4, 5, 6, 7].map((corner) => {
    const at = (axis: number): number => centre[axis] + size[axis] * (((corner >> axis) & 1) - 0.5);
    return pointToWorld(frame, [at(0), at(1), at(2)]);
  });
  return boundsOfPoints(corners, 2.2);
}

function cork(): Part['paint'] {
  const [plainCork, fleck] = ['#D5A871', '#C3925A'].map(colourOf);
  const wave = (a: number, b: number): number => Math.sin(a * 3.1 + 2.3 * Math.sin(b * 1.7));
  return (x, y, z) => (wave(x, y) + wave(y, z + x) + wave(z, x - y) > 1.5 ? fleck : plainCork);
}

function stripedBlanket(frame: Frame, length: number): Part['paint'] {
  const [wool, stripe] = ['#E2B6A4', '#F8EDE2'].map(colourOf);
  return inFrame(frame, (_x, _y, z) => {
    const fromEnd = length / 2 - Math.abs(z);
    return Math.abs(Math.abs(fromEnd - 8) - 1.8) < 0.8 ? stripe : wool;
  });
}

export function partOfProp(prop: Exclude<Prop, Wall>): Part {
  if (prop.kind === 'strap') return partOfStrap(prop.through);
  const frame = frameOfProp(prop);
  const draped = prop.kind === 'blanket' && prop.draped;
  const blanket = draped ? DRAPED_BLANKET_SIZE : BLANKET_SIZE;
  const { paint, room } = {
    block: { paint: cork(), room: [16, 24, 24] },
    bolster: { paint: plain('#B69BD6'), room: [24, 22, 66] },
    blanket: { paint: stripedBlanket(frame, blanket[2]), room: blanket },
    chair: { paint: plain('#DDB98C'), room: [48, CHAIR.backHeight, 48] },
  }[prop.kind];
  const [width, height, length] = room;
  const hang = draped ? BOLSTER_SIZE[1] / 2 : 0;
  const bounds = boundsOfBox(frame, [0, (height - hang) / 2, 0], [width, height + hang, length]);
  return { field: fieldOfProp(prop), bounds, detail: 0.7, paint, sheen: 0.1 };
}

function widened([low, high]: Range, border: number, least: number): Range {
  const half = Math.max((high - low) / 2 + border, least / 2);
  return [(low + high) / 2 - half, (low + high) / 2 + half];
}

/** A panel of wall just large enough for whatever comes near it. */
export function partOfWall(wall: Wall, meshes: readonly Mesh[]): Part {
  const frame = frameOfProp(wall);
  const face = fieldOfProp(wall);
  const nearest = extentAlong(meshes, frame.z)[0] - dot(frame.origin, frame.z);
  const beside = extentAlong(meshes, frame.x, (x, y, z) => face(x, y, z) - nearest - WALL.reach);
  const [left, right] = widened(beside, MAT.border * 2, MAT.width + 12);
  const height = Math.max(WALL.lowest, extentAlong(meshes, WORLD.y)[1] + 6);
  const centre: Vec3 = [
    (left + right) / 2 - dot(frame.origin, frame.x),
    height / 2 - 1,
    -WALL.thickness / 2,
  ];
  const size: Vec3 = [right - left, height, WALL.thickness];
  return {
    field: inFrame(frame, boxField(centre, size, 1.2)),
    bounds: boundsOfBox(frame, centre, size),
    detail: 1.2,
    paint: plain(WALL.colour),
    sheen: 0,
    role: 'backdrop',
  };
}

/** The range along a floor axis, stretched or cut to end at each wall that faces along it. */
function upToWalls([low, high]: Range, axis: Vec3, walls: readonly Wall[]): Range {
  const footOf = (sign: number): number | undefined => {
    const wall = walls.find((each) => sign * dot(frameOfProp(each).z, axis) > 0.99);
    return wall && dot(wall.at, axis);
  };
  return [footOf(1) ?? low, footOf(-1) ?? high];
}

/** A mat under the meshes, along their longer floor axis, and ending at any wall. */
export function partOfMat(meshes: readonly Mesh[], walls: readonly Wall[], camera: Camera): Part {
  const across = cameraFrame(camera).x;
  const armless = meshes.filter(({ part }) => part.limb !== 'arm');
  const below = (height: number, among: readonly Mesh[], axis: Vec3): Range => {
    const range = extentAlong(among, axis, (_x, y) => y - height);
    return range[1] > range[0] ? range : extentAlong(among, axis);
  };
  const [x, z] = [WORLD.x, WORLD.z].map((axis) => {
    const whole = extentAlong(meshes, axis);
    const footprint = below(NEAR_FLOOR, meshes, axis);
    const body = below(LOW, armless, axis);
    // A compact pose has no long axis of its own, so its mat lies across the picture.
    const claim = Math.max(75, lengthOf(body)) + 10 * Math.abs(dot(axis, across));
    const [from, to] = [0, 1].map((end) => (footprint[end] * 2 + whole[end]) / 3);
    const long: Range = [Math.min(from, body[0] + 2), Math.max(to, body[1] - 2)];
    const overhang = Math.min(body[0] - footprint[0], footprint[1] - body[1]);
    const armsSpread = lengthOf(footprint) > MAT.widest && overhang > 12;
    const short = armsSpread ? widened(body, -lengthOf(body) / 2, MAT.underSpreadArms) : footprint;
    return {
      claim,
      long: upToWalls(widened(long, MAT.border, MAT.shortest), axis, walls),
      short: upToWalls(widened(short, 4, MAT.width), axis, walls),
    };
  });
  const [[left, right], [back, front]] = x.claim >= z.claim ? [x.long, z.short] : [x.short, z.long];
  const centre: Vec3 = [(left + right) / 2, -MAT.thickness / 2, (back + front) / 2];
  const outline = boxField(centre, [right - left, 100, front - back], 4);
  const faces = walls.map(fieldOfProp);
  return {
    field: (px, py, pz) => {
      let edge = outline(px, py, pz);
      for (const face of faces) edge = Math.max(edge, -face(px, py, pz));
      return trim(edge, Math.abs(py - centre[1]) - MAT.thickness / 2, 1.6);
    },
    bounds: boundsOfBox(WORLD, centre, [right - left, MAT.thickness, front - back]),
    detail: 1,
    paint: plain(MAT.colour),
    sheen: 0,
    role: 'scenery',
  };
}
