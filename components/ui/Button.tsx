import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { themedStyles } from '@/contexts/ThemeContext';
import { radius, space } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface ButtonProps {
  title: string;
  /** For a screen reader, where the title alone is ambiguous. */
  label?: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'plain' | 'destructive';
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  label = title,
  variant = 'filled',
  icon,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const ink = variant === 'filled' || variant === 'destructive' ? 'onFill' : 'accentText';
  return (
    <Tappable label={label} style={[styles.button, styles[variant], style]} {...rest}>
      {icon && <Icon name={icon} size={20} color={ink} />}
      <AppText variant="strong" color={ink} centred style={styles.title}>
        {title}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  title: { flexShrink: 1 },
  filled: { backgroundColor: colors.fill },
  destructive: { backgroundColor: colors.errorFill },
  outlined: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.card },
  plain: { minHeight: 44, paddingHorizontal: space.sm },
}));
