import { withSessionStatus } from '@/rules/schedule/status';
import { practiceNow } from '@/services/routines';
import type { SessionStatus } from '@/types/session';

import { changeUserData } from './userData';

/** `'pending'` undoes Done or Skip. Rejects with a `FriendlyError` for Done on a future day. */
export function setSessionStatus(
  sessionId: string,
  status: SessionStatus,
  durationSec?: number
): Promise<void> {
  const unplanned = practiceNow(sessionId)?.session;
  return changeUserData((data) =>
    withSessionStatus(data, { sessionId, status, durationSec, unplanned }, new Date())
  );
}
