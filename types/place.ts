export type PlaceKind = 'yoga' | 'fitness';
export type KindFilter = PlaceKind | 'both';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Place extends Coordinates {
  placeId: string;
  name: string;
  /** The main kind. A place may be both: see `kinds`. */
  kind: PlaceKind;
  kinds: PlaceKind[];
  /** Empty when unknown. */
  address: string;
  phone: string | null;
  website: string | null;
  rating: number | null;
  distanceM: number;
  fetchedAt: string;
}

export interface DatasetInfo {
  /** Made-up studios: every screen that shows them says "Sample data". */
  isSample: boolean;
  count: number;
  importedAt: string;
  sources: { name: string; credit: string }[];
}

export interface PlaceSource {
  /** Nearest first, at most 20 of each kind, merged by id. `radiusM` may be Infinity. */
  search(lat: number, lng: number, radiusM: number, kind: KindFilter): Promise<Place[]>;
  /** Its `distanceM` is 0: the caller knows where the user is. */
  find(placeId: string): Promise<Place | undefined>;
}

export type Studio = Omit<Place, 'placeId' | 'kind' | 'distanceM' | 'fetchedAt'>;

export interface Dataset {
  info: DatasetInfo;
  /** Neighbouring studios within a circle, as JSON that is parsed only when a search reaches it. */
  blocks: (Coordinates & { radiusM: number; json: string })[];
}
