/** Runs `task` with storage to itself. A phone runs one copy of the app, so nothing can compete. */
export function withStorageLock<Result>(task: () => Promise<Result>): Promise<Result> {
  return task();
}

/** Calls `listener` when another browser tab saves, which never happens on a phone. */
export function onOtherTabSave(_listener: () => void): void {}
