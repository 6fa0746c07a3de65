import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useInks } from '@/contexts/ThemeContext';
import { typography, type ColorName } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  centred?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centred,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const inks = useInks();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[styles[variant], inks[color], centred && styles.centred, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centred: { textAlign: 'center' } });
