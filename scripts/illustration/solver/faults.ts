import { DOWN } from './direction';
import { extentOf } from './gap';
import { sizeOfMiss } from './goal';
import type { SolvedPosture } from './solve';

/** What is wrong with a solved posture, in plain words. Empty when nothing is. */
export function postureFaults({ posture, body, props, demandsOn }: SolvedPosture): string[] {
  const misses = demandsOn(body)
    .map((goal) => ({ ...goal, size: sizeOfMiss(goal, body) }))
    .filter(({ size, tolerance }) => tolerance !== undefined && !(size <= tolerance))
    .sort((a, b) => b.size - a.size)
    .filter(({ wanted }, index, all) => all.findIndex((other) => other.wanted === wanted) === index)
    .map(
      ({ wanted, size, unit }) =>
        `Missed by ${size.toFixed(1)}${unit === 'cm' ? ' cm' : unit}: ${wanted}.`
    );

  const isOnProp = props.some(({ kind }) => kind !== 'wall' && kind !== 'strap');
  const isOnMat =
    Boolean(posture.mat?.length) && body.flesh.some((each) => extentOf(each, DOWN) > -1.5);
  return isOnMat || isOnProp ? misses : ['Nothing rests on the mat.', ...misses];
}
