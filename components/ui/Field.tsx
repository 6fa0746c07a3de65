import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type TextStyle, type ViewProps } from 'react-native';

import { themedStyles } from '@/contexts/ThemeContext';
import { fonts, radius, space } from '@/theme';

import { AppText } from './AppText';

interface FieldProps extends ViewProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above and its error below. */
export function Field({ label, error, children, style, ...rest }: FieldProps): ReactElement {
  return (
    <View style={[styles.field, style]} {...rest}>
      <AppText variant="label">{label}</AppText>
      {children}
      <FieldError text={error} />
    </View>
  );
}

export function FieldError({ text, style }: { text?: string; style?: TextStyle }): ReactNode {
  return (
    text !== undefined && (
      <AppText role="alert" variant="small" color="errorText" style={style}>
        {text}
      </AppText>
    )
  );
}

/** The box that every kind of input shares. */
export const useInputStyles = themedStyles((colors) => ({
  box: {
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  text: { fontFamily: fonts.regular, fontSize: 16, color: colors.text },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
}));

const styles = StyleSheet.create({ field: { gap: space.xs } });
