import { withSessionStatus } from '@/rules/schedule/status';
import type { SessionStatus } from '@/types/session';

import { changeUserData } from './userData';

/** `'pending'` undoes Done or Skip. Rejects with a `FriendlyError` for Done on a future day. */
export function setSessionStatus(
  sessionId: string,
  status: SessionStatus,
  durationSec?: number
): Promise<void> {
  return changeUserData((data) =>
    withSessionStatus(data, { sessionId, status, durationSec }, new Date())
  );
}
