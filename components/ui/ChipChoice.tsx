import type { ReactElement } from 'react';

import { Chip } from './Chip';

interface ChipChoiceProps<Value extends string> {
  values: readonly Value[];
  names: Record<Value, string>;
  chosen: Value | null;
  /** Pressing the chosen chip again gives null. */
  onChange: (value: Value | null) => void;
}

export function ChipChoice<Value extends string>({
  values,
  names,
  chosen,
  onChange,
}: ChipChoiceProps<Value>): ReactElement[] {
  return values.map((value) => (
    <Chip
      key={value}
      text={names[value]}
      chosen={value === chosen}
      onPress={() => onChange(value === chosen ? null : value)}
    />
  ));
}
