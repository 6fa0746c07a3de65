import { useEffect } from 'react';

import { dismissNotice, loadUserData, useUserData, type UserDataState } from '@/stores/userData';

interface StoredData extends Pick<UserDataState, 'status' | 'notice'> {
  retry: () => void;
  dismissNotice: () => void;
}

export const loadStoredData = (): void => void loadUserData({ unlessReady: true });

/** Loads the user's data, and says how that went. */
export function useStoredData(): StoredData {
  useEffect(loadStoredData, []);
  const status = useUserData((state) => state.status);
  const notice = useUserData((state) => state.notice);
  return { status, notice, retry: loadStoredData, dismissNotice };
}
