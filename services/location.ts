import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { Coordinates } from '@/types/place';
import { FriendlyError } from '@/utils/errors';

export interface LocationAccess {
  status: 'granted' | 'denied' | 'undetermined';
  approximate: boolean;
}

const accessOf = ({
  status,
  ios,
  android,
}: Location.LocationPermissionResponse): LocationAccess => ({
  status,
  approximate: ios?.accuracy === 'reduced' || android?.accuracy === 'coarse',
});

const positionOf = ({ coords }: Location.LocationObject): Coordinates => ({
  lat: coords.latitude,
  lng: coords.longitude,
});

// Without `maximumAge`, a browser answers with a position of any age.
const FIX_OPTIONS = { accuracy: Location.Accuracy.Balanced, maximumAge: 0 };

export const locationService = {
  readAccess: (): Promise<LocationAccess> =>
    Location.getForegroundPermissionsAsync().then(accessOf),
  askAccess: (): Promise<LocationAccess> =>
    Location.requestForegroundPermissionsAsync().then(accessOf),
  isSwitchedOn: (): Promise<boolean> => Location.hasServicesEnabledAsync(),
  currentPosition: (): Promise<Coordinates> =>
    Location.getCurrentPositionAsync(FIX_OPTIONS).then(positionOf),
  lastKnownPosition: (): Promise<Coordinates | null> =>
    Location.getLastKnownPositionAsync().then(
      (fix) => fix && positionOf(fix),
      () => null
    ),
  async openSettings(): Promise<void> {
    if (Platform.OS !== 'web') return Linking.openSettings();
    throw new FriendlyError('Use your browser’s settings', 'Allow location for this site there.');
  },
};
