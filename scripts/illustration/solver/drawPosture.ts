import { handCapsules } from '../hand/shapes';
import type { Picture } from '../picture';
import { drawFigure } from '../render/drawFigure';
import type { SolvedPosture } from './solve';

export function drawPosture(solved: SolvedPosture, size: number): Picture {
  const { posture, appearance, figure, body, props } = solved;
  const { skeleton } = body;
  const hands = {
    left: handCapsules(skeleton.left.hand, 'left', figure.hands.left),
    right: handCapsules(skeleton.right.hand, 'right', figure.hands.right),
  };
  return drawFigure({ skeleton, hands, props, appearance, camera: posture.camera }, size);
}
