import type { Appearance } from '../figure/appearance';
import type { Picture } from '../picture';
import { develop } from '../render/develop';
import { meshOf } from '../render/mesh';
import { WORLD, directionToWorld, pointToWorld, turned } from '../vector';
import { closeUpOf } from './closeUp';
import type { Gesture } from './gesture';
import { markAround } from './mark';
import { type PlacedHand, type PlacedHands, capsulesAt, placeHand } from './placedHand';
import { solveGesture } from './solveGesture';

const COARSEST_CELL_CM = 0.16;
const CELL_CM_AT_ONE_PIXEL = 75;

function pitched({ side, pose, frame, wrist }: PlacedHand, pitch: number): PlacedHand {
  const tipped = turned(WORLD, 'x', -pitch);
  const [x, y, z] = [frame.x, frame.y, frame.z].map((axis) => directionToWorld(tipped, axis));
  return placeHand(side, pose, { origin: pointToWorld(tipped, frame.origin), x, y, z }, wrist);
}

/** A close-up of the solved hands on a transparent ground. */
export function drawGesture(gesture: Gesture, appearance: Appearance, size: number): Picture {
  const { camera, marks = [], pitch = 0 } = gesture;
  const hands: PlacedHands = {};
  for (const hand of Object.values(solveGesture(gesture))) hands[hand.side] = pitched(hand, pitch);
  const rings = marks.map((spots) => spots.flatMap((spot) => capsulesAt(hands, spot)));
  const cell = Math.min(COARSEST_CELL_CM, CELL_CM_AT_ONE_PIXEL / size);
  const meshes = [
    ...Object.values(hands).map((hand) => meshOf(closeUpOf(hand, appearance.skin), cell)),
    ...rings.map((tips) => meshOf(markAround(tips, camera), cell / 3)),
  ];
  return develop(meshes, camera, size, cell * 1.4);
}
