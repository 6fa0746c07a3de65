import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { RadioChips } from '@/components/ui/RadioChips';
import { RefreshButton } from '@/components/ui/RefreshButton';
import { Row } from '@/components/ui/Row';
import { bodyStyles } from '@/components/ui/ScrollBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { UserLocation } from '@/hooks/useLocation';
import { useOffline } from '@/hooks/useOffline';
import { useNearbyPlaces } from '@/hooks/usePlaces';
import { useSetting } from '@/hooks/useSetting';
import { formatDistance, formatRadius } from '@/rules/places/format';
import { space } from '@/theme';
import type { Coordinates, KindFilter } from '@/types/place';

import { DatasetNote } from './DatasetNote';
import { PlacesMap } from './map/PlacesMap';
import { KIND_NAMES } from './PlaceFacts';
import { openPlace, PlaceRow } from './PlaceRow';

interface NearbyPlacesProps {
  location: UserLocation;
  position: Coordinates;
}

export function NearbyPlaces({ location, position }: NearbyPlacesProps): ReactElement {
  const [view, setView] = useState<'list' | 'map'>('list');
  const [kind, setKind] = useState<KindFilter>('both');
  const [showsBeyond, setShowsBeyond] = useState(false);
  const [refreshing, setRefreshing] = useState(false);
  const [unit] = useSetting('unit');
  const [radiusKm] = useSetting('radiusKm');
  const offline = useOffline();
  const { places, beyond, failed, loading, refresh } = useNearbyPlaces(position, kind);
  const shown = places.length === 0 && showsBeyond ? beyond : places;

  const pull = async (): Promise<void> => {
    setRefreshing(true);
    await Promise.all([location.retry(), refresh()]);
    setRefreshing(false);
  };

  const controls = (
    <View style={styles.controls}>
      <SegmentedControl
        label="View"
        segments={{ list: 'List', map: 'Map' }}
        value={view}
        onChange={setView}
      />
      <Row wrap>
        <RadioChips label="Kind" names={KIND_NAMES} value={kind} onChange={setKind} />
        <RefreshButton refreshing={refreshing} onRefresh={pull} />
      </Row>
      {offline && <Banner tone="neutral" icon="cloud-offline-outline" text="Offline" />}
      {location.outOfDate && <Banner tone="neutral" text="Location may be out of date" />}
      {location.approximate && (
        <Banner
          tone="neutral"
          text="Your location is approximate"
          action={{ label: 'Open settings', onPress: location.openSettings }}
        />
      )}
      {failed && (
        <Banner
          tone="error"
          text="Studios could not be searched"
          action={{ label: 'Retry', onPress: pull }}
        />
      )}
      <DatasetNote />
    </View>
  );

  const nothing = (): ReactElement | null => {
    if (loading) return <Loading text="Looking for studios" />;
    if (failed)
      return offline ? <EmptyState icon="cloud-offline-outline" title="You're offline" /> : null;
    return (
      <EmptyState
        icon="map-outline"
        title={`No studios within ${formatRadius(radiusKm, unit)}`}
        sentence={beyond[0] && `The nearest is ${formatDistance(beyond[0].distanceM, unit)} away.`}
      >
        {beyond.length > 0 && (
          <Button title="Show the nearest anyway" onPress={() => setShowsBeyond(true)} />
        )}
      </EmptyState>
    );
  };

  if (view === 'map' && shown.length > 0) {
    return (
      <View style={[bodyStyles.list, styles.fill]}>
        {controls}
        <PlacesMap movable places={shown} position={position} onOpen={openPlace} />
      </View>
    );
  }
  return (
    <FlatList
      testID="place-list"
      data={shown}
      keyExtractor={({ placeId }) => placeId}
      renderItem={({ item }) => <PlaceRow place={item} />}
      refreshing={refreshing}
      onRefresh={pull}
      ListHeaderComponent={controls}
      ListEmptyComponent={nothing()}
      contentContainerStyle={bodyStyles.list}
    />
  );
}

const styles = StyleSheet.create({ controls: { gap: space.sm }, fill: { flex: 1 } });
