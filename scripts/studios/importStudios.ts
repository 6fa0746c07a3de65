import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { distanceM } from '@/rules/places/distance';
import type { DatasetInfo, PlaceKind, Studio } from '@/types/place';
import { foldText } from '@/utils/foldText';

import { readRecords } from './readRecords';
import { saysWhatItIs, toStudio } from './toStudio';

const MOST_MEGABYTES = 300;
const SAME_STUDIO_M = 75;

interface FileReport {
  source: DatasetInfo['sources'][number];
  studios: Studio[];
  dropped: Record<string, number>;
}

export interface ImportOptions {
  kind?: PlaceKind;
  credit?: string;
}

function creditOf(name: string, bytes: Buffer): string {
  const start = `${name} ${bytes.subarray(0, 4000).toString()}`;
  if (/dataset_attributes/.test(start)) return 'AllThePlaces, CC0';
  if (/openstreetmap|overpass|\bosm|@id/i.test(start)) return '© OpenStreetMap contributors, ODbL';
  return `Imported from ${name}`;
}

export function importFile(file: string, { kind, credit }: ImportOptions = {}): FileReport {
  try {
    if (statSync(file).size > MOST_MEGABYTES * 1e6)
      throw new Error(`it is over ${MOST_MEGABYTES} MB`);
    const bytes = readFileSync(file);
    const records = readRecords(bytes);
    // A file with no tags at all is taken to be a list of studios.
    const isTagged = records.some(saysWhatItIs);
    const studios: Studio[] = [];
    const dropped: Record<string, number> = {};
    for (const record of records) {
      const studio = toStudio(record, isTagged ? undefined : (kind ?? 'fitness'));
      if (typeof studio === 'string') dropped[studio] = (dropped[studio] ?? 0) + 1;
      else studios.push(studio);
    }
    if (studios.length === 0)
      throw new Error(`it holds no studio (dropped: ${JSON.stringify(dropped)})`);
    const name = path.basename(file);
    return { source: { name, credit: credit ?? creditOf(name, bytes) }, studios, dropped };
  } catch (error) {
    throw new Error(`Cannot import ${file}: ${(error as Error).message}`);
  }
}

/** Joins records with one name at one spot, each filling the other's gaps. */
export function mergeStudios(studios: Studio[]): Studio[] {
  const byName = new Map<string, Studio[]>();
  for (const studio of studios) {
    const namesakes = byName.get(foldText(studio.name)) ?? [];
    byName.set(foldText(studio.name), namesakes);
    const twin = namesakes.find(
      (other) =>
        Math.abs(other.lat - studio.lat) < 0.001 && distanceM(other, studio) <= SAME_STUDIO_M
    );
    if (!twin) {
      namesakes.push({ ...studio });
      continue;
    }
    twin.kinds = [...new Set([...twin.kinds, ...studio.kinds])];
    if (studio.address.length > twin.address.length) twin.address = studio.address;
    twin.phone ??= studio.phone;
    twin.website ??= studio.website;
    twin.rating ??= studio.rating;
  }
  return [...byName.values()].flat();
}
