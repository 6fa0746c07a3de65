import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';

import { useColors, useScheme } from '@/contexts/ThemeContext';
import { fonts, TOUCH_TARGET } from '@/theme';

import { BROWSER_TEXT_SCALE } from './browserTextScale';
import { Field, useInputStyles } from './Field';
import { MOST_TEXT_SCALE } from './textScale';

interface BrowserFieldProps {
  type: 'date' | 'time';
  label: string;
  /** Empty while the entry is incomplete. */
  value: string;
  max?: string;
  error?: string;
  onChange: (value: string) => void;
}

/** The browser's own input in the app's field. For the web build only. */
export function BrowserField({ label, error, onChange, ...rest }: BrowserFieldProps): ReactElement {
  const styles = useInputStyles();
  const [focused, setFocused] = useState(false);
  const invalid = error !== undefined;
  const themed = { color: useColors().text, colorScheme: useScheme() };
  return (
    <Field label={label} error={error}>
      <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
        <input
          aria-label={label}
          aria-invalid={invalid}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...bareInput, ...themed }}
          {...rest}
        />
      </View>
    </Field>
  );
}

const bareInput: CSSProperties = {
  width: '100%',
  minHeight: TOUCH_TARGET,
  padding: 0,
  border: 'none',
  outline: 'none',
  background: 'transparent',
  fontFamily: fonts.regular,
  fontSize: 16 * Math.min(BROWSER_TEXT_SCALE, MOST_TEXT_SCALE),
};
