import type { Settings } from '@/types/userData';

export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 25;

export const DEFAULT_SETTINGS: Settings = {
  notificationsOn: true,
  unit: 'km',
  radiusKm: 5,
  theme: 'system',
  voice: 'full',
  conditions: [],
  hidePosesToAvoid: false,
};
