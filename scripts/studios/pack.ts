import KDBush from 'kdbush';

import { distanceM } from '@/rules/places/distance';
import type { Dataset, Studio } from '@/types/place';

const BLOCK_SIZE = 128;

/** Cuts the ranges of a k-d tree's order at the same medians as the tree, so each is compact. */
function split(studios: Studio[]): Studio[][] {
  if (studios.length <= BLOCK_SIZE) return [studios];
  const middle = (studios.length - 1) >> 1;
  const [low, high] = [studios.slice(0, middle), studios.slice(middle + 1)].map(split);
  const median = studios[middle];
  const gap = (block: Studio[]): number => distanceM(median, block[0]);
  const blocks = [...low, ...high];
  blocks.reduce((best, block) => (gap(block) < gap(best) ? block : best)).push(median);
  return blocks;
}

export function packDataset(studios: Studio[], info: Omit<Dataset['info'], 'count'>): Dataset {
  const tree = new KDBush(studios.length, BLOCK_SIZE / 2);
  for (const { lng, lat } of studios) tree.add(lng, lat);
  const ordered = Array.from(tree.finish().ids, (id) => studios[id]);

  const blocks = split(ordered).map((block) => {
    const mean = (axis: 'lat' | 'lng'): number =>
      block.reduce((sum, studio) => sum + studio[axis], 0) / block.length;
    const centre = { lat: mean('lat'), lng: mean('lng') };
    // Two metres cover the rounding of distances.
    const radiusM = 2 + Math.max(...block.map((studio) => distanceM(centre, studio)));
    return { ...centre, radiusM, json: JSON.stringify(block) };
  });
  return { info: { ...info, count: studios.length }, blocks };
}
