import { text } from 'node:stream/consumers';

import type { Appearance } from '../figure/appearance';
import { postureFaults } from './faults';
import type { Posture } from './posture';
import { solvePosture } from './solve';

/*
 * Reads a JSON list of postures and prints each one's faults by name. Tests run this as a process
 * of its own, because arithmetic is many times slower inside Jest's sandbox.
 */

interface Named {
  name: string;
  shape: Posture;
  appearance: Appearance;
}

function faultsOf({ shape, appearance }: Named): string[] {
  try {
    return postureFaults(solvePosture(shape, appearance));
  } catch (error) {
    return [String(error)];
  }
}

void text(process.stdin).then((json) => {
  const postures: Named[] = JSON.parse(json);
  console.log(JSON.stringify(postures.map((each) => [each.name, faultsOf(each)])));
});
