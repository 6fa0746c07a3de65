import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from './Chip';
import { Row } from './Row';

interface RadioChipsProps<Value extends string> {
  label: string;
  /** The text of each chip, by value, in order. */
  names: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

/** One of these is always chosen. For a choice that can be cleared, see ChipChoice. */
export function RadioChips<Value extends string>({
  label,
  names,
  value,
  onChange,
}: RadioChipsProps<Value>): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.chips}>
      {(Object.keys(names) as Value[]).map((choice) => (
        <Chip
          key={choice}
          role="radio"
          text={names[choice]}
          chosen={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { flexShrink: 1 } });
