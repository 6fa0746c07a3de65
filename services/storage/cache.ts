import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { CACHE_PREFIX } from './keys';

/** A cache can always be fetched again, so its failures count as a miss. */
async function attempt<Result>(action: () => Promise<Result>): Promise<Result | null> {
  try {
    return await action();
  } catch {
    return null;
  }
}

/** The cached value, or null if it is missing, unreadable or does not fit the schema. */
export function readCache<Value>(
  name: string,
  schema: v.GenericSchema<unknown, Value>
): Promise<Value | null> {
  return attempt(async () => {
    const json = await AsyncStorage.getItem(CACHE_PREFIX + name);
    return json === null ? null : v.parse(schema, JSON.parse(json));
  });
}

export async function writeCache(name: string, value: unknown): Promise<void> {
  await attempt(() => AsyncStorage.setItem(CACHE_PREFIX + name, JSON.stringify(value)));
}

export async function removeCache(name: string): Promise<void> {
  await attempt(() => AsyncStorage.removeItem(CACHE_PREFIX + name));
}

export async function removeAllCaches(): Promise<void> {
  await attempt(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(CACHE_PREFIX));
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  });
}
