import { ROOT_KEYS } from './keys';

/** Each tab has its own copy of localStorage, which learns of a write a moment later. */
const SETTLE_MS = 50;

/** Runs `task` while no other tab reads or writes user data. */
export function withStorageLock<Result>(task: () => Promise<Result>): Promise<Result> {
  // Web Locks exist only on https and localhost.
  if (!globalThis.navigator?.locks) return task();
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('user-data', async () => {
        await task().then(resolve, reject);
        await new Promise((settled) => setTimeout(settled, SETTLE_MS));
      })
      .catch(reject);
  });
}

export function onOtherTabSave(listener: () => void): void {
  globalThis.addEventListener?.('storage', ({ key }) => {
    if (key === null || key === ROOT_KEYS[0]) listener();
  });
}
