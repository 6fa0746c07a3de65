import { WORLD, distance, moved } from '../vector';
import { clasped } from './clasp';
import { handCapsules } from './shapes';

function palmToPalm(shape, gap) {
  const [left, right] = [gap / 2, -gap / 2].map((x) => moved(WORLD, [x, 0, 0]));
  const hands = {
    left: handCapsules(left, 'left', shape),
    right: handCapsules(right, 'right', shape),
  };
  return {
    hands,
    drawn: clasped(hands, { trunk: { neck: WORLD }, left: { hand: left }, right: { hand: right } }),
  };
}

test('interlaced fingertips lie on the back of the other hand, and keep their length', () => {
  const { hands, drawn } = palmToPalm('interlaced', 3);
  for (const tip of [-10, -7, -4, -1]) {
    expect(drawn.left.at(tip).to[0]).toBeLessThan(-2.2);
    expect(drawn.left.at(tip).to[0]).toBeGreaterThan(-4);
    expect(drawn.left.at(tip).to[2] - drawn.right.at(tip).to[2]).toBeGreaterThan(0.8);
  }
  drawn.left.forEach(({ from, to }, i) =>
    expect(distance(from, to)).toBeCloseTo(distance(hands.left[i].from, hands.left[i].to))
  );
});

test.each([
  ['together', 1.5],
  ['interlaced', 30],
])('%s hands %d cm apart stay as they are', (shape, gap) => {
  const { hands, drawn } = palmToPalm(shape, gap);
  expect(drawn).toBe(hands);
});
