import type { Camera } from '../picture';
import { inFrame, norm } from '../render/field';
import { type Part, boundsOfPoints, plain } from '../render/part';
import { cameraFrame } from '../render/view';
import type { Capsule } from '../solid';
import { add, moved, pointToLocal, scale } from '../vector';

const COLOUR = '#3B82F6';
const THICKNESS_CM = 0.075;
const MARGIN_CM = 0.5;
/** Far enough toward the viewer to clear the hand. */
const LIFT_CM = 9;

/** A thin ring that faces the camera and circles the given fingertips. */
export function markAround(tips: readonly Capsule[], camera: Camera): Part {
  const middle = scale(tips.map(({ to }) => to).reduce(add), 1 / tips.length);
  const frame = moved({ ...cameraFrame(camera), origin: middle }, [0, 0, LIFT_CM]);
  const reaches = tips.map(({ to, toRadius }) => {
    const [x, y] = pointToLocal(frame, to);
    return norm(x, y, 0) + toRadius;
  });
  const radius = Math.max(...reaches) + MARGIN_CM;
  return {
    field: inFrame(frame, (x, y, z) => norm(norm(x, y, 0) - radius, z, 0) - THICKNESS_CM),
    bounds: boundsOfPoints([frame.origin], radius + MARGIN_CM),
    detail: THICKNESS_CM,
    paint: plain(COLOUR),
    sheen: 0,
    role: 'scenery',
  };
}
