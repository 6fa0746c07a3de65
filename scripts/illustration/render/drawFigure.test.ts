import { APPEARANCES } from '../figure/appearance';
import { poseSkeleton, restingAngles } from '../figure/posing';
import { handCapsules } from '../hand/shapes';
import { WORLD, moved } from '../vector';
import { drawFigure } from './drawFigure';

const SIZE = 96;
const skeleton = poseSkeleton(moved(WORLD, [0, 89, 0]), restingAngles(60));
const figure = {
  skeleton,
  hands: {
    left: handCapsules(skeleton.left.hand, 'left', 'relaxed'),
    right: handCapsules(skeleton.right.hand, 'right', 'relaxed'),
  },
  props: [],
  appearance: APPEARANCES[0],
  camera: { turn: 20, tilt: 10 },
};

function pixelsWhere({ pixels }, test) {
  const found = [];
  for (let i = 0; i < SIZE * SIZE; i++) {
    if (test(...pixels.subarray(4 * i, 4 * i + 4))) found.push([i % SIZE, Math.floor(i / SIZE)]);
  }
  return found;
}

describe('drawFigure', () => {
  const picture = drawFigure(figure, SIZE);

  it('fills the frame without touching its edge, on a transparent ground', () => {
    const drawn = pixelsWhere(picture, (r, g, b, alpha) => alpha > 0);
    const rows = drawn.map(([, row]) => row);
    expect(Math.min(...drawn.flat())).toBeGreaterThan(1);
    expect(Math.max(...drawn.flat())).toBeLessThan(SIZE - 2);
    expect(Math.max(...rows) - Math.min(...rows)).toBeGreaterThan(SIZE * 0.88);
    expect(drawn.length).toBeLessThan((SIZE * SIZE) / 3);
  });

  it('draws the same bytes every time', () => {
    expect(Buffer.from(drawFigure(figure, SIZE).pixels).equals(Buffer.from(picture.pixels))).toBe(
      true
    );
  });

  it('keeps the figure in sight when a wall stands between it and the camera', () => {
    const walled = drawFigure(
      { ...figure, props: [{ kind: 'wall', at: [0, 0, 25], turn: 180 }] },
      SIZE
    );
    const isShirt = (r, g, b, alpha) => alpha === 255 && b > 150 && r < b / 2;
    expect(pixelsWhere(picture, isShirt).length).toBeGreaterThan(100);
    expect(pixelsWhere(walled, isShirt).length).toBeGreaterThan(100);
  });
});
