import type { Appearance } from '../figure/appearance';
import { bodyParts } from '../figure/body';
import type { Side, Skeleton } from '../figure/bones';
import { clasped } from '../hand/clasp';
import type { Camera, Picture } from '../picture';
import type { Capsule } from '../solid';
import { clamp } from '../vector';
import { develop } from './develop';
import { withFarLegShaded } from './farLeg';
import { meshOf, type Mesh } from './mesh';
import type { Part } from './part';
import { fieldOfProp, type Prop } from './props';
import { partOfMat, partOfProp, partOfWall } from './scenery';

export interface Figure {
  skeleton: Skeleton;
  hands: Record<Side, Capsule[]>;
  props: readonly Prop[];
  appearance: Appearance;
  camera: Camera;
}

/** The size at which parts are meshed in full detail; smaller pictures use a coarser grid. */
const FULL_SIZE = 720;
const COARSEST_DETAIL = 0.7;

/** The figure and its props on a mat, filling a transparent picture. */
export function drawFigure(
  { skeleton, hands, props, appearance, camera }: Figure,
  size: number
): Picture {
  const coarseness = clamp(FULL_SIZE / size, 1, 1.9);
  const mesh = (part: Part): Mesh => meshOf(part, part.detail * coarseness);
  const walls = props.filter((prop) => prop.kind === 'wall');
  const body = bodyParts(skeleton, clasped(hands, skeleton), appearance, props.map(fieldOfProp));
  const solids = [
    ...withFarLegShaded(body, skeleton, camera),
    ...props.filter((prop) => prop.kind !== 'wall').map(partOfProp),
  ].map(mesh);
  const mat = partOfMat(solids, walls, camera);
  const scenery = [meshOf(mat, mat.detail), ...walls.map((wall) => mesh(partOfWall(wall, solids)))];
  return develop([...solids, ...scenery], camera, size, COARSEST_DETAIL * coarseness);
}
