import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Tappable } from '@/components/ui/Tappable';
import { useSetting } from '@/hooks/useSetting';
import { formatDistance } from '@/rules/places/format';
import { space } from '@/theme';
import type { Place } from '@/types/place';

import { PlaceFacts } from './PlaceFacts';

export const openPlace = ({ placeId }: Place): void =>
  router.navigate({ pathname: '/place/[id]', params: { id: placeId } });

export function PlaceRow({ place }: { place: Place }): ReactElement {
  const [unit] = useSetting('unit');
  const distance = formatDistance(place.distanceM, unit);
  return (
    <Tappable
      testID="place-row"
      label={`${place.name}, ${distance}`}
      onPress={() => openPlace(place)}
    >
      <Card style={styles.card}>
        <AppText variant="subheading">{place.name}</AppText>
        <PlaceFacts place={place} distance={distance} />
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs } });
