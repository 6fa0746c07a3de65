import { useState, type ReactElement } from 'react';

import type { OpenSession } from '@/hooks/useSession';
import type { ResumePoint } from '@/rules/session/resume';

import { SessionOverview } from './SessionOverview';
import { SessionPlayer } from './SessionPlayer';

export function SessionView(open: OpenSession): ReactElement {
  // The items are fixed at Start, so a change to the plan cannot move them under the player.
  const [run, setRun] = useState<{ items: OpenSession['items']; from?: ResumePoint }>();
  return run ? (
    <SessionPlayer {...open} {...run} />
  ) : (
    <SessionOverview {...open} onStart={(from) => setRun({ items: open.items, from })} />
  );
}
