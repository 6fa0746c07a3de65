import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FullScreen } from '@/components/ui/FullScreen';
import { PushedHeader } from '@/components/ui/PushedHeader';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocation } from '@/hooks/useLocation';
import { usePlaceActions } from '@/hooks/usePlaceActions';
import { useSetting } from '@/hooks/useSetting';
import { compassPoint, distanceM } from '@/rules/places/distance';
import { formatDistance } from '@/rules/places/format';
import type { TravelMode } from '@/rules/places/links';
import type { Place } from '@/types/place';

import { DatasetNote } from '../DatasetNote';
import { PlacesMap } from '../map/PlacesMap';
import { PlaceFacts } from '../PlaceFacts';
import { PlaceContacts } from './PlaceContacts';

const WALKABLE_M = 2000;

export function PlaceDetail({ place }: { place: Place }): ReactElement {
  const { position } = useLocation();
  const [unit] = useSetting('unit');
  const { navigate } = usePlaceActions();
  const [chosenMode, setMode] = useState<TravelMode>();
  const [expanded, setExpanded] = useState(false);
  const places = useMemo(() => [place], [place]);
  const metres = position ? distanceM(position, place) : Infinity;
  const mode = chosenMode ?? (metres <= WALKABLE_M ? 'walking' : 'driving');
  return (
    <Screen
      header={<PushedHeader title="Studio" parent="/places" />}
      footer={
        <>
          <SegmentedControl
            label="Travel by"
            segments={{ walking: 'Walking', driving: 'Driving' }}
            value={mode}
            onChange={setMode}
          />
          <Button icon="navigate" title="Directions" onPress={() => navigate(place, mode)} />
        </>
      }
    >
      <ScrollBody>
        <View style={styles.map}>
          <PlacesMap
            movable={false}
            places={places}
            position={position}
            onExpand={() => setExpanded(true)}
          />
        </View>
        <AppText role="heading" aria-level={2} variant="title">
          {place.name}
        </AppText>
        <PlaceFacts
          place={place}
          distance={position && `${formatDistance(metres, unit)} ${compassPoint(position, place)}`}
        />
        <DatasetNote />
        <PlaceContacts place={place} />
      </ScrollBody>
      {expanded && (
        <FullScreen title={place.name} onClose={() => setExpanded(false)} footer={<DatasetNote />}>
          <PlacesMap movable places={places} position={position} />
        </FullScreen>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { height: 240 } });
