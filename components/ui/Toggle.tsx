import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SwitchFace } from './SwitchFace';
import { Tappable } from './Tappable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The platform's switch is under 44 points tall, so a larger target takes its presses. */
export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  return (
    <Tappable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <SwitchFace on={value} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ target: { justifyContent: 'center' } });
