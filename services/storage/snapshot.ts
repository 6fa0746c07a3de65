import * as v from 'valibot';

import { CountSchema } from '@/rules/storedDataSchemas';
import type { UserData } from '@/types/userData';

import { seal } from './seal';

export const RootSchema = v.object({
  revision: CountSchema,
  parts: v.record(v.string(), CountSchema),
});

/** Names the revision of each part in use. Writing it is what commits a change. */
export type Root = v.InferOutput<typeof RootSchema>;

export type Write = [key: string, text: string];

/** What storage holds at one moment. */
export interface Snapshot {
  data: UserData;
  /** Null until the first change. */
  root: Root | null;
  /** The stored text of each part. */
  texts: Map<string, string>;
  /** Writes, in order, that set damage aside and restore copies. No change may precede them. */
  repairs: Write[];
  notice: string | null;
}

export function sealRoot(root: Root): string {
  return seal(JSON.stringify(root));
}
