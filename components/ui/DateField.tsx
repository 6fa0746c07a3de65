import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { Field } from './Field';
import { MomentPicker } from './MomentPicker';

export interface DateFieldProps {
  label: string;
  /** A local day, `YYYY-MM-DD`. */
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

export function DateField({ label, value, error, onChange }: DateFieldProps): ReactElement {
  // With a time and no zone the text is read as local, and noon exists on every day.
  const noon = new Date(`${value}T12:00:00`);
  return (
    <Field label={label} error={error}>
      <MomentPicker
        mode="date"
        label={label}
        value={noon}
        text={format(noon, 'd MMM yyyy')}
        invalid={error !== undefined}
        onChange={(picked) => onChange(format(picked, 'yyyy-MM-dd'))}
      />
    </Field>
  );
}
