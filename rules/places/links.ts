import type { Coordinates } from '@/types/place';

export type TravelMode = 'walking' | 'driving';

/** The addresses to try in turn: the platform's maps app, then the web. */
export function directionsAddresses(
  { lat, lng }: Coordinates,
  mode: TravelMode,
  platform: string
): string[] {
  const to = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  const web = `https://www.google.com/maps/dir/?api=1&destination=${to}&travelmode=${mode}&dir_action=navigate`;
  if (platform === 'ios') return [`https://maps.apple.com/?daddr=${to}&dirflg=${mode[0]}`, web];
  if (platform === 'android') return [`google.navigation:q=${to}&mode=${mode[0]}`, web];
  return [web];
}

export const telephoneAddress = (phone: string): string => `tel:${phone.replace(/[^\d+]/g, '')}`;
