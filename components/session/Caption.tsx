import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useSetting } from '@/hooks/useSetting';
import type { Beat } from '@/rules/session/script';
import { space } from '@/theme';

const LONGEST_LARGE_CAPTION = 140;

interface CaptionProps {
  beat: Beat;
  paused: boolean;
  /** The caution box shows the same, so the words are only for a screen reader. */
  unseen: boolean;
  children?: ReactNode;
}

export function Caption({ beat, paused, unseen, children }: CaptionProps): ReactElement {
  const [voice] = useSetting('voice');
  // Phones get announcements. A browser has only a live region, which must not talk over the voice.
  const live = Platform.OS === 'web' && voice === 'off';
  const large = beat.phase !== 'hold' && beat.caption.length <= LONGEST_LARGE_CAPTION;
  return (
    <View style={unseen ? styles.unseen : styles.caption}>
      <AppText variant="subheading" color="accentText">
        {paused ? 'Paused' : beat.label}
      </AppText>
      <AppText aria-live={live ? 'polite' : 'off'} variant={large ? 'title' : 'body'}>
        {beat.caption}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: space.xs },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
