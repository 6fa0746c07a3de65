import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { themedStyles } from '@/contexts/ThemeContext';
import { useMapStatus } from '@/hooks/useMapStatus';
import { radius, space } from '@/theme';

import { GoogleMap } from './GoogleMap';
import { MapButton } from './MapButton';
import type { MapProps } from './mapProps';
import { MapSketch } from './MapSketch';

/** Fills its parent with the map or, when that cannot be drawn, with a sketch. */
export function PlacesMap({
  onExpand,
  ...map
}: MapProps & { onExpand?: () => void }): ReactElement {
  const styles = useStyles();
  const { problem, onLoaded, retry } = useMapStatus();
  if (!problem) {
    return (
      <View style={styles.frame}>
        <GoogleMap {...map} onLoaded={onLoaded} />
        {onExpand && <MapButton icon="expand-outline" label="Full screen map" onPress={onExpand} />}
      </View>
    );
  }
  return (
    <View style={[styles.frame, styles.panel]}>
      <Row wrap>
        <AppText variant="label" style={styles.grow}>
          Map unavailable
        </AppText>
        {problem === 'offline' && (
          <AppText variant="caption" color="second">
            It loads once you are online
          </AppText>
        )}
        {problem === 'late' && <Button variant="plain" title="Retry" onPress={retry} />}
      </Row>
      <View style={styles.grow}>
        <MapSketch places={map.places} position={map.position} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radius.lg, backgroundColor: colors.card },
  panel: { padding: space.md, borderWidth: 2, borderColor: colors.accent },
  grow: { flex: 1 },
}));
