import type { ReactElement } from 'react';

import { BrowserField } from './BrowserField';
import type { DateFieldProps } from './DateField';

export function DateField(props: DateFieldProps): ReactElement {
  // Without a maximum the browser accepts six-digit years.
  return <BrowserField type="date" max="9999-12-31" {...props} />;
}
