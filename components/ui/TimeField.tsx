import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { Field } from './Field';
import { MomentPicker } from './MomentPicker';

// Not today, when a daylight-saving change may skip the chosen hour.
const ORDINARY_DAY = '2025-01-15';

export interface TimeFieldProps {
  label: string;
  /** `HH:mm` */
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

export function TimeField({ label, value, error, onChange }: TimeFieldProps): ReactElement {
  return (
    <Field label={label} error={error}>
      <MomentPicker
        mode="time"
        label={label}
        value={new Date(`${ORDINARY_DAY}T${value}:00`)}
        text={value}
        invalid={error !== undefined}
        onChange={(picked) => onChange(format(picked, 'HH:mm'))}
      />
    </Field>
  );
}
