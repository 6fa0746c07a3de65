import { WORLD } from '../vector';
import { meshOf } from './mesh';
import { partOfMat } from './scenery';
import { extentAlong } from './view';

const piece = (points, limb) => ({ part: { limb }, points: new Float32Array(points.flat()) });

function matUnder(...pieces) {
  const mat = meshOf(partOfMat(pieces, [], { turn: -70, tilt: 10 }), 1);
  return [WORLD.x, WORLD.z].map((axis) => extentAlong([mat], axis));
}

test('the mat runs under a lifted head and feet', () => {
  const [, [back, front]] = matUnder(
    piece([
      [0, 40, -90],
      [-15, 0, 0],
      [15, 0, 20],
      [0, 45, 80],
    ])
  );
  expect(back).toBeLessThan(-90);
  expect(front).toBeGreaterThan(80);
});

test('arms spread on the floor lie beyond a mat that keeps its shape', () => {
  const [[left, right], [back, front]] = matUnder(
    piece([
      [-20, 5, -70],
      [20, 5, 70],
    ]),
    piece(
      [
        [-85, 3, -40],
        [85, 3, -40],
      ],
      'arm'
    )
  );
  expect(right - left).toBeLessThan(80);
  expect(front - back).toBeGreaterThan(140);
});
