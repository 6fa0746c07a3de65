import { CONDITIONS, type Condition } from '@/types/pose';
import type { Settings } from '@/types/userData';

import { changeUserData } from './userData';

export function changeSettings(changes: Partial<Settings>): Promise<void> {
  return changeUserData((data) => ({ ...data, settings: { ...data.settings, ...changes } }));
}

/** Reads the list inside the write, so that quick taps on several conditions all count. */
export function toggleCondition(toggled: Condition): Promise<void> {
  return changeUserData((data) => {
    const had = data.settings.conditions;
    const conditions = CONDITIONS.filter((name) => had.includes(name) !== (name === toggled));
    return { ...data, settings: { ...data.settings, conditions } };
  });
}
