import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/contexts/ThemeContext';
import { radius, space } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface ChipProps {
  text: string;
  label?: string;
  icon?: IconName;
  chosen: boolean;
  /** A `button` chip opens further choices, and is filled while any of them is made. */
  role?: 'checkbox' | 'radio' | 'button';
  onPress: () => void;
}

export function Chip({
  text,
  label = text,
  icon,
  chosen,
  role = 'checkbox',
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const ink = chosen ? 'onFill' : 'onTint';
  return (
    <Tappable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, chosen && styles.chosen]}>
        {icon && <Icon name={icon} size={15} color={ink} />}
        <AppText variant="tag" color={ink} style={styles.text}>
          {text}
        </AppText>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 34,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.tint,
  },
  chosen: { backgroundColor: colors.fill, borderColor: colors.fill },
  text: { fontSize: 13, flexShrink: 1 },
}));
