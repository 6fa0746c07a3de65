import * as v from 'valibot';

import type { Session } from '@/types/session';

import {
  ClockTimeSchema,
  CountSchema,
  IdSchema,
  SecondsSchema,
  SessionSchema,
} from './storedDataSchemas';

export type MonthSessions = Record<string, Session>;

/** Stored by position, so the order is part of the format. */
const STATUSES = ['pending', 'done', 'skipped'] as const;

const RowSchema = v.tuple([
  v.pipe(CountSchema, v.minValue(1), v.maxValue(31)),
  v.pipe(CountSchema, v.maxValue(STATUSES.length - 1)),
  v.nullable(v.union([v.number(), v.string()])),
  SecondsSchema,
]);
const GroupSchema = v.tuple([
  IdSchema,
  v.string(),
  ClockTimeSchema,
  CountSchema,
  v.array(RowSchema),
]);
const PackedMonthSchema = v.array(GroupSchema);

/** Milliseconds from the session's day, unless that would change how the instant is spelt. */
function packInstant(instant: string | null, date: string): number | string | null {
  if (instant === null) return null;
  const offset = Date.parse(instant) - Date.parse(date);
  return Number.isFinite(offset) && unpackInstant(offset, date) === instant ? offset : instant;
}

function unpackInstant(packed: number | string | null, date: string): string | null {
  return typeof packed === 'number' ? new Date(Date.parse(date) + packed).toISOString() : packed;
}

/**
 * Sessions that share a plan, name, time and item count become one group of short rows,
 * which keeps years of history inside Android's 6 MB. Throws on an invalid session,
 * and takes those that are also in `checked` as valid.
 */
export function packMonth(
  month: string,
  sessions: MonthSessions,
  checked: MonthSessions = {}
): string {
  if (!/^\d{4}-\d{2}$/.test(month)) throw new Error(`${month} is not a month`);
  const groups = new Map<string, v.InferOutput<typeof GroupSchema>>();
  for (const [key, session] of Object.entries(sessions)) {
    const { id, planId, date, status, completedAt, name, time, itemCount, durationSec } =
      session === checked[key] ? session : v.parse(SessionSchema, session);
    if (key !== id || !date.startsWith(month)) throw new Error(`Session ${id} is misfiled`);
    const shared = JSON.stringify([planId, name, time, itemCount]);
    const group = groups.get(shared) ?? [planId, name, time, itemCount, []];
    groups.set(shared, group);
    group[4].push([
      Number(date.slice(8)),
      STATUSES.indexOf(status),
      packInstant(completedAt, date),
      durationSec,
    ]);
  }
  return JSON.stringify([...groups.values()]);
}

export function unpackMonth(month: string, json: string): MonthSessions {
  const sessions: MonthSessions = {};
  const groups = v.parse(PackedMonthSchema, JSON.parse(json));
  for (const [planId, name, time, itemCount, rows] of groups) {
    for (const [day, status, completed, durationSec] of rows) {
      const date = `${month}-${String(day).padStart(2, '0')}`;
      const id = `${planId}_${date}`;
      sessions[id] = {
        id,
        planId,
        date,
        status: STATUSES[status],
        completedAt: unpackInstant(completed, date),
        name,
        time,
        itemCount,
        durationSec,
      };
    }
  }
  return sessions;
}

/**
 * A month that is unpacked when first looked into. A proxy and not a getter on the
 * history, so that `{ ...history }` unpacks nothing.
 */
export function unpackMonthOnUse(month: string, json: string): MonthSessions {
  const sessions: MonthSessions = {};
  let unpacked = false;
  const filled = (): MonthSessions => {
    if (!unpacked) Object.assign(sessions, unpackMonth(month, json));
    unpacked = true;
    return sessions;
  };
  return new Proxy(sessions, {
    get: (_, key) => Reflect.get(filled(), key),
    has: (_, key) => Reflect.has(filled(), key),
    ownKeys: () => Reflect.ownKeys(filled()),
    getOwnPropertyDescriptor: (_, key) => Reflect.getOwnPropertyDescriptor(filled(), key),
    preventExtensions: () => Reflect.preventExtensions(filled()),
  });
}
