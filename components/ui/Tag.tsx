import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useToneStyles } from '@/contexts/ThemeContext';
import { space, tones, type Tone } from '@/theme';

import { AppText } from './AppText';

interface TagProps {
  text: string;
  tone?: Tone;
  /** Gives way to the tag beside it. */
  mayShrink?: boolean;
}

/** A pill that states a fact. For one that can be pressed, see Chip. */
export const Tag = memo(function Tag({ text, tone = 'accent', mayShrink }: TagProps): ReactElement {
  return (
    <AppText
      variant="tag"
      numberOfLines={1}
      color={tones[tone].ink}
      style={[styles.tag, useToneStyles()[tone], mayShrink && styles.shrink]}
    >
      {text}
    </AppText>
  );
});

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: 11,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: 1,
  },
  shrink: { flexShrink: 1 },
});
