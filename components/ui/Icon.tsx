import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useInks } from '@/contexts/ThemeContext';
import { fonts, type ColorName } from '@/theme';

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/**
 * Always decorative: the control or text beside it carries the label. The font loads with the
 * others, so this is one text where the library's component is three layers.
 */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'second',
}: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.icon, useInks()[color], { fontSize: size }]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
});

const styles = StyleSheet.create({ icon: { fontFamily: fonts.icons } });
