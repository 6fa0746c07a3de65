import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/contexts/ThemeContext';
import { radius, space } from '@/theme';

interface SessionProgressProps {
  current: number;
  count: number;
}

/** A mark for each pose. The header says the same in words. */
export function SessionProgress({ current, count }: SessionProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.mark, index <= current && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', gap: 3, paddingHorizontal: space.lg },
  mark: { flex: 1, height: 5, borderRadius: radius.pill, backgroundColor: colors.line },
  reached: { backgroundColor: colors.accentText },
}));
