/* eslint-disable @typescript-eslint/no-require-imports */
import type { ReactElement } from 'react';

import type { PlanEditorScreenProps } from './PlanEditorScreen';

// The web build runs every route module at start. These screens bring in the gesture and
// animation libraries, so they are required on first use. Unlike `import()`, that works offline.

export function DeferredPlanList(): ReactElement {
  const screens: typeof import('./PlanListScreen') = require('./PlanListScreen');
  return <screens.PlanListScreen />;
}

export function DeferredPlanEditor(props: PlanEditorScreenProps): ReactElement {
  const screens: typeof import('./PlanEditorScreen') = require('./PlanEditorScreen');
  return <screens.PlanEditorScreen {...props} />;
}
