import type { Field } from '../render/field';
import type { Part } from '../render/part';
import type { Capsule } from '../solid';
import type { Appearance } from './appearance';
import { SIDES, type Side, type Skeleton } from './bones';
import { hipsPart, shirtPart } from './clothes';
import { hairPart } from './hair';
import { headPart } from './head';
import { armParts, legParts } from './limbs';

/** The dressed figure as separate surfaces, so that limbs never melt into what they touch. */
export function bodyParts(
  skeleton: Skeleton,
  hands: Record<Side, Capsule[]>,
  appearance: Appearance,
  obstacles: readonly Field[]
): Part[] {
  return [
    shirtPart(skeleton, appearance),
    hipsPart(skeleton, appearance),
    headPart(skeleton, appearance),
    hairPart(skeleton.trunk.head, appearance, obstacles),
    ...SIDES.flatMap((side) => [
      ...armParts(skeleton[side], hands[side], appearance),
      ...legParts(skeleton[side], side, appearance),
    ]),
  ];
}
