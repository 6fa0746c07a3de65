import { handCapsules } from '../hand/shapes';
import { capsulesField } from '../render/field';
import { meshOf } from '../render/mesh';
import { extentAlong } from '../render/view';
import { WORLD, moved, turned } from '../vector';
import { APPEARANCES, appearanceFor } from './appearance';
import { bodyParts } from './body';
import { fleshOf } from './flesh';
import { hairPart } from './hair';
import { poseSkeleton, restingAngles } from './posing';

const skeleton = poseSkeleton(moved(WORLD, [0, 89, 0]), restingAngles(20));
const hands = {
  left: handCapsules(skeleton.left.hand, 'left', 'relaxed'),
  right: handCapsules(skeleton.right.hand, 'right', 'relaxed'),
};

describe('the drawn body', () => {
  it.each(['slight', 'full', 'broad'])('stays close to the flesh of a %s build', (build) => {
    const appearance = { ...APPEARANCES[0], hairStyle: 'cropped', build };
    const flesh = capsulesField(
      [...fleshOf(skeleton, appearance), ...hands.left, ...hands.right],
      0
    );
    const gaps = bodyParts(skeleton, hands, appearance, []).flatMap((part) => {
      const { points } = meshOf(part, 1.5);
      return Array.from({ length: points.length / 3 }, (_, i) =>
        flesh(points[3 * i], points[3 * i + 1], points[3 * i + 2])
      );
    });
    gaps.sort((a, b) => a - b);
    expect(gaps[Math.floor(gaps.length * 0.9)]).toBeLessThan(1.2);
    expect(gaps.at(-1)).toBeLessThan(3);
  });

  it('stands with its soles on the mat', () => {
    const meshes = bodyParts(skeleton, hands, APPEARANCES[0], []).map((part) => meshOf(part, 1));
    expect(Math.abs(extentAlong(meshes, WORLD.y)[0])).toBeLessThan(0.5);
  });

  it.each(['bun', 'lowBun', 'curls', 'bob'])(
    'keeps %s hair out of the mat when lying',
    (hairStyle) => {
      const lying = turned(moved(WORLD, [0, 8.1, 0]), 'x', -90);
      const hair = meshOf(hairPart(lying, { ...APPEARANCES[0], hairStyle }, []), 0.8);
      expect(extentAlong([hair], WORLD.y)[0]).toBeGreaterThan(-0.3);
    }
  );
});

it('leaves a bun out in a headstand, and keeps it when upright', () => {
  const backOfHair = (head) =>
    -extentAlong([meshOf(hairPart(head, APPEARANCES[0], []), 0.8)], WORLD.z)[0];
  expect(backOfHair(moved(WORLD, [0, 149, 0]))).toBeGreaterThan(10.5);
  expect(backOfHair(turned(moved(WORLD, [0, 18.1, 0]), 'z', 180))).toBeLessThan(9.5);
});

it('shares the appearances out among ids', () => {
  const chosen = Array.from({ length: 100 }, (_, i) => appearanceFor(`pose-${i}`));
  expect(new Set(chosen).size).toBe(APPEARANCES.length);
});
