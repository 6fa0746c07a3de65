import { text } from 'node:stream/consumers';

import type { Appearance } from '../figure/appearance';
import { postureFaults } from './faults';
import { loadsOn, type Load } from './loads';
import type { Posture } from './posture';
import { solvePosture } from './solve';

/*
 * Reads a JSON list of postures and prints each one's faults and loads by name. Tests run this as
 * a process of its own, because arithmetic is many times slower inside Jest's sandbox.
 */

interface Named {
  name: string;
  shape: Posture;
  appearance: Appearance;
}

function reportOn({ shape, appearance }: Named): { faults: string[]; loads: Load[] } {
  try {
    const solved = solvePosture(shape, appearance);
    return { faults: postureFaults(solved), loads: loadsOn(solved.body) };
  } catch (error) {
    return { faults: [String(error)], loads: [] };
  }
}

void text(process.stdin).then((json) => {
  const postures: Named[] = JSON.parse(json);
  console.log(JSON.stringify(postures.map((each) => [each.name, reportOn(each)])));
});
