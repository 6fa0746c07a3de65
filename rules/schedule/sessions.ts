import { isDay, monthOf } from '@/rules/days';
import type { Day, Plan } from '@/types/plan';
import type { Session, SessionState } from '@/types/session';
import type { UserData } from '@/types/userData';

import { runsOn, versionOn } from './versions';

export type Schedule = Pick<UserData, 'plans' | 'history'>;

export function sessionIdOf(planId: string, day: Day): string {
  return `${planId}_${day}`;
}

/** The session that a plan asks for on a day, whatever has been stored since. */
export function plannedSession(plan: Plan, day: Day): Session | undefined {
  const version = versionOn(plan, day);
  if (!version || !runsOn(version, day)) return undefined;
  return {
    id: sessionIdOf(plan.id, day),
    planId: plan.id,
    date: day,
    status: 'pending',
    completedAt: null,
    name: version.name,
    time: version.reminderTime,
    itemCount: version.itemCount,
    durationSec: 0,
  };
}

/** A day's sessions by time. A stored one is always shown, in place of the planned one. */
export function sessionsOn(data: Schedule, day: Day): Session[] {
  const stored = data.history[monthOf(day)] ?? {};
  const planned = data.plans
    .flatMap((plan) => plannedSession(plan, day) ?? [])
    .filter((session) => !stored[session.id]);
  return Object.values(stored)
    .filter((session) => session.date === day)
    .concat(planned)
    .sort((a, b) => compare(a.time, b.time) || compare(a.name, b.name) || compare(a.id, b.id));
}

export function findSession(data: Schedule, id: string): Session | undefined {
  const day = id.slice(id.lastIndexOf('_') + 1);
  return isDay(day) ? sessionsOn(data, day).find((session) => session.id === id) : undefined;
}

export function sessionState(session: Session, today: Day): SessionState {
  return session.status === 'pending' && session.date < today ? 'missed' : session.status;
}

export function canMarkDone(session: Session, today: Day): boolean {
  return session.date <= today;
}

export function completedCount(data: Schedule, planId: string): number {
  return Object.values(data.history)
    .flatMap((month) => Object.values(month))
    .filter((session) => session.planId === planId && session.status === 'done').length;
}

function compare(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}
