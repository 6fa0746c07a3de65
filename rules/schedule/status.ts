import { dayOf, monthOf } from '@/rules/days';
import { isUnplanned } from '@/rules/routines/practice';
import type { Day } from '@/types/plan';
import type { Session, SessionStatus } from '@/types/session';
import type { UserData } from '@/types/userData';
import { FriendlyError } from '@/utils/errors';

import { canMarkDone, findSession, plannedSession } from './sessions';

export interface StatusChange {
  sessionId: string;
  status: SessionStatus;
  durationSec?: number;
  /** Practice outside a plan, which is not on the calendar until it is done. */
  unplanned?: Session;
}

/** Marks a session done or skipped, or undoes either. Repeating a change returns the same data. */
export function withSessionStatus(data: UserData, change: StatusChange, now: Date): UserData {
  const { sessionId, status } = change;
  const today = dayOf(now);
  const session = findSession(data, sessionId) ?? change.unplanned;
  if (!session) {
    throw new FriendlyError('Session not found', 'This session is no longer on your calendar.');
  }
  const isDone = status === 'done';
  const durationSec = isDone ? (wholeSeconds(change.durationSec) ?? session.durationSec) : 0;
  if (session.status === status && session.durationSec === durationSec) return data;
  if (isDone && !canMarkDone(session, today)) {
    throw new FriendlyError('Not yet', 'You can mark this session done once its day arrives.');
  }

  const completedAt = isDone ? (session.completedAt ?? now.toISOString()) : null;
  const month = monthOf(session.date);
  const sessions = { ...data.history[month] };
  const leavesNoRecord = isUnplanned(session)
    ? !isDone
    : status === 'pending' && returnsToPlan(data, session, today);
  if (leavesNoRecord) delete sessions[sessionId];
  else sessions[sessionId] = { ...session, status, completedAt, durationSec };

  const history = { ...data.history, [month]: sessions };
  if (Object.keys(sessions).length === 0) delete history[month];
  return { ...data, history };
}

/**
 * An undone session that is still to come follows its plan again. Any other keeps its record,
 * so that a slip of the thumb cannot remove or rename it.
 */
function returnsToPlan(data: UserData, session: Session, today: Day): boolean {
  if (session.date !== today) return session.date > today;
  return data.plans.some((plan) => plan.id === session.planId && plannedSession(plan, today));
}

function wholeSeconds(seconds: number | undefined): number | undefined {
  if (seconds === undefined || !Number.isFinite(seconds)) return undefined;
  return Math.max(0, Math.round(seconds));
}
