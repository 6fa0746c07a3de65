import type { Settings } from '@/types/userData';

export const METRES_PER_MILE = 1609.344;
export const METRES_PER_FOOT = 0.3048;

const inTens = (value: number): number => Math.round(value / 10) * 10;
const short = (value: number, unit: string): string => `${value || '<10'} ${unit}`;

export function formatDistance(metres: number, unit: Settings['unit']): string {
  if (unit === 'km') {
    const rounded = inTens(metres);
    return rounded < 1000
      ? short(rounded, 'm')
      : `${(Math.round(rounded / 100) / 10).toFixed(1)} km`;
  }
  const miles = metres / METRES_PER_MILE;
  return miles < 0.1 ? short(inTens(metres / METRES_PER_FOOT), 'ft') : `${miles.toFixed(1)} mi`;
}

export function formatRadius(km: number, unit: Settings['unit']): string {
  return unit === 'km' ? `${km} km` : formatDistance(km * 1000, unit);
}
