import { getNetworkStateAsync, useNetworkState, type NetworkState } from 'expo-network';

// The state starts out empty, and unknown must not count as offline.
const saysOffline = ({ isConnected, isInternetReachable }: NetworkState): boolean =>
  isConnected === false || isInternetReachable === false;

export const isOffline = (): Promise<boolean> =>
  getNetworkStateAsync().then(saysOffline, () => false);

export const useOfflineState = (): boolean => saysOffline(useNetworkState());
