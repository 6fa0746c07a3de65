import { useCallback } from 'react';

import { confirmByTouch } from '@/services/haptics';
import { setSessionStatus } from '@/stores/sessions';
import type { SessionStatus } from '@/types/session';

import { useAttempt } from './useAttempt';

type ChangeStatus = (id: string, status: SessionStatus, durationSec?: number) => Promise<boolean>;

/** Changes a session's status, and says whether that was stored. */
export function useSessionStatus(): ChangeStatus {
  const attempt = useAttempt();
  return useCallback(
    async (id, status, durationSec) => {
      const stored = await attempt(setSessionStatus(id, status, durationSec));
      if (stored && status === 'done') confirmByTouch();
      return stored;
    },
    [attempt]
  );
}
