import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useInks } from '@/contexts/ThemeContext';
import { typography, type ColorName } from '@/theme';

import { enlarged, MOST_TEXT_SCALE } from './textScale';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centred?: boolean;
}

// As on the platforms, large type grows less, or its words would break in the middle.
const MOST_SCALES: Partial<Record<keyof typeof typography, number>> = { display: 1.3, title: 1.5 };

export function AppText({
  variant = 'body',
  color = 'text',
  centred,
  maxFontSizeMultiplier = MOST_SCALES[variant] ?? MOST_TEXT_SCALE,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const inks = useInks();
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={enlarged(
        [styles[variant], inks[color], centred && styles.centred, style],
        maxFontSizeMultiplier ?? undefined
      )}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centred: { textAlign: 'center' } });
