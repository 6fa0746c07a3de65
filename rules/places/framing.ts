import type { Coordinates } from '@/types/place';
import type { Settings } from '@/types/userData';

import { METRES_PER_DEGREE, RADIANS } from './distance';
import { METRES_PER_FOOT, METRES_PER_MILE } from './format';

const MARGIN = 1.6;
const SMALLEST_SPAN = 0.002;

/** Into -180…180, which is also the short way round between two longitudes. */
export const wrapLongitude = (degrees: number): number =>
  ((((degrees + 180) % 360) + 360) % 360) - 180;

function extentOf(points: Coordinates[]): Coordinates & { north: number; east: number } {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => points[0].lng + wrapLongitude(lng - points[0].lng));
  const [[lat, north], [lng, east]] = [lats, lngs].map((values) => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, high - low];
  });
  return { lat, lng: wrapLongitude(lng), north, east };
}

export type Region = Record<'latitude' | 'longitude' | 'latitudeDelta' | 'longitudeDelta', number>;

/** The map region that shows all the points with a margin. */
export function frame(points: Coordinates[]): Region {
  const { lat, lng, north, east } = extentOf(points);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: Math.min(Math.max(north * MARGIN, SMALLEST_SPAN), 2 * (90 - Math.abs(lat))),
    longitudeDelta: Math.min(Math.max(east * MARGIN, SMALLEST_SPAN), 359),
  };
}

export interface Sketch {
  spots: { x: number; y: number }[];
  bar: { length: number; text: string };
}

/** Lays the points out north-up in a box, with a scale bar of a round length. */
export function sketch(
  points: Coordinates[],
  width: number,
  height: number,
  unit: Settings['unit']
): Sketch {
  const centre = extentOf(points);
  const squeeze = Math.cos(centre.lat * RADIANS);
  const degreesPerDot =
    MARGIN * Math.max(centre.north / height, (centre.east * squeeze) / width, 1e-6);
  const spots = points.map(({ lat, lng }) => ({
    x: width / 2 + (wrapLongitude(lng - centre.lng) * squeeze) / degreesPerDot,
    y: height / 2 - (lat - centre.lat) / degreesPerDot,
  }));

  const metresPerDot = degreesPerDot * METRES_PER_DEGREE;
  const room = (metresPerDot * width) / 4;
  const [small, large]: [string, number][] =
    unit === 'km'
      ? [
          ['m', 1],
          ['km', 1000],
        ]
      : [
          ['ft', METRES_PER_FOOT],
          ['mi', METRES_PER_MILE],
        ];
  const [name, metres] = room >= large[1] ? large : small;
  const power = 10 ** Math.floor(Math.log10(room / metres));
  const count = power * ([5, 2].find((step) => step * power * metres <= room) ?? 1);
  return { spots, bar: { length: (count * metres) / metresPerDot, text: `${count} ${name}` } };
}
