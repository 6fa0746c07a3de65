import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlaceDetail } from '@/components/places/detail/PlaceDetail';
import { MissingScreen } from '@/components/ui/MissingScreen';
import { usePlace } from '@/hooks/usePlaces';

export default function PlaceRoute(): ReactElement | null {
  const place = usePlace(useLocalSearchParams<{ id: string }>().id);
  if (place === undefined) return null;
  return place ? (
    <PlaceDetail place={place} />
  ) : (
    <MissingScreen
      title="Studio not found"
      sentence="It is not among this version’s studios."
      exit={{ title: 'Open Places', href: '/places' }}
    />
  );
}
