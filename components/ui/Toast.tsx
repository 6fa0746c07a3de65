import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCurrentToast, useToast } from '@/contexts/ToastContext';
import { cardShadow, CONTENT_WIDTH, radius, space } from '@/theme';

import { Banner } from './Banner';

const CLEAR_OF_FOOTER = 84;

export function Toast(): ReactElement | null {
  const toast = useCurrentToast();
  const showToast = useToast();
  const { bottom } = useSafeAreaInsets();
  if (!toast) return null;

  const { text, tone = 'success', action } = toast;
  const act = (): void => {
    showToast(null);
    action?.onPress();
  };
  return (
    <View style={[styles.layer, { bottom: bottom + CLEAR_OF_FOOTER }]}>
      <View testID="toast" style={[styles.toast, !action && styles.passThrough]}>
        <Banner text={text} tone={tone} action={action && { label: action.label, onPress: act }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: { width: '100%', maxWidth: CONTENT_WIDTH, borderRadius: radius.md, ...cardShadow },
  passThrough: { pointerEvents: 'none' },
});
