import type { Coordinates, Place } from '@/types/place';

export interface MapProps {
  places: Place[];
  position: Coordinates | null;
  /** Inside a scrolling page the map takes no drags, which would fight with the page's. */
  movable: boolean;
  onOpen?: (place: Place) => void;
}
