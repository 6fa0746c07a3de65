import fc from 'fast-check';

import { landingIndex, stepAside } from './reorder';

test.each([
  [0, 1],
  [100, 1],
  [101, 2],
  [225, 2],
  [226, 3],
  [9999, 3],
  [-50, 1],
  [-51, 0],
  [-9999, 0],
])('the second of four rows, dragged by %d, lands at %d', (distance, index) => {
  expect(landingIndex([100, 80, 200, 50], 1, distance)).toBe(index);
});

test('the rows that step aside show the order that the drop will give', () => {
  const rows = [0, 1, 2, 3, 4, 5];
  const property = fc.property(fc.nat(5), fc.nat(5), (from, to) => {
    const dropped = rows.filter((row) => row !== from);
    dropped.splice(to, 0, from);
    const shown = rows.map((row) => (row === from ? to : row + stepAside(row, from, to)));
    expect(shown).toEqual(rows.map((row) => dropped.indexOf(row)));
  });
  fc.assert(property, { seed: 3 });
});
