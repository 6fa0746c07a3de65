import type { Coordinates } from '@/types/place';

export const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = 6_371_000 * RADIANS;

/** The haversine distance in whole metres. */
export function distanceM(a: Coordinates, b: Coordinates): number {
  const half =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return Math.round((2 * Math.asin(Math.min(1, Math.sqrt(half))) * METRES_PER_DEGREE) / RADIANS);
}

const POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export function compassPoint(from: Coordinates, to: Coordinates): string {
  const [a, b, across] = [from.lat, to.lat, to.lng - from.lng].map((angle) => angle * RADIANS);
  const bearing = Math.atan2(
    Math.sin(across) * Math.cos(b),
    Math.cos(a) * Math.sin(b) - Math.sin(a) * Math.cos(b) * Math.cos(across)
  );
  return POINTS[(Math.round(bearing / RADIANS / 45) + 8) % 8];
}
