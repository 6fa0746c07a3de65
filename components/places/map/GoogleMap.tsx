import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { useColors, useScheme } from '@/contexts/ThemeContext';
import { frame } from '@/rules/places/framing';
import { darkMapStyle, duration } from '@/theme';

import { MapButton } from './MapButton';
import type { MapProps } from './mapProps';

export function GoogleMap({
  places,
  position,
  movable,
  onOpen,
  onLoaded,
}: MapProps & { onLoaded: () => void }): ReactElement {
  const map = useRef<MapView>(null);
  const colors = useColors();
  const region = useMemo(
    () => frame(position ? [position, ...places] : places),
    [places, position]
  );
  useEffect(() => map.current?.animateToRegion(region, duration.slow), [region]);
  return (
    <>
      <MapView
        ref={map}
        testID="map"
        provider={PROVIDER_GOOGLE}
        initialRegion={region}
        customMapStyle={useScheme() === 'dark' ? darkMapStyle : []}
        scrollEnabled={movable}
        zoomEnabled={movable}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onMapLoaded={onLoaded}
        style={StyleSheet.absoluteFill}
      >
        {places.map((place) => (
          <Marker
            key={place.placeId}
            testID="place-marker"
            title={place.name}
            coordinate={{ latitude: place.lat, longitude: place.lng }}
            onCalloutPress={() => onOpen?.(place)}
          />
        ))}
        {position && (
          <Marker
            testID="user-marker"
            title="You"
            pinColor={colors.accent}
            coordinate={{ latitude: position.lat, longitude: position.lng }}
          />
        )}
      </MapView>
      {movable && (
        <MapButton
          icon="locate"
          label="Recentre"
          onPress={() => map.current?.animateToRegion(region, duration.slow)}
        />
      )}
    </>
  );
}
