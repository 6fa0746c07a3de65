import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useLocation } from '@/hooks/useLocation';

import { LocationGate } from './LocationGate';
import { NearbyPlaces } from './NearbyPlaces';

export function PlacesScreen(): ReactElement {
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
