import type {
  Coordinates,
  Dataset,
  KindFilter,
  Place,
  PlaceKind,
  PlaceSource,
  Studio,
} from '@/types/place';
import { checksum } from '@/utils/checksum';

import { distanceM, METRES_PER_DEGREE } from './distance';

const MOST_OF_A_KIND = 20;
const ID_SCALE = 1e5;

type Block = Dataset['blocks'][number];
type Hit = { studio: Studio; distance: number };

// The id holds the position, so that a link finds its studio with no index of ids.
const idOf = ({ lat, lng, name }: Studio): string =>
  [Math.round(lat * ID_SCALE), Math.round(lng * ID_SCALE), checksum(name)].join('_');

const placeOf = ({ studio, distance }: Hit): Place => ({
  ...studio,
  placeId: idOf(studio),
  kind: studio.kinds[0],
  distanceM: distance,
  fetchedAt: new Date().toISOString(),
});

const nearestFirst = (a: { distance: number }, b: { distance: number }): number =>
  a.distance - b.distance;

export function createPlaceSource(load: () => Promise<Dataset>): PlaceSource {
  const parsed = new Map<Block, Studio[]>();
  const studiosOf = (block: Block): Studio[] => {
    if (!parsed.has(block)) parsed.set(block, JSON.parse(block.json));
    return parsed.get(block) ?? [];
  };

  /** The blocks that may hold a studio in reach, by the least distance one could be at. */
  const blocksNear = async (
    from: Coordinates,
    radiusM: number
  ): Promise<{ block: Block; distance: number }[]> =>
    (await load()).blocks
      .filter(
        (block) => Math.abs(block.lat - from.lat) * METRES_PER_DEGREE <= radiusM + block.radiusM
      )
      .map((block) => ({ block, distance: distanceM(from, block) - block.radiusM }))
      .filter(({ distance }) => distance <= radiusM)
      .sort(nearestFirst);

  async function nearest(from: Coordinates, radiusM: number, kinds: PlaceKind[]): Promise<Hit[]> {
    const blocks = await blocksNear(from, radiusM);
    return kinds.flatMap((kind) => {
      let hits: Hit[] = [];
      for (const { block, distance: least } of blocks) {
        const reach = hits[MOST_OF_A_KIND - 1]?.distance ?? radiusM;
        if (least > reach) break;
        const degrees = (reach + 1) / METRES_PER_DEGREE;
        for (const studio of studiosOf(block)) {
          if (Math.abs(studio.lat - from.lat) > degrees || !studio.kinds.includes(kind)) continue;
          const distance = distanceM(from, studio);
          if (distance <= reach) hits.push({ studio, distance });
        }
        hits = hits.sort(nearestFirst).slice(0, MOST_OF_A_KIND);
      }
      return hits;
    });
  }

  return {
    async search(lat: number, lng: number, radiusM: number, kind: KindFilter) {
      const hits = await nearest(
        { lat, lng },
        radiusM,
        kind === 'both' ? ['yoga', 'fitness'] : [kind]
      );
      const places = hits.sort(nearestFirst).map(placeOf);
      return [...new Map(places.map((place) => [place.placeId, place])).values()];
    },
    async find(placeId) {
      const [lat, lng] = placeId.split('_').map((part) => Number(part) / ID_SCALE);
      const studio = (await blocksNear({ lat, lng }, 2))
        .flatMap(({ block }) => studiosOf(block))
        .find((candidate) => idOf(candidate) === placeId);
      return studio && placeOf({ studio, distance: 0 });
    },
  };
}
