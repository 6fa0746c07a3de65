import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { themedStyles, useColors } from '@/contexts/ThemeContext';
import { cardShadow, radius, space, type ColorName } from '@/theme';

interface CardProps extends ViewProps {
  outline?: ColorName;
}

export function Card({ outline, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.card, outline && { borderColor: colors[outline] }, style]} {...rest} />
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.lg,
    padding: space.lg,
    ...cardShadow,
  },
}));
