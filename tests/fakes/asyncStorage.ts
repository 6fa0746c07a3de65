// A stateful AsyncStorage. The state lives on globalThis, so it outlasts
// jest.resetModules the way a disk outlasts a restart.

interface Disk {
  items: Map<string, string>;
  written: string[];
  capacity: number;
  readsFail: boolean;
  writeFails: (key: string) => boolean;
  writesUntilStop: number;
}

const noFaults = () => ({
  capacity: Infinity,
  readsFail: false,
  writeFails: () => false,
  writesUntilStop: Infinity,
});

const host = globalThis as { fakeAsyncStorageDisk?: Disk };
const disk: Disk = (host.fakeAsyncStorageDisk ??= { items: new Map(), written: [], ...noFaults() });

const usedSpace = () =>
  [...disk.items].reduce((total, [key, value]) => total + key.length + value.length, 0);

function beforeRead() {
  if (disk.writesUntilStop <= 0) throw new Error('The app has stopped');
  if (disk.readsFail) throw new Error('Failed to read storage');
}

function beforeWrite(key: string) {
  disk.writesUntilStop -= 1;
  if (disk.writesUntilStop <= 0) throw new Error('The app has stopped');
  if (disk.writeFails(key)) throw new Error('Failed to write value');
}

const AsyncStorage = {
  async getItem(key: string) {
    beforeRead();
    return disk.items.get(key) ?? null;
  },
  async getAllKeys() {
    beforeRead();
    return [...disk.items.keys()];
  },
  async multiGet(keys: readonly string[]) {
    beforeRead();
    return keys.map((key) => [key, disk.items.get(key) ?? null]);
  },
  async setItem(key: string, value: string) {
    beforeWrite(key);
    const growth = value.length - (disk.items.get(key)?.length ?? -key.length);
    if (growth > 0 && usedSpace() + growth > disk.capacity) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
    disk.items.set(key, value);
    disk.written.push(key);
  },
  async removeItem(key: string) {
    beforeWrite(key);
    disk.items.delete(key);
  },
  // Key by key, as on the web, so a stop can fall in the middle.
  async multiRemove(keys: readonly string[]) {
    for (const key of keys) await AsyncStorage.removeItem(key);
  },
};

export const fakeStorage = {
  /** Empties storage and ends every fault. */
  reset(contents: Record<string, string> = {}) {
    Object.assign(disk, { items: new Map(Object.entries(contents)), written: [], ...noFaults() });
  },
  /** Ends every fault and keeps the contents. */
  recover() {
    Object.assign(disk, noFaults());
  },
  contents: () => Object.fromEntries(disk.items),
  /** The keys set since the last reset, in order. */
  writtenKeys: () => [...disk.written],
  usedSpace,
  failReads() {
    disk.readsFail = true;
  },
  failWrites(when: (key: string) => boolean = () => true) {
    disk.writeFails = when;
  },
  /** Leaves room for only `spare` more characters. */
  fillUp(spare = 0) {
    disk.capacity = usedSpace() + spare;
  },
  /** The nth write or removal from now, counted from 1, and every call after it, fails. */
  stopAtWrite(nth: number) {
    disk.writesUntilStop = nth;
  },
  hasStopped: () => disk.writesUntilStop <= 0,
  /** Cuts a value in half, or replaces it; null removes the key. */
  damage(key: string, replacement?: string | null) {
    const value = disk.items.get(key);
    if (value === undefined) throw new Error(`Nothing is stored under ${key}`);
    if (replacement === null) disk.items.delete(key);
    else disk.items.set(key, replacement ?? value.slice(0, value.length / 2));
  },
};

export default AsyncStorage;
