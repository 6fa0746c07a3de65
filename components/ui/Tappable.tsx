import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '@/theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The web's Pressable answers Space only on a button, and Enter on all but a link. */
function missingKey(role: TappableProps['role'], onPress: () => void): object | false {
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== (role === 'link' ? 'Enter' : ' ') || event.repeat) return;
    event.preventDefault();
    onPress();
  };
  return Platform.OS === 'web' && role !== 'button' && { onKeyDown };
}

/** The base of everything that can be pressed: a role, a label, 44 points and press feedback. */
export function Tappable({
  label,
  role = 'button',
  disabled,
  onPress,
  style,
  ...rest
}: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...(!disabled && missingKey(role, onPress))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
