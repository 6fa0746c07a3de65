import { useSyncExternalStore } from 'react';

const stateOf = (online: boolean) => ({ isConnected: online, isInternetReachable: online });
const listeners = new Set<() => void>();
let state = stateOf(true);

export const fakeNetwork = {
  setOnline(online: boolean) {
    state = stateOf(online);
    listeners.forEach((listener) => listener());
  },
  reset() {
    state = stateOf(true);
  },
};

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const getNetworkStateAsync = async () => state;
export const useNetworkState = () => useSyncExternalStore(subscribe, () => state);
