import { useState, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';

import { useInputStyles } from './Field';
import { enlarged, MOST_TEXT_SCALE } from './textScale';

interface InputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  invalid?: boolean;
}

export function Input({ label, invalid, style, ...rest }: InputProps): ReactElement {
  const styles = useInputStyles();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={useColors().hint}
      maxFontSizeMultiplier={MOST_TEXT_SCALE}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={enlarged([
        styles.box,
        styles.text,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ])}
      {...rest}
    />
  );
}
