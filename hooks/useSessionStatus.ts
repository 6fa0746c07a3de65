import { useCallback } from 'react';

import { confirmByTouch } from '@/services/haptics';
import { secondsOfSession } from '@/services/routines';
import { setSessionStatus } from '@/stores/sessions';
import { useUserData } from '@/stores/userData';
import type { Day } from '@/types/plan';
import type { Session, SessionStatus } from '@/types/session';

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

/** The estimate is stored with the tick, so that a later edit of the plan changes no past week. */
export function useTick(): (session: Session, today: Day) => void {
  const changeStatus = useSessionStatus();
  return (session, today) =>
    void changeStatus(
      session.id,
      'done',
      secondsOfSession(useUserData.getState().data, session, today)
    );
}
