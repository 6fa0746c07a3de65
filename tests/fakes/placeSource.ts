import { createPlaceSource } from '@/rules/places/search';
import type { PlaceSource, Studio } from '@/types/place';

/** Fixed records or none, optionally late or failing. */
export function inMemorySearch({
  studios = [] as Studio[],
  delayMs = 0,
  fails = false,
}): PlaceSource['search'] {
  const info = { isSample: true, count: studios.length, importedAt: '', sources: [] };
  const blocks = [{ lat: 0, lng: 0, radiusM: 21e6, json: JSON.stringify(studios) }];
  const source = createPlaceSource(async () => ({ info, blocks }));
  return async (...query) => {
    if (delayMs) await new Promise((done) => setTimeout(done, delayMs));
    if (fails) throw new Error('The source failed');
    return source.search(...query);
  };
}
