import { create } from 'zustand';

import { locationService } from '@/services/location';
import type { Coordinates } from '@/types/place';
import { within } from '@/utils/timeout';

const FIX_TIMEOUT_MS = 10_000;

export interface LocationState {
  status: 'locating' | 'undetermined' | 'denied' | 'switchedOff' | 'noPosition' | 'ready';
  position: Coordinates | null;
  outOfDate: boolean;
  approximate: boolean;
}

export const useLocationState = create<LocationState>(() => ({
  status: 'locating',
  position: null,
  outOfDate: false,
  approximate: false,
}));

const set = useLocationState.setState;
let latestRun = 0;

/** Reads permission and position afresh. It prompts only when `ask` is set, and never rejects. */
export async function locate(ask = false): Promise<void> {
  const run = ++latestRun;
  const update = (changes: Partial<LocationState>): void => {
    if (run === latestRun) set(changes);
  };
  try {
    const { status, approximate } = await (ask
      ? locationService.askAccess()
      : locationService.readAccess());
    if (status !== 'granted') return update({ status, position: null });
    if (!(await locationService.isSwitchedOn()))
      return update({ status: 'switchedOff', position: null });

    const known = useLocationState.getState().position;
    update({ approximate, status: known ? 'ready' : 'locating' });
    // A fix that comes after the time limit still replaces the last known position.
    let fixed = false;
    const fix = locationService.currentPosition().then((position) => {
      fixed = true;
      update({ status: 'ready', position, outOfDate: false });
    });
    await within(FIX_TIMEOUT_MS, fix).catch(async () => {
      const position = (await locationService.lastKnownPosition()) ?? known;
      if (!fixed) update({ status: position ? 'ready' : 'noPosition', position, outOfDate: true });
    });
  } catch {
    update({ status: 'noPosition', position: null });
  }
}
