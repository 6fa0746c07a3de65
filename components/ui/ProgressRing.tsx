import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { themedStyles } from '@/contexts/ThemeContext';
import { radius } from '@/theme';

export const RING_SIZE = 188;

/** Filled clockwise from the top, for a share from 0 to 1. */
export function ProgressRing({ share }: { share: number }): ReactElement {
  const styles = useStyles();
  // Each side is a window on the right, into which half a ring turns from the left.
  const side = (start: number): ReactElement => (
    <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${start}deg` }] }]}>
      <View style={[styles.half, styles.window]}>
        <View
          style={[
            styles.rotor,
            { transform: [{ rotate: `${Math.min(Math.max(360 * share - start, 0), 180)}deg` }] },
          ]}
        >
          <View style={styles.half}>
            <View style={[styles.ring, styles.filled]} />
          </View>
        </View>
      </View>
    </View>
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={styles.ring} />
      {side(0)}
      {side(180)}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 12,
    borderRadius: radius.pill,
    borderColor: colors.line,
  },
  filled: { borderColor: colors.accentText },
  half: { width: RING_SIZE / 2, height: RING_SIZE, overflow: 'hidden' },
  window: { marginLeft: RING_SIZE / 2 },
  rotor: { width: RING_SIZE, height: RING_SIZE, marginLeft: -RING_SIZE / 2 },
}));
