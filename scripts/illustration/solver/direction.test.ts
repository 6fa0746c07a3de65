import { distance } from '../vector';
import { vectorOf } from './direction';

test.each([
  ['down', null, [0, -1, 0]],
  ['up forward', null, [0, Math.SQRT1_2, Math.SQRT1_2]],
  ['down 30 forward', null, [0, -Math.sqrt(3) / 2, 0.5]],
  ['out', 'right', [-1, 0, 0]],
  ['in', 'right', [1, 0, 0]],
])('"%s" on side %s', (words, side, vector) => {
  expect(distance(vectorOf(words, side), vector)).toBeCloseTo(0);
});

test.each(['', 'sideways', 'constructor', 'up down', 'up 20', '20 up', 'up 20 down', 'out'])(
  'refuses "%s" and quotes it',
  (words) => expect(() => vectorOf(words)).toThrow(`The direction "${words}"`)
);
