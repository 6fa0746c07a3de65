import { useMemo } from 'react';

import { canMarkDone, findSession } from '@/rules/schedule/sessions';
import { itemsOfSession, practiceNow } from '@/services/routines';
import { useToday } from '@/stores/today';
import { useUserData } from '@/stores/userData';
import type { PlanItem } from '@/types/plan';
import type { Session } from '@/types/session';

export interface OpenSession {
  session: Session;
  items: PlanItem[];
  canFinish: boolean;
}

/** A plan's session, a day of the course, or a routine practised outside any plan. */
export function useSession(id: string): OpenSession | undefined {
  const data = useUserData((state) => state.data);
  const today = useToday();
  return useMemo(() => {
    const session = findSession(data, id) ?? practiceNow(id)?.session;
    if (!session) return undefined;
    const items = itemsOfSession(data, session, data.settings.conditions, today);
    return items && { session, items, canFinish: canMarkDone(session, today) };
  }, [data, id, today]);
}
