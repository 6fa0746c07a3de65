import * as v from 'valibot';

import { distanceM } from '@/rules/places/distance';
import type { Coordinates, KindFilter, Place } from '@/types/place';
import { within } from '@/utils/timeout';

import { readCache, writeCache } from './storage/cache';
import { datasetInfo, placeSource } from './studios';

const FRESH_MS = 15 * 60_000;
const MOVED_M = 500;
const SEARCH_TIMEOUT_MS = 10_000;

const Kind = v.picklist(['yoga', 'fitness']);
const point = { lat: v.number(), lng: v.number() };
const CacheSchema = v.object({
  ...point,
  savedAt: v.number(),
  dataset: v.string(),
  places: v.array(
    v.object({
      ...point,
      placeId: v.string(),
      name: v.string(),
      kind: Kind,
      kinds: v.array(Kind),
      address: v.string(),
      phone: v.nullable(v.string()),
      website: v.nullable(v.string()),
      rating: v.nullable(v.number()),
      distanceM: v.number(),
      fetchedAt: v.string(),
    })
  ),
});

export interface Nearby {
  places: Place[];
  /** The source failed, so `places` is whatever was cached. */
  failed: boolean;
}

export async function nearbyPlaces(
  from: Coordinates,
  radiusM: number,
  kind: KindFilter,
  force: boolean
): Promise<Nearby> {
  const name = `places/${kind}/${radiusM}`;
  const dataset = await datasetInfo().then(
    ({ importedAt }) => importedAt,
    () => undefined
  );
  const stored = await readCache(name, CacheSchema);
  const cache = !dataset || stored?.dataset === dataset ? stored : null;
  const cached = (cache?.places ?? [])
    .map((place) => ({ ...place, distanceM: distanceM(from, place) }))
    .filter((place) => place.distanceM <= radiusM)
    .sort((a, b) => a.distanceM - b.distanceM);

  const age = cache ? Date.now() - cache.savedAt : Infinity;
  if (cache && !force && age >= 0 && age < FRESH_MS && distanceM(from, cache) <= MOVED_M) {
    return { places: cached, failed: false };
  }
  try {
    const places = await within(
      SEARCH_TIMEOUT_MS,
      placeSource.search(from.lat, from.lng, radiusM, kind)
    );
    void writeCache(name, { ...from, savedAt: Date.now(), dataset, places });
    return { places, failed: false };
  } catch {
    return { places: cached, failed: true };
  }
}
