import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import { nearbyPlaces, type Nearby } from '@/services/nearbyPlaces';
import { queryClient } from '@/services/queryClient';
import { datasetInfo, placeSource } from '@/services/studios';
import type { Coordinates, DatasetInfo, KindFilter, Place } from '@/types/place';

import { useOnReturn } from './useOnReturn';
import { useSetting } from './useSetting';

interface NearbyPlaces extends Nearby {
  loading: boolean;
  /** The nearest studios anywhere, when there is none within the radius. */
  beyond: Place[];
  refresh: () => Promise<unknown>;
}

export function useNearbyPlaces(from: Coordinates, kind: KindFilter): NearbyPlaces {
  const [radiusKm] = useSetting('radiusKm');
  const forced = useRef(false);
  const { data, refetch } = useQuery(
    {
      queryKey: ['places', from, radiusKm, kind],
      placeholderData: keepPreviousData,
      async queryFn() {
        const force = forced.current;
        forced.current = false;
        const near = await nearbyPlaces(from, radiusKm * 1000, kind, force);
        const isEmpty = near.places.length === 0 && !near.failed;
        return {
          ...near,
          beyond: isEmpty ? (await nearbyPlaces(from, Infinity, kind, force)).places : [],
        };
      },
    },
    queryClient
  );
  useOnReturn(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  const refresh = (): Promise<unknown> => {
    forced.current = true;
    return refetch();
  };
  return { places: [], beyond: [], failed: false, ...data, loading: !data, refresh };
}

/** Undefined while loading, and null for an id that the dataset does not hold. */
export function usePlace(placeId: string): Place | null | undefined {
  const queryFn = async (): Promise<Place | null> => (await placeSource.find(placeId)) ?? null;
  const { data, isError } = useQuery({ queryKey: ['place', placeId], queryFn }, queryClient);
  return isError ? null : data;
}

export const useDatasetInfo = (): DatasetInfo | undefined =>
  useQuery({ queryKey: ['dataset'], queryFn: datasetInfo }, queryClient).data;
