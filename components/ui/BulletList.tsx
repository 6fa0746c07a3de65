import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';

export function BulletList({ lines }: { lines: readonly string[] }): ReactElement {
  return (
    <View role="list" style={styles.list}>
      {lines.map((line) => (
        <View key={line} role="listitem" style={styles.line}>
          <AppText aria-hidden color="accentText">
            •
          </AppText>
          <AppText style={styles.words}>{line}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
