import type { ReactElement } from 'react';
import PickerSelect from 'react-native-picker-select';

import { useScheme } from '@/contexts/ThemeContext';

import { useInputStyles } from './Field';
import { enlarged } from './textScale';

const WIDTH = { minWidth: 104 };

// With the library's own "box-only", iOS drops the tap under the New Architecture.
const LET_TAPS_THROUGH = { pointerEvents: 'none' } as const;

interface SelectProps<Value extends string> {
  label: string;
  options: { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The platform's picker. Values are strings, because a browser's select returns nothing else. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const { box, text } = useInputStyles();
  const input = enlarged([box, text, WIDTH]);
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <PickerSelect
      items={options}
      value={value}
      placeholder={{}}
      onValueChange={(next: Value) => next !== value && onChange(next)}
      darkTheme={useScheme() === 'dark'}
      useNativeAndroidPickerStyle={false}
      fixAndroidTouchableBug
      pickerProps={{ accessibilityLabel: label }}
      touchableWrapperProps={{ role: 'button', accessibilityLabel: `${label}, ${chosen}` }}
      style={{
        inputIOS: input,
        inputAndroid: input,
        inputWeb: input,
        inputIOSContainer: LET_TAPS_THROUGH,
      }}
    />
  );
}
