import { randomInt } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import type { Pose } from '@/types/pose';

import type { SheetOptions } from '../options';
import { fromRoot, POSES_JSON } from '../paths';
import { writeSheet, type Tile } from './sheet';

const PICTURE_GRID = { columns: 4, rows: 3 };
const STEPS_GRID = { columns: 2, rows: 3 };

export function chooseEntries(
  catalogue: Pose[],
  { ids, family }: Pick<SheetOptions, 'ids' | 'family'>
): Pose[] {
  const missing = ids.filter((id) => !catalogue.some((entry) => entry.id === id));
  if (missing.length > 0) throw new Error(`Not in the built catalogue: ${missing.join(', ')}.`);
  const chosen = catalogue.filter(
    (entry) => (ids.length === 0 || ids.includes(entry.id)) && (!family || entry.family === family)
  );
  if (chosen.length === 0) throw new Error('No built entry matches.');
  return chosen;
}

function namedTiles(entry: Pose, withSteps: boolean): Tile[] {
  const tile = (asset: string, label: string, notes: string[]): Tile => ({
    image: fromRoot(asset),
    label,
    ...(withSteps && { notes }),
  });
  const { imageAsset, text } = entry.easier;
  const steps = entry.steps.map((step, index) => `${index + 1}. ${step}`);
  return [
    tile(entry.imageAsset, `${entry.nameEnglish} (${entry.id})`, steps),
    ...(imageAsset ? [tile(imageAsset, `${entry.nameEnglish}, easier`, [text])] : []),
  ];
}

/** Main pictures in a random order, labelled only by number, and the key to those numbers. */
export function blindTiles(entries: Pose[]): { tiles: Tile[]; key: string } {
  const shuffled: Pose[] = [];
  entries.forEach((entry, index) => shuffled.splice(randomInt(index + 1), 0, entry));
  return {
    tiles: shuffled.map((entry, i) => ({ image: fromRoot(entry.imageAsset), label: `${i + 1}` })),
    key: shuffled
      .map((entry, i) => `${[i + 1, entry.id, entry.nameEnglish, entry.nameSanskrit].join('\t')}\n`)
      .join(''),
  };
}

async function writePages(tiles: Tile[], { dir, size, layout }: SheetOptions): Promise<void> {
  const { columns, rows } = layout === 'steps' ? STEPS_GRID : PICTURE_GRID;
  const perPage = columns * rows;
  for (let page = 0; page * perPage < tiles.length; page++) {
    const file = join(dir, `${layout}-${String(page + 1).padStart(2, '0')}.png`);
    await writeSheet(file, tiles.slice(page * perPage, (page + 1) * perPage), { size, columns });
    console.log(`Wrote ${file}`);
  }
}

export async function contactSheets(options: SheetOptions): Promise<void> {
  const entries = chooseEntries(JSON.parse(readFileSync(fromRoot(POSES_JSON), 'utf8')), options);
  if (options.layout !== 'blind') {
    const tiles = entries.flatMap((entry) => namedTiles(entry, options.layout === 'steps'));
    return writePages(tiles, options);
  }
  const { tiles, key } = blindTiles(entries);
  await writePages(tiles, options);
  // Beside the folder, so that the folder can go to a reader without the answers.
  const keyFile = `${resolve(options.dir)}-key.tsv`;
  writeFileSync(keyFile, key);
  console.log(`Wrote ${keyFile}`);
}
