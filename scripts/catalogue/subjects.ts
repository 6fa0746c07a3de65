import { appearanceFor, type Appearance } from '@/scripts/illustration/figure/appearance';
import type { Gesture } from '@/scripts/illustration/hand/gesture';
import type { Posture } from '@/scripts/illustration/solver/posture';

import { easierName } from './paths';
import { isMudra, type Source } from './source';

/** All that one picture is drawn from, as plain data. */
export type Subject = { name: string; appearance: Appearance } & (
  { kind: 'posture'; shape: Posture } | { kind: 'gesture'; shape: Gesture }
);

/** An entry's picture, then its easier picture if it has one. Both show the same person. */
export function subjectsOf(source: Source): Subject[] {
  const { id } = source;
  const appearance = appearanceFor(id);
  if (isMudra(source)) return [{ name: id, appearance, kind: 'gesture', shape: source.gesture }];
  const main: Subject = { name: id, appearance, kind: 'posture', shape: source.posture };
  if (!('posture' in source.easier)) return [main];
  return [main, { ...main, name: easierName(id), shape: source.easier.posture }];
}
