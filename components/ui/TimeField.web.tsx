import type { ReactElement } from 'react';

import { BrowserField } from './BrowserField';
import type { TimeFieldProps } from './TimeField';

export function TimeField(props: TimeFieldProps): ReactElement {
  return <BrowserField type="time" {...props} />;
}
