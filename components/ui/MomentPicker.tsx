import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useColors, useScheme } from '@/contexts/ThemeContext';
import { space, TOUCH_TARGET } from '@/theme';

import { AppText } from './AppText';
import { useInputStyles } from './Field';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface MomentPickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  /** The value in words. iOS writes its own. */
  text: string;
  invalid: boolean;
  onChange: (value: Date) => void;
}

/** iOS has a compact control that opens its own popover; Android has only a dialog. */
export function MomentPicker({
  mode,
  label,
  value,
  text,
  invalid,
  onChange,
}: MomentPickerProps): ReactElement {
  const input = useInputStyles();
  const colors = useColors();
  const scheme = useScheme();
  const picker = { mode, value, onValueChange: (_: unknown, picked: Date) => onChange(picked) };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        themeVariant={scheme}
        accentColor={colors.accent}
        style={styles.compact}
      />
    );
  }
  return (
    <Tappable
      label={label}
      aria-valuetext={text}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={[input.box, invalid && input.invalid, styles.opener]}
    >
      <AppText style={styles.text}>{text}</AppText>
      <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={20} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  compact: { alignSelf: 'flex-start', minHeight: TOUCH_TARGET },
  opener: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});
