import type { ReactElement } from 'react';

import { LocationGate } from '@/components/places/LocationGate';
import { NearbyPlaces } from '@/components/places/NearbyPlaces';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useLocation } from '@/hooks/useLocation';

export default function PlacesRoute(): ReactElement {
  const location = useLocation();
  return (
    <Screen inTab header={<TabHeader title="Places" subtitle="Studios near you" />}>
      {location.position ? (
        <NearbyPlaces location={location} position={location.position} />
      ) : (
        <LocationGate {...location} />
      )}
    </Screen>
  );
}
