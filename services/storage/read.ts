import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { damageNotice, EMPTY_USER_DATA, withPart } from '@/rules/storedData';
import { checksum } from '@/utils/checksum';

import { NewerDataError, readFailure } from './failures';
import {
  isNewerFormatKey,
  isUserKey,
  parsePartKey,
  partKeys,
  ROOT_KEYS,
  setAsideKey,
  type KeyPair,
} from './keys';
import { unseal } from './seal';
import { RootSchema, sealRoot, type Root, type Snapshot, type Write } from './snapshot';

type Stored = Map<string, string | null>;

interface Pair<Value> {
  good: { text: string; value: Value } | null;
  setAside: Write[];
  /** Keys that do not hold the good text. */
  wrong: string[];
}

function readPair<Value>(
  stored: Stored,
  keys: KeyPair,
  decode: (json: string) => Value
): Pair<Value> {
  const pair: Pair<Value> = { good: null, setAside: [], wrong: [] };
  for (const key of keys) {
    const text = stored.get(key) ?? null;
    if (text === null || text === pair.good?.text) continue;
    try {
      const value = decode(unseal(text));
      pair.good ??= { text, value };
    } catch {
      pair.setAside.push([setAsideKey(key, checksum(text)), text]);
    }
  }
  pair.wrong = keys.filter((key) => !pair.good || stored.get(key) !== pair.good.text);
  return pair;
}

/** With both roots gone, the newest revision of each part is the best there is. */
function rebuildRoot(stored: Stored): Root {
  const parts: Root['parts'] = {};
  for (const key of stored.keys()) {
    const found = parsePartKey(key);
    if (found) parts[found.part] = Math.max(found.revision, parts[found.part] ?? 0);
  }
  return { revision: Math.max(0, ...Object.values(parts)), parts };
}

function toSnapshot(stored: Stored): Snapshot {
  let data = EMPTY_USER_DATA;
  const texts = new Map<string, string>();
  if (stored.size === 0) return { data, root: null, texts, repairs: [], notice: null };

  const roots = readPair(stored, ROOT_KEYS, (json) => v.parse(RootSchema, JSON.parse(json)));
  const listed = roots.good?.value ?? rebuildRoot(stored);
  const root: Root = { revision: listed.revision, parts: {} };
  const repairs = [...roots.setAside];
  const lost: string[] = [];
  // A spare root that only lags behind is the trace of a stop, not of damage.
  let damaged = roots.setAside.length > 0 || roots.wrong.includes(ROOT_KEYS[0]);

  for (const [part, revision] of Object.entries(listed.parts)) {
    const { good, setAside, wrong } = readPair(stored, partKeys(part, revision), (json) =>
      withPart(data, part, json)
    );
    damaged ||= wrong.length > 0;
    repairs.push(...setAside);
    if (!good) {
      lost.push(part);
      continue;
    }
    data = good.value;
    root.parts[part] = revision;
    texts.set(part, good.text);
    repairs.push(...wrong.map((key): Write => [key, good.text]));
  }

  const rootText = sealRoot(root);
  for (const key of ROOT_KEYS) if (stored.get(key) !== rootText) repairs.push([key, rootText]);
  return { data, root, texts, repairs, notice: damaged ? damageNotice(lost) : null };
}

async function readStored(wanted: (key: string) => boolean): Promise<Stored> {
  try {
    const keys = await AsyncStorage.getAllKeys();
    if (keys.some(isNewerFormatKey)) throw new NewerDataError();
    const chosen = keys.filter(wanted);
    return new Map(chosen.length > 0 ? await AsyncStorage.multiGet(chosen) : []);
  } catch (error) {
    throw error instanceof NewerDataError ? error : readFailure(error);
  }
}

async function isCurrent({ root, repairs }: Snapshot): Promise<boolean> {
  if (!root || repairs.length > 0) return false;
  const stored = await readStored((key) => ROOT_KEYS.includes(key));
  const rootText = sealRoot(root);
  return ROOT_KEYS.every((key) => stored.get(key) === rootText);
}

/** Reads user data and writes nothing. Returns `known` itself if storage still matches it. */
export async function readSnapshot(known: Snapshot | null): Promise<Snapshot> {
  if (known && (await isCurrent(known))) return known;
  return toSnapshot(await readStored(isUserKey));
}
