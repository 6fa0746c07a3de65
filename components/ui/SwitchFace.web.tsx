import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/contexts/ThemeContext';
import { radius } from '@/theme';

/** Drawn, because the web's Switch holds an input that would be a second keyboard stop. */
export function SwitchFace({ on }: { on: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 50,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: radius.pill,
    backgroundColor: colors.hint,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.onFill },
}));
