import type { Settings } from '@/types/userData';

import { changeUserData } from './userData';

export function changeSettings(changes: Partial<Settings>): Promise<void> {
  return changeUserData((data) => ({ ...data, settings: { ...data.settings, ...changes } }));
}
