import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  color = 'text',
  size = 24,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Tappable style={[styles.button, style]} {...rest}>
      <Icon name={icon} size={size} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
