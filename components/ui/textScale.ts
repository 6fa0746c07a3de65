import { StyleSheet, useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

import { BROWSER_TEXT_SCALE } from './browserTextScale';

export const MOST_TEXT_SCALE = 2;

/** How much larger than usual the user has asked text to be, from 1 to 2. */
export function useTextScale(): number {
  const scale = useWindowDimensions().fontScale * BROWSER_TEXT_SCALE;
  return Math.min(Math.max(scale, 1), MOST_TEXT_SCALE);
}

/** Does in a browser what a phone does to any text. */
export function enlarged(
  style: StyleProp<TextStyle>,
  most = MOST_TEXT_SCALE
): StyleProp<TextStyle> {
  const scale = Math.min(BROWSER_TEXT_SCALE, most);
  if (scale === 1) return style;
  const { fontSize = 16, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
