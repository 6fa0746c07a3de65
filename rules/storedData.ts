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

/** Of storage and of backup files. */
export const FORMAT_VERSION = 1;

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

export const FIELDS = Object.keys(FIELD_SCHEMAS) as Field[];

const isField = (part: string): part is Field => FIELDS.some((field) => field === part);

const valueOf = (data: UserData, part: string): unknown =>
  isField(part) ? data[part] : data.history[part];

export function partNames(data: UserData): string[] {
  return [...FIELDS, ...Object.keys(data.history)];
}

/** A part's JSON. Throws if it is invalid; sessions that are also in `checked` count as valid. */
export function encodePart(data: UserData, part: string, checked?: UserData): string {
  return isField(part)
    ? JSON.stringify(v.parse(FIELD_SCHEMAS[part], data[part]))
    : packMonth(part, data.history[part], checked?.history[part]);
}

/** The JSON of each part that `after` does not share with `before`. Throws if one is invalid. */
export function encodeChangedParts(before: UserData, after: UserData): Map<string, string> {
  const changed = partNames(after).filter((part) => valueOf(after, part) !== valueOf(before, part));
  return new Map(changed.map((part) => [part, encodePart(after, part, before)]));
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
