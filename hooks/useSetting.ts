import { useCallback } from 'react';

import { changeSettings } from '@/stores/settings';
import { useUserData } from '@/stores/userData';
import type { Settings } from '@/types/userData';

import { useAttempt } from './useAttempt';

export function useSetting<Name extends keyof Settings>(
  name: Name
): [Settings[Name], (value: Settings[Name]) => void] {
  const attempt = useAttempt();
  const value = useUserData(({ data }) => data.settings[name]);
  const change = useCallback(
    (next: Settings[Name]) => void attempt(changeSettings({ [name]: next })),
    [attempt, name]
  );
  return [value, change];
}
