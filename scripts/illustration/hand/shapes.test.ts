import { WORLD, turned } from '../vector';
import { faultsOf } from './gestureFaults';
import { placeHand } from './placedHand';
import { HAND_SHAPES, handCapsules } from './shapes';

const reach = (capsules, axis, sign) =>
  Math.max(
    ...capsules.flatMap(({ from, to, fromRadius, toRadius }) => [
      sign * from[axis] + fromRadius,
      sign * to[axis] + toRadius,
    ])
  );

test.each(Object.entries(HAND_SHAPES))('a real hand can make the %s shape', (_, pose) => {
  const gesture = { right: { pose }, contacts: [] };
  const faults = faultsOf(gesture, { right: placeHand('right', pose, WORLD) });
  expect(faults.filter((fault) => !fault.includes('should not touch'))).toEqual([]);
});

test('a hand hangs about 18 cm from the wrist with its thumb forward', () => {
  const capsules = handCapsules(WORLD, 'left', 'spread');
  expect(reach(capsules, 1, -1)).toBeCloseTo(18.3, 0);
  expect(reach(capsules, 2, 1)).toBeGreaterThan(reach(capsules, 2, -1) + 2);
});

test.each([
  ['left', -1],
  ['right', 1],
])('the %s palm faces the thigh, and lies flat 1.5 cm from the wrist', (side, inward) => {
  expect(Math.abs(reach(handCapsules(WORLD, side, 'flat'), 0, inward) - 1.5)).toBeLessThan(0.2);
  expect(reach(handCapsules(WORLD, side, 'fist'), 0, inward)).toBeGreaterThan(4);
});

test('a hand turns with its wrist', () => {
  const raised = handCapsules(turned(WORLD, 'x', 180), 'right', 'together');
  expect(reach(raised, 1, 1)).toBeCloseTo(18.3, 0);
});
