import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';
import { space, tones, type Tone } from '@/theme';

import { AppText } from './AppText';

interface TagProps {
  text: string;
  tone?: Tone;
}

/** A pill that states a fact. For one that can be pressed, see Chip. */
export function Tag({ text, tone = 'accent' }: TagProps): ReactElement {
  const colors = useColors();
  const { ground, outline, ink } = tones[tone];
  return (
    <AppText
      variant="tag"
      numberOfLines={1}
      color={ink}
      style={[styles.tag, { backgroundColor: colors[ground], borderColor: colors[outline] }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: 11,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: 1,
  },
});
