import { locationService } from '@/services/location';
import { locate, useLocationState, type LocationState } from '@/stores/location';

import { useAttempt } from './useAttempt';
import { useOnReturn } from './useOnReturn';

export interface UserLocation extends LocationState {
  allow: () => void;
  retry: () => Promise<void>;
  openSettings: () => void;
}

const retry = (): Promise<void> => locate();

/** Follows the user's position while the screen is in front. Only `allow` prompts. */
export function useLocation(): UserLocation {
  const attempt = useAttempt();
  useOnReturn(retry);
  return {
    ...useLocationState(),
    allow: () => void locate(true),
    retry,
    openSettings: () => void attempt(locationService.openSettings()),
  };
}
