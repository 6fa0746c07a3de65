import type { Camera } from '@/scripts/illustration/picture';

import { linkProblems } from '../catalogueProblems';
import { loadSource, sourceIds } from '../loadSources';
import { bulleted, messageOf } from '../messages';
import type { PreviewOptions } from '../options';
import { imageOf } from '../pictures/encode';
import { study } from '../pictures/study';
import { subjectsOf, type Subject } from '../subjects';
import { wordProblems } from '../wordProblems';
import { writeSheet, type Tile } from './sheet';

const COLUMNS = 4;

const VIEWS: [name: string, camera: Camera][] = [
  ['front', { turn: 0, tilt: 0 }],
  ['side', { turn: 90, tilt: 0 }],
  ['top', { turn: 90, tilt: 89 }],
];

type Report = (name: string, problems: string[]) => void;

async function tilesOf(subject: Subject, options: PreviewOptions, report: Report): Promise<Tile[]> {
  const { faults, description, draw } = study(subject);
  report(`${subject.name} anatomy`, faults);
  if (description && !options.quiet) console.log(description.replace(/^/gm, '    '));

  const tile = async (label: string, camera?: Camera): Promise<Tile> => ({
    label,
    image: await imageOf(draw(options.size, camera)).png().toBuffer(),
  });
  const views = options.views ? VIEWS : [];
  return Promise.all([
    tile(faults.length > 0 ? `${subject.name} (faults: ${faults.length})` : subject.name),
    ...views.map(([name, camera]) => tile(name, camera)),
  ]);
}

/** Draws the named sources on one sheet and prints their problems. True if there are none. */
export async function preview(options: PreviewOptions): Promise<boolean> {
  let clean = true;
  const report: Report = (name, problems) => {
    clean &&= problems.length === 0;
    console.log(problems.length > 0 ? `${name}:\n${bulleted(problems)}` : `${name}: ok`);
  };

  const tiles: Tile[] = [];
  for (const id of options.ids) {
    try {
      const source = loadSource(id);
      report(`${id} words`, [...wordProblems(source), ...linkProblems(source, sourceIds())]);
      for (const subject of subjectsOf(source)) {
        tiles.push(...(await tilesOf(subject, options, report)));
      }
    } catch (error) {
      // One broken source should not hide the pictures of the rest.
      report(`${id} cannot be drawn`, [messageOf(error)]);
    }
  }
  if (tiles.length > 0) {
    await writeSheet(options.out, tiles, { size: options.size, columns: COLUMNS });
    console.log(`Wrote ${options.out}`);
  }
  return clean;
}
