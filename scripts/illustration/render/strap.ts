import { add, clamp, cross, dot, length, normalise, subtract, type Vec3 } from '../vector';
import { capsuleField, type Field } from './field';
import { boundsOfPoints, plain, type Part } from './part';

const WEBBING = { colour: '#EE8A5E', halfWidth: 1.2, halfThickness: 0.45 };

/** A loop lies flat against what it wraps, so its width runs square to the loop's plane. */
function squareToLoop(through: readonly Vec3[]): Vec3 {
  const offsets = through.map((point) => subtract(point, through[0]));
  const area = offsets
    .slice(1)
    .map((offset, i) => cross(offsets[i], offset))
    .reduce(add, [0, 0, 0]);
  return length(area) > 1 ? area : [0.3, 1, 0.2];
}

function runField(from: Vec3, to: Vec3, square: Vec3): Field {
  const { halfWidth, halfThickness } = WEBBING;
  const cord = capsuleField({ from, to, fromRadius: halfThickness, toRadius: halfThickness });
  const along = subtract(to, from);
  const across = normalise(cross(cross(along, square), along));
  const middle = dot(from, across);
  return (x, y, z) => {
    const out = clamp(
      x * across[0] + y * across[1] + z * across[2] - middle,
      -halfWidth,
      halfWidth
    );
    return cord(x - out * across[0], y - out * across[1], z - out * across[2]);
  };
}

/** A flat band through the points. */
export function partOfStrap(through: readonly Vec3[]): Part {
  const square = squareToLoop(through);
  const runs = through.slice(1).map((to, i) => runField(through[i], to, square));
  return {
    field: (x, y, z) => runs.reduce((nearest, run) => Math.min(nearest, run(x, y, z)), 1e6),
    bounds: boundsOfPoints(through, 3),
    detail: 0.4,
    paint: plain(WEBBING.colour),
    sheen: 0,
  };
}
