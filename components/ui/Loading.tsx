import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';
import { space } from '@/theme';

import { AppText } from './AppText';

export function Loading({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.box}>
      {/* In a tab that is drawn ahead it would spin unseen for as long as the app is open. */}
      <ActivityIndicator animating={useIsFocused()} aria-label={text} color={useColors().accent} />
      <AppText color="second">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', gap: space.sm, padding: space.xxl },
});
