import { distanceToProp } from './props';

describe('distanceToProp', () => {
  it.each([
    ['low', 10],
    ['medium', 15],
    ['high', 23],
  ])('puts the top of a %s block at %d cm', (height, top) => {
    const block = { kind: 'block', at: [20, 0, -5], height };
    expect(distanceToProp(block, [20, top + 3, -5])).toBeCloseTo(3);
    expect(distanceToProp(block, [20, top - 2, -5])).toBeCloseTo(-2);
  });

  it('gives a chair a 45 cm seat with room beneath, and a back behind the sitter', () => {
    const chair = { kind: 'chair', at: [0, 0, 0], turn: 90 };
    expect(distanceToProp(chair, [0, 45, 0])).toBeCloseTo(0);
    expect(distanceToProp(chair, [0, 20, 0])).toBeGreaterThan(15);
    expect(distanceToProp(chair, [-19.5, 77, 0])).toBeLessThan(0);
    expect(distanceToProp(chair, [19.5, 77, 0])).toBeGreaterThan(25);
  });

  it('measures from the face of a turned wall', () => {
    const wall = { kind: 'wall', at: [50, 0, 0], turn: -90 };
    expect(distanceToProp(wall, [40, 120, 33])).toBeCloseTo(10);
    expect(distanceToProp(wall, [52, 5, 0])).toBeCloseTo(-2);
  });

  it.each([
    ['bolster', 20],
    ['blanket', 6],
  ])('puts the top of a %s at %d cm', (kind, top) => {
    expect(distanceToProp({ kind, at: [0, 0, 0] }, [0, top, 0])).toBeCloseTo(0, 0);
  });

  it('follows a strap round its corners', () => {
    const strap = {
      kind: 'strap',
      through: [
        [0, 0, 0],
        [0, 50, 0],
        [50, 50, 0],
      ],
    };
    expect(distanceToProp(strap, [25, 50, 0])).toBeLessThan(0);
    expect(distanceToProp(strap, [25, 25, 0])).toBeGreaterThan(20);
  });
});
