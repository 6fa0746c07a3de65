import { create } from 'zustand';

import { EMPTY_USER_DATA } from '@/rules/storedData';
import { NewerDataError } from '@/services/storage/failures';
import { readSnapshot } from '@/services/storage/read';
import type { Snapshot } from '@/services/storage/snapshot';
import { onOtherTabSave, withStorageLock } from '@/services/storage/tabs';
import { commit, repair } from '@/services/storage/write';
import type { UserData } from '@/types/userData';

export interface UserDataState {
  /** `data` is the user's only when this is 'ready'. */
  status: 'loading' | 'ready' | 'newer' | 'unreadable';
  data: UserData;
  /** Tells the user of damaged data, until dismissed. */
  notice: string | null;
}

export const useUserData = create<UserDataState>(() => ({
  status: 'loading',
  data: EMPTY_USER_DATA,
  notice: null,
}));

let known: Snapshot | null = null;
let queue: Promise<void> = Promise.resolve();

function enqueue(task: () => Promise<void>): Promise<void> {
  const result = queue.then(() => withStorageLock(task));
  queue = result.catch(() => undefined);
  return result;
}

function publish(snapshot: Snapshot, newNotice: string | null = null): void {
  known = snapshot;
  const state = useUserData.getState();
  const notice = newNotice ?? state.notice;
  if (state.status === 'ready' && state.data === snapshot.data && state.notice === notice) return;
  useUserData.setState({ status: 'ready', data: snapshot.data, notice });
}

/** Brings the store level with storage, which another browser tab may have changed. */
async function refresh(reusable: Snapshot | null): Promise<Snapshot> {
  const found = await readSnapshot(reusable).catch((error: unknown) => {
    if (error instanceof NewerDataError) useUserData.setState({ status: 'newer' });
    else if (useUserData.getState().status === 'loading')
      useUserData.setState({ status: 'unreadable' });
    throw error;
  });
  // Data that cannot be repaired yet is still shown; `commit` insists on the repair.
  const snapshot = found === reusable ? found : await repair(found).catch(() => found);
  publish(snapshot, found.notice);
  return snapshot;
}

/** Reads stored data into the store. The outcome is in `status`; call again to retry. */
export function loadUserData({ unlessReady = false } = {}): Promise<void> {
  return enqueue(async () => {
    if (!unlessReady || useUserData.getState().status !== 'ready') await refresh(null);
  }).catch(() => undefined);
}

/**
 * The one write path. `change` gets the latest data and returns the next without mutating it.
 * Resolves once the change is stored; if it rejects, the change was not made.
 */
export function changeUserData(change: (data: UserData) => UserData): Promise<void> {
  return enqueue(async () => {
    const snapshot = await refresh(known);
    publish(await commit(snapshot, change(snapshot.data)));
  });
}

export function dismissNotice(): void {
  useUserData.setState({ notice: null });
}

onOtherTabSave(() => loadUserData());
