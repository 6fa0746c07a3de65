import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { useUnhurried } from '@/components/ui/Later';
import { useIsTyping } from '@/contexts/typing';

/** Draws a tab that is not yet in front without hurry, so that the first switch only shows it. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const [wasInFront, setWasInFront] = useState(isFocused);
  if (isFocused && !wasInFront) setWasInFront(true);
  // Putting the drawn tabs on the page cannot yield, and would hold up a key.
  const isDrawnAhead = useUnhurried(!useIsTyping() && !wasInFront);
  return (
    <View style={[styles.scene, !isFocused && styles.behind]}>
      {(wasInFront || isDrawnAhead) && children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  // A browser only stacks the tabs, which would leave those behind within a keyboard's reach.
  behind: (Platform.OS === 'web' ? { visibility: 'hidden' } : {}) as ViewStyle,
});
