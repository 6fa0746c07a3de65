import AsyncStorage from '@react-native-async-storage/async-storage';

import { encodeChangedParts, partNames } from '@/rules/storedData';
import type { UserData } from '@/types/userData';

import { removeAllCaches } from './cache';
import { invalidChange, writeFailure } from './failures';
import { parsePartKey, partKeys, ROOT_KEYS } from './keys';
import { seal } from './seal';
import { sealRoot, type Root, type Snapshot, type Write } from './snapshot';

const EMPTY_ROOT: Root = { revision: 0, parts: {} };

async function writeInOrder(writes: Write[]): Promise<void> {
  for (const [key, text] of writes) {
    try {
      await AsyncStorage.setItem(key, text);
    } catch {
      // Platforms word a full disk differently, so every failure gets this second try.
      await removeAllCaches();
      await AsyncStorage.setItem(key, text).catch((error: unknown) => {
        throw writeFailure(error);
      });
    }
  }
}

/** Removes the parts that `root` does not name. Safe only while both stored roots equal it. */
async function sweep(root: Root): Promise<void> {
  try {
    const unused = (await AsyncStorage.getAllKeys()).filter((key) => {
      const found = parsePartKey(key);
      return found && root.parts[found.part] !== found.revision;
    });
    if (unused.length > 0) await AsyncStorage.multiRemove(unused);
  } catch {
    // Leftovers are never read, and the next sweep takes them.
  }
}

/** Sets damage aside, restores missing copies and clears what a stop left behind. */
export async function repair(snapshot: Snapshot): Promise<Snapshot> {
  await writeInOrder(snapshot.repairs);
  if (snapshot.root) await sweep(snapshot.root);
  return { ...snapshot, repairs: [], notice: null };
}

function sealChangedParts({ data, texts }: Snapshot, next: UserData): Map<string, string> {
  try {
    const sealed = [...encodeChangedParts(data, next)].map(
      ([part, json]) => [part, seal(json)] as const
    );
    return new Map(sealed.filter(([part, text]) => text !== texts.get(part)));
  } catch (error) {
    throw invalidChange(error);
  }
}

/**
 * Stores `data` whole or not at all: changed parts go under new keys, and
 * nothing refers to them until the main root is written.
 */
export async function commit(snapshot: Snapshot, data: UserData): Promise<Snapshot> {
  const changed = sealChangedParts(snapshot, data);
  const names = new Set(partNames(data));
  const kept = [...snapshot.texts].filter(([part]) => names.has(part));
  if (changed.size === 0 && kept.length === snapshot.texts.size) return snapshot;

  if (snapshot.repairs.length > 0) await repair(snapshot);
  // Parts with no root at all must mean damage, never an unfinished first change.
  if (!snapshot.root) await writeInOrder(ROOT_KEYS.map((key) => [key, sealRoot(EMPTY_ROOT)]));

  const before = snapshot.root ?? EMPTY_ROOT;
  const texts = new Map([...kept, ...changed]);
  const root: Root = { revision: before.revision + 1, parts: {} };
  for (const part of texts.keys()) {
    root.parts[part] = changed.has(part) ? root.revision : before.parts[part];
  }

  try {
    for (const [part, text] of changed) {
      await writeInOrder(partKeys(part, root.revision).map((key) => [key, text]));
    }
  } catch (error) {
    await sweep(before);
    throw error;
  }

  const [mainRoot, spareRoot] = ROOT_KEYS;
  await writeInOrder([[mainRoot, sealRoot(root)]]);
  try {
    await writeInOrder([[spareRoot, sealRoot(root)]]);
    await sweep(root);
  } catch {
    // The change is saved. The next read finds the spare root behind and repairs it.
  }
  return { data, root, texts, repairs: [], notice: null };
}
