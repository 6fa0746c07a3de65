import * as v from 'valibot';

import type { UserData } from '@/types/userData';

import { DEFAULT_SETTINGS } from './settings';
import { packMonth, unpackMonthOnUse } from './storedDataMonth';
import {
  FavouritesSchema,
  NewsItemsSchema,
  PlansSchema,
  SettingsSchema,
} from './storedDataSchemas';

export const EMPTY_USER_DATA: UserData = {
  plans: [],
  history: {},
  favourites: [],
  savedStories: [],
  settings: DEFAULT_SETTINGS,
};

// User data is stored in parts: one for each field here, and one for each month of history.
const FIELD_SCHEMAS = {
  plans: PlansSchema,
  favourites: FavouritesSchema,
  savedStories: NewsItemsSchema,
  settings: SettingsSchema,
} satisfies Record<Exclude<keyof UserData, 'history'>, v.GenericSchema>;
type Field = keyof typeof FIELD_SCHEMAS;

const isField = (part: string): part is Field => part in FIELD_SCHEMAS;

export function partNames(data: UserData): string[] {
  return [...Object.keys(FIELD_SCHEMAS), ...Object.keys(data.history)];
}

/** The JSON of each part that `after` does not share with `before`. Throws if one is invalid. */
export function encodeChangedParts(before: UserData, after: UserData): Map<string, string> {
  const changed = new Map<string, string>();
  for (const field of Object.keys(FIELD_SCHEMAS).filter(isField)) {
    if (after[field] === before[field]) continue;
    changed.set(field, JSON.stringify(v.parse(FIELD_SCHEMAS[field], after[field])));
  }
  for (const [month, sessions] of Object.entries(after.history)) {
    const stored = before.history[month];
    if (sessions !== stored) changed.set(month, packMonth(month, sessions, stored));
  }
  return changed;
}

/** `data` with one stored part read into it. Throws if a field is invalid; a month is read on use. */
export function withPart(data: UserData, part: string, json: string): UserData {
  if (isField(part)) return { ...data, [part]: v.parse(FIELD_SCHEMAS[part], JSON.parse(json)) };
  return { ...data, history: { ...data.history, [part]: unpackMonthOnUse(part, json) } };
}

/** What to tell the user after damage, given the parts that had no good copy. */
export function damageNotice(lostParts: string[]): string {
  if (lostParts.length === 0) {
    return 'Some saved data was damaged. It has been set aside and the last good copy is in use.';
  }
  const lost = new Set(
    lostParts.map((part) =>
      isField(part) ? part.replace('savedStories', 'saved stories') : 'practice history'
    )
  );
  return `Some saved data was damaged and could not be recovered (${[...lost].join(', ')}). The rest is safe.`;
}
